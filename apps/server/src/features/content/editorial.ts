import {
  examDateSchema,
  guidanceCardSchema,
  libraryEntrySchema,
  musicTrackSchema,
  reviewSchema,
  supportContactSchema,
} from "@gunbegun/domain/content";
import { addDays, type Day } from "@gunbegun/domain/days";
import { inEffect, quoteSchema, stepSchema, type Quote } from "@gunbegun/domain/quote/quote";
import { cleanLine, isBlank, TEXT_LIMITS, textLength } from "@gunbegun/domain/text";
import { SUBJECTS, trackSchema } from "@gunbegun/domain/tracks";
import * as z from "zod/mini";

const STEP_MINUTES = { least: 5, most: 25 };
const NAME = 60;
const SENTENCE = 140;
const PARAGRAPH = 240;

const line = (limit: number) =>
  z.string().check(
    z.overwrite(cleanLine),
    z.refine((text) => !isBlank(text), "is empty"),
    z.refine((text) => textLength(text) <= limit, `is longer than ${limit} characters`),
  );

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

const minutesRule = `must be from ${STEP_MINUTES.least} to ${STEP_MINUTES.most}`;

const step = narrow(stepSchema, {
  // A step becomes a task, so it has a task's limit.
  text: line(TEXT_LIMITS.taskTitle),
  minutes: z
    .int()
    .check(z.gte(STEP_MINUTES.least, minutesRule), z.lte(STEP_MINUTES.most, minutesRule)),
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
  description: line(PARAGRAPH),
  topics: z.array(line(NAME)),
}).check(
  z.superRefine(({ track, subject }, context) => {
    if (SUBJECTS[track].includes(subject)) return;
    const message = `is not a subject of ${track}; use one of ${SUBJECTS[track].join(", ")}`;
    context.addIssue({ code: "custom", path: ["subject"], message });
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
  review: z.nullable(narrow(reviewSchema.def.innerType, { name: line(NAME), title: line(NAME) })),
};
