import { fold, TEXT_LIMITS } from "../text";
import type { Track } from "../tracks";

import type { TaskFields } from "./task";
import { readQuestionTarget } from "./title-questions";
import { readSubject } from "./title-subject";

export type TitleReading = Pick<TaskFields, "subject" | "questionTarget">;

// A number keeps what makes it a time, a range or an ordinal: 09:00, 20-30, 12.
const WORD = /\d+(?:(?:[.,:/]|\s?[-–x×]\s?)\d+)*(?:\.|['’]?[iu]?nc[iu]\b)?|[a-z]+/g;

/** What a title says, in any letter case and with or without Turkish letters. */
export function readTitle(title: string, track: Track): TitleReading {
  const words = fold(title.slice(0, 2 * TEXT_LIMITS.taskTitle)).match(WORD) ?? [];
  return { subject: readSubject(words, track), questionTarget: readQuestionTarget(words) };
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
