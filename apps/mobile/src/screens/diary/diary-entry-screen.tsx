import type { Day } from "@gunbegun/domain/days";
import { diaryDay } from "@gunbegun/domain/diary";
import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DiaryEditor } from "@/components/diary/diary-editor";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Spinner } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { useStored } from "@/hooks/use-stored";
import { formatDayAndWeekday, formatFullDate } from "@/locales/format";
import { useToday } from "@/stores/clock-store";
import { deleteDiaryEntry, diaryShelf } from "@/stores/diary-store";

function EntryPage({ asked }: { asked: Day | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // Chosen once, so that typing through midnight stays on one date.
  const [day] = useState(diaryDay(asked, today));
  const entry = useStored(diaryShelf, day);
  const [isDeleting, setDeleting] = useState(false);

  async function remove() {
    setDeleting(false);
    if (await deleteDiaryEntry(day)) navigation.goBack();
  }

  return (
    <StackScreen
      title={day.slice(0, 4) === today.slice(0, 4) ? formatDayAndWeekday(day) : formatFullDate(day)}
      actions={
        entry && (
          <IconButton
            icon="trash-outline"
            label={t("diary.delete")}
            onPress={() => setDeleting(true)}
          />
        )
      }
    >
      {entry === undefined ? <Spinner /> : <DiaryEditor day={day} entry={entry} />}
      {isDeleting && (
        <ConfirmSheet
          title={t("diary.deleteTitle")}
          body={t("diary.deleteBody")}
          confirmLabel={t("common.delete")}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </StackScreen>
  );
}

export function DiaryEntryScreen({ route }: StaticScreenProps<{ day: Day }>) {
  // A link may name no day, or one that is not a date.
  const asked: Day | undefined = route.params?.day;
  return <EntryPage key={asked} asked={asked} />;
}
