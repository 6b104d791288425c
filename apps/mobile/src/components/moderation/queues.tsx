import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/app/paged-list";
import { Notice } from "@/components/ui/notice";
import { Segmented } from "@/components/ui/segmented";
import { useModerationActions, useReports, useTeachers } from "@/queries/moderation";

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

const STATUSES = ["pending", "approved"] as const;
const VERDICTS = { pending: ["approve", "reject"], approved: ["withdraw"] } as const;

export function TeacherQueue() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>("pending");
  return (
    <>
      <View className="px-4 pb-3">
        <Segmented
          label={t("moderation.teachers.list")}
          options={STATUSES.map((value) => ({
            value,
            label: t(`moderation.teachers.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        key={status}
        list={useTeachers(status)}
        renderItem={({ item }) => (
          <ApplicantCard key={item.id} teacher={item} verdicts={VERDICTS[status]} />
        )}
        empty={<Notice icon="checkmark-done" title={t(`moderation.teachers.empty.${status}`)} />}
      />
    </>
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
