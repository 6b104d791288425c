import type { Day } from "@gunbegun/domain/days";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DiaryRow } from "@/components/diary/diary-row";
import { DiaryUnread } from "@/components/diary/diary-unread";
import { PrivateNote } from "@/components/diary/private-note";
import { DaySheet } from "@/components/ui/day-sheet";
import { Fab } from "@/components/ui/fab";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { Notice, Spinner } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { useDiaryDays } from "@/hooks/diary/use-diary-days";
import { useToday } from "@/stores/clock-store";

export function DiaryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { days, retry } = useDiaryDays();
  const [isChoosing, setChoosing] = useState(false);

  function open(day: Day) {
    setChoosing(false);
    navigation.navigate("DiaryEntry", { day });
  }

  return (
    <StackScreen
      title={t("diary.title")}
      actions={
        <IconButton
          icon="calendar-outline"
          label={t("diary.otherDay")}
          onPress={() => setChoosing(true)}
        />
      }
    >
      <View className="flex-1">
        {days === "loading" && <Spinner />}
        {days === "failed" && <DiaryUnread onRetry={retry} />}
        {Array.isArray(days) && (
          <List
            tabIndex={0}
            data={days}
            keyExtractor={(day) => day}
            renderItem={({ item }) => <DiaryRow day={item} onOpen={open} />}
            ListHeaderComponent={
              <View className="pb-4">
                <PrivateNote text={t("diary.private")} />
              </View>
            }
            ListEmptyComponent={
              <Notice
                icon="book-outline"
                title={t("diary.emptyTitle")}
                body={t("diary.emptyBody")}
              />
            }
          />
        )}
        <Fab icon="create-outline" label={t("diary.writeToday")} onPress={() => open(today)} />
      </View>
      {isChoosing && (
        <DaySheet
          title={t("diary.otherDay")}
          chosen={today}
          latest={today}
          onChoose={open}
          onClose={() => setChoosing(false)}
        />
      )}
    </StackScreen>
  );
}
