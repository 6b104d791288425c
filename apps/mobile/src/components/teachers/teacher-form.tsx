import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { TRACKS } from "@gunbegun/domain/tracks";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Choice } from "@/components/ui/choice";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Field } from "@/components/ui/field";
import { RowGroup, SwitchRow } from "@/components/ui/row";
import { Body } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { TRACK_OPTIONS } from "@/constants/tracks";
import { useUser } from "@/hooks/account/use-user";
import { useTeacherProfile } from "@/hooks/teachers/use-teacher-profile";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useAction } from "@/queries/mutation";
import { teacherSettingsMutation, useTeacherSettings } from "@/queries/teachers";

import { ApplicationCard } from "./application-card";

/** Takes effect at once, since it is no part of the profile that students see. */
function MailSwitch() {
  const { t } = useTranslation();
  const settings = useTeacherSettings();
  const { run, pending } = useAction(teacherSettingsMutation);
  if (!settings) return null;
  return (
    <RowGroup>
      <SwitchRow
        label={t("teachers.profile.wantsMail")}
        detail={t("teachers.profile.wantsMailHint")}
        value={pending?.body.wantsMail ?? settings.wantsMail}
        onChange={(wantsMail) => run({ body: { wantsMail } })}
      />
    </RowGroup>
  );
}

export function TeacherForm() {
  const { t } = useTranslation();
  const { teacherStatus } = useUser();
  const form = useTeacherProfile();
  const { profile, edit } = form;
  const guard = useLeaveGuard(form.isDirty);
  const isApproved = teacherStatus === "approved";
  const both = { value: "both", label: t("teachers.profile.both") };
  return (
    <>
      <Body className="gap-5">
        {!isApproved && <ApplicationCard />}
        <Field
          multiline
          label={t("teachers.profile.bio")}
          placeholder={t("teachers.profile.bioPlaceholder")}
          limit={TEXT_LIMITS.teacherBio}
          editable={form.isReady}
          value={profile.bio}
          onChangeText={(bio) => edit({ bio })}
          error={form.problem}
          className="min-h-24"
        />
        <Choice
          label={t("teachers.profile.tracks")}
          hint={isApproved ? undefined : t("teachers.profile.tracksLater")}
          options={isApproved ? [...TRACK_OPTIONS, both] : TRACK_OPTIONS}
          value={profile.tracks.length > 1 ? both.value : profile.tracks[0]}
          onChange={(chosen) =>
            edit({ tracks: TRACKS.filter((track) => chosen === both.value || chosen === track) })
          }
        />
        <View role="group" aria-label={t("teachers.profile.subjects")} className="gap-1.5">
          <Text variant="label" aria-hidden>
            {t("teachers.profile.subjects")}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {form.offered.map((subject) => (
              <Chip
                key={subject}
                label={subject}
                tone={subjectTone(subject)}
                chosen={profile.subjects.includes(subject)}
                onPress={() => form.toggleSubject(subject)}
              />
            ))}
          </View>
        </View>
        <RowGroup>
          <SwitchRow
            label={t("teachers.profile.acceptsContact")}
            detail={t("teachers.profile.acceptsContactHint")}
            value={profile.acceptsContact}
            onChange={(acceptsContact) => edit({ acceptsContact })}
          />
        </RowGroup>
        {isApproved && <MailSwitch />}
      </Body>
      <View className="gap-2 border-t border-line px-4 py-2">
        {form.isDirty && (
          <Text role="status" variant="detail" color="quiet">
            {t("teachers.profile.unsaved")}
          </Text>
        )}
        <Button label={t("common.save")} busy={form.isPending} onPress={form.save} />
      </View>
      {guard.isAsking && (
        <ConfirmSheet
          title={t("teachers.profile.leaveTitle")}
          body={t("teachers.profile.leaveBody")}
          confirmLabel={t("plan.unsaved.leave")}
          onConfirm={() => {
            form.discard();
            guard.leave();
          }}
          onClose={guard.stay}
        />
      )}
    </>
  );
}
