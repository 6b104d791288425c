import type { Day } from "@gunbegun/domain/days";
import { isDraft } from "@gunbegun/domain/diary";
import { cleanLine } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconChip } from "@/components/ui/icon-chip";
import { Pill } from "@/components/ui/pill";
import { RailItem } from "@/components/ui/rail";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useStored } from "@/hooks/use-stored";
import { formatNearDay } from "@/locales/format";
import { useToday } from "@/stores/clock-store";
import { diaryShelf } from "@/stores/diary-store";

import { MOOD_ICONS } from "./mood-icons";

// Enough for two lines, and as much as a screen reader should say about a row.
const PREVIEW = /^.{0,140}/u;

/** Reads its own entry, so that the list holds only dates however long the diary grows. */
export function DiaryRow({ day, onOpen }: { day: Day; onOpen: (day: Day) => void }) {
  const { t } = useTranslation();
  const date = formatNearDay(day, useToday());
  const entry = useStored(diaryShelf, day);
  if (entry === null) return null;
  const mood = entry?.mood && t(`diary.moods.${entry.mood}`);
  const draft = entry && isDraft(entry) && t("diary.draft");
  const preview = cleanLine(entry?.text ?? "").match(PREVIEW)?.[0];
  return (
    <RailItem date={date}>
      <Touchable
        aria-label={[date, mood, draft, preview].filter(Boolean).join(", ")}
        onPress={() => onOpen(day)}
      >
        <Card className="flex-row items-center gap-3">
          <IconChip
            icon={entry?.mood ? MOOD_ICONS[entry.mood] : "create-outline"}
            tone={mood ? "amber" : "grey"}
            size={40}
          />
          <View className="flex-1 gap-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              {mood ? <Text variant="strong">{mood}</Text> : null}
              {draft ? <Pill label={draft} /> : null}
            </View>
            {preview ? (
              <Text variant="detail" color="quiet" numberOfLines={2}>
                {preview}
              </Text>
            ) : null}
          </View>
        </Card>
      </Touchable>
    </RailItem>
  );
}
