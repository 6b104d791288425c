import { SUBJECTS } from "@gunbegun/domain/tracks";

import { pastelAt, type Tone } from "./theme";

const ALL_SUBJECTS = [...new Set([...SUBJECTS.YKS, ...SUBJECTS.LGS])];

/** A subject has the same colour everywhere, on either track. */
export const subjectTone = (subject: string | null): Tone =>
  subject === null ? "grey" : pastelAt(ALL_SUBJECTS.indexOf(subject));
