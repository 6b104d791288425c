import type { Day } from "@gunbegun/domain/days";
import type { DiaryEntry } from "@gunbegun/domain/diary";
import { TEXT_LIMITS, textLength } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { ErrorText } from "@/components/ui/error-text";
import { Body } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { writeDiary } from "@/stores/diary-store";

import { MoodPicker } from "./mood-picker";
import { PrivateNote } from "./private-note";

/** Every change is stored as it is made, so there is nothing to save and nothing to lose. */
export function DiaryEditor({ day, entry }: { day: Day; entry: DiaryEntry | null }) {
  const { t } = useTranslation();
  const text = entry?.text ?? "";
  const limit = TEXT_LIMITS.diary;
  const over = textLength(text) - limit;
  return (
    <Body>
      <Text variant="strong">{t("diary.question")}</Text>
      <MoodPicker value={entry?.mood ?? null} onChange={(mood) => void writeDiary(day, { mood })} />
      {over > 0 && <ErrorText message={t("diary.tooLong", { limit, over })} />}
      {/* Unlike a Field it takes the room that is left, so the keyboard never covers the caret. */}
      <TextInput
        multiline
        aria-label={t("diary.text")}
        placeholder={t("diary.placeholder")}
        textAlignVertical="top"
        value={text}
        onChangeText={(typed) => void writeDiary(day, { text: typed })}
        className="h-24 shrink-0 grow rounded-xl border border-outline bg-card px-4 py-3 text-body text-ink placeholder:text-quiet web:placeholder-shown:text-ink"
      />
      <PrivateNote text={t("diary.savedAsTyped")} />
    </Body>
  );
}
