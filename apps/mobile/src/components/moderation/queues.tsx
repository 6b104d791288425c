import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { useModerationActions, usePendingTeachers, useReports } from "@/queries/moderation";

import { ActionCard } from "./action-card";
import { ApplicantCard } from "./applicant-card";
import { ReportCard } from "./report-card";

export function ReportQueue() {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useReports()}
      renderItem={({ item }) => <ReportCard item={item} />}
      empty={<Notice icon="checkmark-done" title={t("moderation.reports.empty")} />}
    />
  );
}

export function TeacherQueue() {
  const { t } = useTranslation();
  return (
    <PagedList
      list={usePendingTeachers()}
      renderItem={({ item }) => <ApplicantCard key={item.id} teacher={item} />}
      empty={<Notice icon="checkmark-done" title={t("moderation.teachers.empty")} />}
    />
  );
}

export function ActionRecord() {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useModerationActions()}
      renderItem={({ item }) => <ActionCard key={item.id} action={item} />}
      empty={<Notice icon="time-outline" title={t("moderation.actions.empty")} />}
    />
  );
}
