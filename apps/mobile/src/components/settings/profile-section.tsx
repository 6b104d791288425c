import { ownExamDateOf } from "@gunbegun/domain/account/exam-date";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ExamDateSheet } from "@/components/account/exam-date-sheet";
import { TrackChoice } from "@/components/account/track-choice";
import { Row, RowGroup, SwitchRow } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { useProfileChange } from "@/hooks/account/use-profile-change";
import { useExamDate, useUser } from "@/hooks/account/use-user";
import { formatExamDate } from "@/locales/format";

import { NameSheet } from "./name-sheet";

export function ProfileSection() {
  const { t } = useTranslation();
  const user = useUser();
  const exam = useExamDate();
  const [sheet, setSheet] = useState<"name" | "date" | null>(null);
  const close = () => setSheet(null);
  // A slow reply must not close a name that is being typed by then.
  const { change, pending } = useProfileChange(() =>
    setSheet((open) => (open === "date" ? null : open)),
  );
  const contactHint = user.teacherStatus === "approved" ? "contactHint" : "contactPending";
  return (
    <Section title={t("settings.profile.title")}>
      <RowGroup>
        <Row
          icon="person-outline"
          tone="violet"
          label={t("account.entry.onboarding.name")}
          detail={user.displayName}
          onPress={() => setSheet("name")}
        />
        <Row
          icon="hourglass-outline"
          tone="blue"
          label={t("account.entry.examDate.label")}
          detail={formatExamDate(exam)}
          onPress={() => setSheet("date")}
        />
        {user.role === "teacher" && (
          <SwitchRow
            icon="chatbubbles-outline"
            tone="green"
            label={t("settings.profile.contact")}
            detail={t(`settings.profile.${contactHint}`)}
            value={pending?.acceptsContact ?? user.acceptsContact}
            onChange={(acceptsContact) => change({ acceptsContact })}
          />
        )}
      </RowGroup>
      <TrackChoice
        isTeacher={user.role === "teacher"}
        track={pending?.track ?? user.track}
        ownDate={ownExamDateOf(user)}
        onChange={change}
        hint={t("settings.profile.trackHint")}
      />
      {sheet === "name" && <NameSheet onClose={close} />}
      {sheet === "date" && (
        <ExamDateSheet
          track={user.track}
          chosen={pending?.examDate ?? exam.date}
          onChoose={(examDate) => change({ examDate })}
          onClose={close}
        />
      )}
    </Section>
  );
}
