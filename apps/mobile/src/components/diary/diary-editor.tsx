import type { Day } from "@gunbegun/domain/days";
import type { DiaryEntry } from "@gunbegun/domain/diary";
import { TEXT_LIMITS, textLength } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/ui/field";
import { Body } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { writeDiary } from "@/stores/diary-store";

import { MoodPicker } from "./mood-picker";
import { PrivateNote } from "./private-note";

/** Every change is stored as it is made, so there is nothing to save and nothing to lose. */
export function DiaryEditor({ day, entry }: { day: Day; entry: DiaryEntry | null }) {
  const { t } = useTranslation();
  const text = entry?.text ?? "";
  const isTooLong = textLength(text) > TEXT_LIMITS.diary;
  return (
    <Body>
      <Text variant="strong">{t("diary.question")}</Text>
      <MoodPicker value={entry?.mood ?? null} onChange={(mood) => void writeDiary(day, { mood })} />
      <Field
        label={t("diary.text")}
        hideLabel
        multiline
        placeholder={t("diary.placeholder")}
        limit={TEXT_LIMITS.diary}
        value={text}
        onChangeText={(typed) => void writeDiary(day, { text: typed })}
        className="mt-1 h-[220px]"
      />
      <PrivateNote text={t(isTooLong ? "diary.keptWhole" : "diary.savedAsTyped")} />
    </Body>
  );
}
