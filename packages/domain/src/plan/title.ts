import { fold, TEXT_LIMITS } from "../text";
import { EXAM_KIND, type Track } from "../tracks";

import type { TaskFields } from "./task";
import { readQuestionTarget } from "./title-questions";
import { readSubject } from "./title-subject";
import { wordsOf } from "./title-words";

export type TitleReading = Pick<TaskFields, "subject" | "questionTarget">;

/** The fewest questions of a whole paper. The mock exam's own record counts those. */
const WHOLE_PAPER = 80;

/** What a title says, in any letter case and with or without Turkish letters. */
export function readTitle(title: string, track: Track): TitleReading {
  const text = fold(title.slice(0, 2 * TEXT_LIMITS.taskTitle));
  const subject = readSubject(wordsOf(text), track);
  const target = readQuestionTarget(text);
  const isPaper = subject === EXAM_KIND && target !== undefined && target >= WHOLE_PAPER;
  return { subject, questionTarget: isPaper ? undefined : target };
}

/**
 * Fields under another title. What was read from the old title follows the new one; what the
 * student chose, or wrote before titles were read, stays.
 */
export function retitle(fields: TaskFields, title: string, track: Track): TaskFields {
  const [old, now] = [readTitle(fields.title, track), readTitle(title, track)];
  return {
    ...fields,
    title,
    subject: fields.subject === old.subject ? now.subject : fields.subject,
    questionTarget:
      fields.questionTarget === old.questionTarget ? now.questionTarget : fields.questionTarget,
  };
}
