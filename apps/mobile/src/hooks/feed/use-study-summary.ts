import type { Day } from "@gunbegun/domain/days";
import { summariseDay, type DaySummary } from "@gunbegun/domain/road/study-log";
import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { useEffect } from "react";

import { useDraft } from "@/hooks/use-draft";
import { useStudy } from "@/hooks/use-study";
import { t } from "@/locales";
import { formatNearDay } from "@/locales/format";
import { useToday } from "@/stores/clock-store";
import { saveDraft } from "@/stores/draft-store";
import { POST_DRAFT } from "@/stores/feed-store";

/** Counts alone, and none that is zero. It is never given a title, a net, a mood or diary text. */
export function summarySentence(summary: DaySummary, today: Day): string {
  const { rounds, minutes, questions, exams, tasksDone: tasks } = summary;
  const counts = { rounds, minutes, questions, exams, tasks };
  const sentences = [
    minutes > 0 && t(`feed.summary.${rounds > 0 ? "roundsAndMinutes" : "minutes"}`, counts),
    questions > 0 && t("feed.summary.questions", counts),
    exams > 0 && t("feed.summary.exams", counts),
    tasks > 0 && t("feed.summary.tasks", counts),
  ].filter(Boolean);
  return sentences.length > 0 ? `${formatNearDay(summary.day, today)} ${sentences.join(" ")}` : "";
}

/** Adds the day's sentence to the post's draft, once, after whatever is already there. */
export function useStudySummary(day: Day | undefined): void {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, "Compose">>();
  const today = useToday();
  const study = useStudy(day ? [day] : []);
  const { text, isReady } = useDraft(POST_DRAFT);
  const sentence = day && study && summarySentence(summariseDay(study, day), today);

  useEffect(() => {
    if (sentence === undefined || !isReady) return;
    navigation.setParams({ summary: undefined });
    if (text.includes(sentence)) return;
    void saveDraft(POST_DRAFT, `${text.trimEnd()}\n\n${sentence}`.trimStart());
  }, [sentence, text, isReady, navigation]);
}
