import {
  eveItemSchema,
  examDateSchema,
  guidanceCardSchema,
  libraryEntrySchema,
  musicTrackSchema,
  NOTE_IDS,
  noteSchema,
  reviewSchema,
  supportContactSchema,
  trackNotesSchema,
} from "@gunbegun/domain/content";
import { addDays, type Day } from "@gunbegun/domain/days";
import {
  paperFieldSchema,
  paperSchema,
  paperSubjectSchema,
  paperTestSchema,
  sessionSchema,
} from "@gunbegun/domain/papers";
import { inEffect, quoteSchema, stepSchema, type Quote } from "@gunbegun/domain/quote/quote";
import { cleanLine, isBlank, TEXT_LIMITS, textLength } from "@gunbegun/domain/text";
import { SUBJECTS, trackSchema, type Track } from "@gunbegun/domain/tracks";
import * as z from "zod/mini";

const NAME = 60;
const SENTENCE = 140;
const PARAGRAPH = 240;

const lineOrEmpty = (limit: number) =>
  z.string().check(
    z.overwrite(cleanLine),
    z.refine((text) => textLength(text) <= limit, `is longer than ${limit} characters`),
  );

const line = (limit: number) =>
  lineOrEmpty(limit).check(z.refine((text) => !isBlank(text), "is empty"));

/** The domain's shape with narrower fields, and closed, so that a misspelt name is not dropped. */
const narrow = <
  Shape extends z.core.$ZodShape,
  Fields extends Partial<Record<keyof Shape, z.core.$ZodType>> & z.core.$ZodShape,
>(
  base: z.ZodMiniObject<Shape>,
  fields: Fields,
) => z.extend(z.strictObject(base.shape), fields);

const unique = <Entry>(field: keyof Entry & string) =>
  z.superRefine<Entry[]>((entries, context) => {
    const firstAt = new Map<unknown, number>();
    entries.forEach((entry, index) => {
      const first = firstAt.get(entry[field]);
      if (first === undefined) return void firstAt.set(entry[field], index);
      const message = `is already used by entry ${first + 1}`;
      context.addIssue({ code: "custom", path: [index, field], message });
    });
  });

const notEmpty = z.minLength(1, "needs at least one entry");

function between(least: number, most: number) {
  const rule = `must be from ${least} to ${most}`;
  return z.int().check(z.gte(least, rule), z.lte(most, rule));
}

const notASubject = (track: Track) =>
  `is not a subject of ${track}; use one of ${SUBJECTS[track].join(", ")}`;

// Both tracks get the same quote.
const SHARED_SUBJECTS = SUBJECTS.YKS.filter((subject) => SUBJECTS.LGS.includes(subject));

const step = narrow(stepSchema, {
  // A step becomes a task, so it has a task's limit.
  text: line(TEXT_LIMITS.taskTitle),
  minutes: between(5, 25),
  questions: z.optional(between(1, 50)),
  subject: z.optional(
    z.enum(SHARED_SUBJECTS, `must be a subject of both tracks: ${SHARED_SUBJECTS.join(", ")}`),
  ),
}).check(
  z.refine(({ kind, opens }) => kind === "care" || !opens, {
    path: ["opens"],
    error: "is only for care steps; a study step opens the timer",
  }),
);

const quote = narrow(quoteSchema, {
  id: z.int32().check(z.positive()),
  text: line(TEXT_LIMITS.quote),
  author: z.optional(line(NAME)),
  step,
  question: line(SENTENCE),
}).check(
  z.refine(({ from, until }) => !from || !until || from <= until, {
    path: ["until"],
    error: "is before from",
  }),
);

/** A run of days without a quote always borders on some quote's `from` or `until`. */
const dayWithoutQuote = (quotes: Quote[]): Day | undefined =>
  quotes
    .flatMap(({ from, until }) => [from && addDays(from, -1), until && addDays(until, 1)])
    .find((day) => day && !quotes.some((other) => inEffect(other, day)));

const everyDayHasQuote = z.superRefine<Quote[]>((quotes, context) => {
  // Days can be counted only once every one of them is well formed.
  if (context.issues.length > 0) return;
  const day = dayWithoutQuote(quotes);
  if (day) context.addIssue(`no quote is in effect on ${day}; check the from and until days`);
});

