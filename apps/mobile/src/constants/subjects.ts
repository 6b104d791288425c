import { ALL_SUBJECTS, STUDY_KINDS } from "@gunbegun/domain/tracks";

import { pastelAt, type Tone } from "./theme";

const NAMES = [...ALL_SUBJECTS, ...STUDY_KINDS];

/** A subject has the same colour everywhere, on either track. */
export const subjectTone = (subject: string | null): Tone =>
  subject === null ? "grey" : pastelAt(NAMES.indexOf(subject));
