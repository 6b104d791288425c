import { examDateFor } from "@gunbegun/domain/account/exam-date";
import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ExamDateSheet } from "@/components/account/exam-date-sheet";
import { TrackChoice } from "@/components/account/track-choice";
import { SupportButton } from "@/components/support/support-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Choice } from "@/components/ui/choice";
import { Field } from "@/components/ui/field";
import { Row, RowGroup } from "@/components/ui/row";
import { Body, Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useOnboarding } from "@/hooks/account/use-onboarding";
import { useHasEarlierRecords } from "@/hooks/account/use-recovery";
import { useConfig } from "@/hooks/use-config";
import { formatExamDate } from "@/locales/format";
import { signOut } from "@/session/session";

const ROLES = ["student", "teacher"] as const;
const QUOTE_TIMES = ["07:00", "08:00"] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { profile, change, quoteTime, setQuoteTime, nameError, submit, isPending } =
    useOnboarding();
  const hasEarlierRecords = useHasEarlierRecords();
  const [isPickingDate, setPickingDate] = useState(false);
  const exam = examDateFor(profile.examDate, useConfig().examDates[profile.track]);
  return (
    <Page>
      <Body className="pt-6">
        <Text role="heading" variant="title">
          {t("account.entry.onboarding.title")}
        </Text>
        {hasEarlierRecords && (
          <Card tone="green">
            <Text variant="detail">{t("account.recovery.afterProfile")}</Text>
          </Card>
        )}
        <Field
          label={t("account.entry.onboarding.name")}
          value={profile.displayName}
          onChangeText={(displayName) => change({ displayName })}
          limit={TEXT_LIMITS.displayName}
          error={nameError}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Text variant="detail" color="quiet" className="-mt-1.5">
          {t("account.entry.onboarding.nameHint")}
        </Text>
        <Choice
          label={t("account.entry.onboarding.role")}
          options={ROLES.map((value) => ({
            value,
            label: t(`account.entry.onboarding.roles.${value}`),
          }))}
          value={profile.role}
          onChange={(role) => change({ role })}
          hint={profile.role === "teacher" ? t("account.entry.onboarding.teacherHint") : undefined}
        />
        <TrackChoice
          isTeacher={profile.role === "teacher"}
          track={profile.track}
          ownDate={profile.examDate}
          onChange={change}
        />
        <RowGroup>
          <Row
            icon="hourglass-outline"
            tone="blue"
            label={t("account.entry.examDate.label")}
            detail={formatExamDate(exam)}
            onPress={() => setPickingDate(true)}
          />
        </RowGroup>
        {!hasEarlierRecords && (
          <Choice<string>
            label={t("account.entry.onboarding.quoteTime")}
            options={QUOTE_TIMES.map((value) => ({
              value,
              label:
                value === QUOTE_TIMES[0]
                  ? t("account.entry.onboarding.beforeSchool", { time: value })
                  : value,
            }))}
            value={quoteTime}
            onChange={setQuoteTime}
            hint={t("account.entry.onboarding.permissionHint")}
          />
        )}
        <Button
          className="mt-auto"
          label={t("account.entry.onboarding.submit")}
          busy={isPending}
          onPress={submit}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <SupportButton />
          <Button
            small
            variant="ghost"
            label={t("account.entry.onboarding.otherAccount")}
            onPress={signOut}
            className="-mx-4"
          />
        </View>
      </Body>
      {isPickingDate && (
        <ExamDateSheet
          track={profile.track}
          chosen={exam.date}
          onClose={() => setPickingDate(false)}
          onChoose={(examDate) => {
            change({ examDate });
            setPickingDate(false);
          }}
        />
      )}
    </Page>
  );
}