const libraryEntry = narrow(libraryEntrySchema, {
  id: line(NAME),
  subject: line(NAME),
  channelName: line(NAME),
  url: z.url({
    protocol: /^https$/,
    normalize: true,
    error: "must be a web address that begins with https://",
  }),
  description: lineOrEmpty(PARAGRAPH),
  topics: z.array(line(NAME)),
}).check(
  z.superRefine(({ track, subject }, context) => {
    if (SUBJECTS[track].includes(subject)) return;
    context.addIssue({ code: "custom", path: ["subject"], message: notASubject(track) });
  }),
);

const musicTrack = narrow(musicTrackSchema, {
  id: line(NAME),
  title: line(NAME),
  durationSec: z.int().check(z.positive()),
  // The key is a file name on the server and on the phone, and a part of an address.
  fileKey: z
    .string()
    .check(
      z.regex(
        /^[\w-]{1,60}\.m4a$/,
        "must be a file name like rain.m4a, of English letters, digits, - and _",
      ),
    ),
});

const supportContact = narrow(supportContactSchema, {
  label: line(NAME),
  number: z.string().check(z.regex(/^\+?\d{3,15}$/, "must be digits only, as they are dialled")),
  note: line(PARAGRAPH),
});

const guidanceCard = narrow(guidanceCardSchema, {
  title: line(NAME),
  summary: line(PARAGRAPH),
  tips: z.array(line(PARAGRAPH)).check(notEmpty),
});

const session = narrow(sessionSchema, {
  name: z.optional(line(NAME)),
  day: between(0, 1),
  minutes: between(1, 300),
});

const paperTest = (track: Track) =>
  narrow(paperTestSchema, {
    id: line(NAME),
    name: line(NAME),
    questions: between(1, 200),
    subjects: z.array(
      narrow(paperSubjectSchema, {
        name: z.enum(SUBJECTS[track], notASubject(track)),
        questions: between(1, 200),
      }),
    ),
  }).check(
    z.superRefine(({ questions, subjects }, context) => {
      const sum = subjects.reduce((total, subject) => total + subject.questions, 0);
      if (sum === questions) return;
      const message = `add up to ${sum}, and the test has ${questions} questions`;
      context.addIssue({ code: "custom", path: ["subjects"], message });
    }),
  );

const paperField = narrow(paperFieldSchema, {
  id: line(NAME),
  name: line(NAME),
  tests: z.array(z.string()).check(notEmpty),
});

const paper = (track: Track) =>
  narrow(paperSchema, {
    id: line(NAME),
    name: line(NAME),
    wrongDivisor: between(1, 10),
    sessions: z.array(session).check(notEmpty),
    tests: z.array(paperTest(track)).check(notEmpty, unique("id")),
    fields: z.optional(z.array(paperField).check(notEmpty, unique("id"))),
  }).check(
    z.refine(
      ({ tests, fields = [] }) =>
        fields.flatMap((field) => field.tests).every((id) => tests.some((test) => test.id === id)),
      { path: ["fields"], error: "name a test id that the paper does not have" },
    ),
  );

const papersOf = (track: Track) => z.array(paper(track)).check(notEmpty, unique("id"));

const note = narrow(noteSchema, { title: line(NAME), body: line(PARAGRAPH) });

const trackNotes = narrow(trackNotesSchema, {
  days: z.partialRecord(z.enum(NOTE_IDS), note),
  eveList: z.array(narrow(eveItemSchema, { id: line(NAME), text: line(NAME) })).check(unique("id")),
});

const CARD_IDS = guidanceCardSchema.shape.id.options;

/** The rules for each file of the content folder. */
export const EDITORIAL = {
  quotes: z.array(quote).check(notEmpty, unique("id"), everyDayHasQuote),
  library: z.array(libraryEntry).check(unique("id")),
  music: z.array(musicTrack).check(notEmpty, unique("id"), unique("fileKey")),
  supportContacts: z.array(supportContact).check(notEmpty, unique("number")),
  guidance: z
    .array(guidanceCard)
    .check(
      z.length(CARD_IDS.length, `needs one card each for ${CARD_IDS.join(", ")}`),
      unique("id"),
    ),
  examDates: z.record(trackSchema, narrow(examDateSchema, {})),
  papers: z.strictObject({ YKS: papersOf("YKS"), LGS: papersOf("LGS") }),
  notes: z.record(trackSchema, trackNotes),
  review: z.nullable(narrow(reviewSchema.def.innerType, { name: line(NAME), title: line(NAME) })),
};
