import { addDays, type Day } from "@gunbegun/domain/days";
import {
  CARRY_OVER_DAYS,
  leftovers,
  plannedDays,
  suggestTasks,
  tasksOn,
} from "@gunbegun/domain/plan/plan";
import type { Task } from "@gunbegun/domain/plan/task";
import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useShallow } from "zustand/shallow";

import { useIsResting } from "@/hooks/home/use-exam";
import { useStudy } from "@/hooks/use-study";
import { useToday } from "@/stores/clock-store";

const SUGGESTIONS = 6;
const SUGGESTION_DAYS = 28;

/**
 * The day whose tasks are listed, and the day on whose page the calendar is open. Another screen
 * can ask for a day.
 */
export function useChosenDay(asked: Day | undefined) {
  const today = useToday();
  const [state, setState] = useState({ today, day: today, page: today });
  if (state.today !== today) {
    // Whoever was looking at today still is after midnight.
    setState(state.day === state.today ? { today, day: today, page: today } : { ...state, today });
  }
  const navigation = useNavigation<NavigationProp<{ Plan: { day?: Day } }>>();
  // The request is used up, so that the same day can be asked for again.
  useEffect(() => {
    if (asked) navigation.setParams({ day: undefined });
  }, [asked, navigation]);
  if (asked && (state.day !== asked || state.page !== asked)) {
    setState({ today, day: asked, page: asked });
  }
  return {
    day: state.day,
    page: state.page,
    choose: (day: Day) => setState((before) => ({ ...before, day, page: day })),
    turnTo: (page: Day) => setState((before) => ({ ...before, page })),
  };
}

/** `undefined` until the day has been read. */
export function useTasksOn(day: Day): Task[] | undefined {
  const study = useStudy([day]);
  return study && tasksOn(study, day);
}

/** Keeps its identity until a dot comes or goes, so that a tick does not draw the calendar again. */
export function usePlannedDays(days: readonly Day[]): Day[] {
  const study = useStudy(days);
  const keepIfSame = useShallow((planned: Day[]) => planned);
  return keepIfSame(study ? plannedDays(study, days) : []);
}

export function useLeftovers(today: Day): Task[] {
  const study = useStudy([addDays(today, -CARRY_OVER_DAYS), today]);
  const isResting = useIsResting();
  return study && !isResting ? leftovers(study, today) : [];
}

export function useSuggestions(typed: string): Task[] {
  const today = useToday();
  const study = useStudy([addDays(today, -SUGGESTION_DAYS), today]);
  return suggestTasks(study?.tasks ?? [], typed, SUGGESTIONS);
}
