import type { TestResult } from "@gunbegun/domain/practice-exams/exam";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { useTone } from "@/hooks/use-theme";

/** With large text the figures go under the test's name, and stay in their columns. */
export const TABLE_ROW = "flex-row flex-wrap items-center justify-end gap-x-1 px-4";
export const FIGURES = "flex-row items-center gap-1";
export const COLUMN = "w-[2.75rem] max-w-[68px]";
const NET_COLUMN = "w-[3.5rem] max-w-[84px]";

export function TableHead({ align }: { align: "text-center" | "text-right" }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden className={`${TABLE_ROW} pb-1 pt-3`}>
      {(["right", "wrong", "net"] as const).map((column) => (
        <Text
          key={column}
          variant="fixed"
          color="quiet"
          className={column === "net" ? `${NET_COLUMN} text-right` : `${COLUMN} ${align}`}
        >
          {t(`practiceExams.columns.${column}`)}
        </Text>
      ))}
    </View>
  );
}

type NameProps = { test: Pick<TestResult, "name" | "subject">; detail?: string };

export function TestName({ test, detail }: NameProps) {
  const { fill } = useTone(subjectTone(test.subject));
  return (
    <View className="min-w-0 shrink grow basis-[5.75rem] flex-row items-center gap-2">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: fill }} />
      <View className="min-w-0 flex-1">
        <Text>{test.name}</Text>
        {detail ? (
          <Text variant="detail" color="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** The `strong` one is the net, whose column is wider. */
export function Figure({ children, strong }: { children: string | number; strong?: boolean }) {
  return (
    <Text
      variant={strong ? "strong" : "body"}
      maxFontSizeMultiplier={1.5}
      className={`${strong ? NET_COLUMN : COLUMN} text-right web:text-[min(1rem,24px)]`}
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {children}
    </Text>
  );
}
