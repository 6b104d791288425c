import {
  addsUp,
  questionsOf,
  QUESTIONS_RANGE,
  type Solved,
  type Task,
} from "@gunbegun/domain/plan/task";
import { parseInRange } from "@gunbegun/domain/range";
import { useState } from "react";

type Typed = Record<keyof Solved, string>;

function parse(typed: Typed): Solved | null {
  const count = parseInRange(typed.count, QUESTIONS_RANGE);
  const wrong = parseInRange(typed.wrong, QUESTIONS_RANGE);
  const blank = parseInRange(typed.blank, QUESTIONS_RANGE);
  if (count === null || wrong === null || blank === null) return null;
  return { count, wrong: wrong || undefined, blank: blank || undefined };
}

export type SolvedForm = ReturnType<typeof useSolved>;

/** A task's counts as they are typed. `onValid` hears each change that makes sense. */
export function useSolved(task: Task, onValid?: (solved: Solved) => void) {
  const [changes, setChanges] = useState<Partial<Typed>>({});
  const typed: Typed = {
    count: String(questionsOf(task)),
    wrong: String(task.solved?.wrong ?? 0),
    blank: String(task.solved?.blank ?? 0),
    ...changes,
  };
  const parsed = parse(typed);
  return {
    typed,
    isChanged: Object.keys(changes).length > 0,
    solved: parsed && addsUp(parsed) ? parsed : null,
    hasTooManyMistakes: parsed !== null && !addsUp(parsed),
    change(change: Partial<Typed>) {
      setChanges({ ...changes, ...change });
      const next = parse({ ...typed, ...change });
      if (next && addsUp(next)) onValid?.(next);
    },
  };
}
