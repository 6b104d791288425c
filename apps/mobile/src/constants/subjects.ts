import { ALL_SUBJECTS } from "@gunbegun/domain/tracks";

import { pastelAt, type Tone } from "./theme";

/** A subject has the same colour everywhere, on either track. */
export const subjectTone = (subject: string | null): Tone =>
  subject === null ? "grey" : pastelAt(ALL_SUBJECTS.indexOf(subject));
