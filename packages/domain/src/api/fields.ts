import * as z from "zod/mini";

import { badgeSchema } from "../people/points";
import { judgeAbuse } from "../safety/abuse";
import { sharesContactDetails } from "../safety/contact-details";
import { hasTooManyLines, tidyLayout } from "../safety/layout";
import { cleanLine, cleanText, isBlank, textLength } from "../text";
import { trackSchema } from "../tracks";

// A rule that has an error code of its own gives that code as its message, so that a form and
// the server name the same problem.
const notBlank = z.refine<string>((text) => !isBlank(text), { error: "text_empty", abort: true });
const atMost = (limit: number) =>
  z.refine<string>((text) => textLength(text) <= limit, { error: "text_too_long", abort: true });
const fitForOthers = [
  z.refine<string>((text) => !hasTooManyLines(text), { error: "too_many_lines", abort: true }),
  z.refine<string>((text) => judgeAbuse(text) !== "refuse", { error: "abusive_text", abort: true }),
  z.refine<string>((text) => !sharesContactDetails(text), { error: "contact_details" }),
];

const cleanOrEmpty = (text: string) => (isBlank(text) ? "" : cleanText(text));

/** Text that only staff read. */
export const staffText = (limit: number) =>
  z.string().check(z.overwrite(cleanText), notBlank, atMost(limit));

export const staffTextOrEmpty = (limit: number) =>
  z.string().check(z.overwrite(cleanOrEmpty), atMost(limit));

/** Text that another user reads. */
export const publicText = (limit: number) =>
  z.string().check(z.overwrite(tidyLayout), notBlank, atMost(limit), ...fitForOthers);

export const publicLine = (limit: number) =>
  z
    .string()
    .check(
      z.overwrite(tidyLayout),
      z.overwrite(cleanLine),
      notBlank,
      atMost(limit),
      ...fitForOthers,
    );

export const publicTextOrEmpty = (limit: number) =>
  z.string().check(z.overwrite(tidyLayout), atMost(limit), ...fitForOthers);

// In lower case, since the server compares ids as strings too.
export const idSchema = z.uuid().check(z.toLowerCase());
export const idParams = z.object({ id: idSchema });
export const userIdParams = z.object({ userId: idSchema });

/** The `nextCursor` of the page before. */
export const cursorSchema = z.optional(z.string().check(z.regex(/^\d{1,15}$/)));
export const pageQuery = z.object({ cursor: cursorSchema });

/** Without `track`, the caller's own. */
export const trackQuery = z.object({ track: z.optional(trackSchema) });

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const pageOf = <Item extends z.ZodMiniType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.nullable(z.string()) });

/** All that one user sees of another beside a post or in a list. */
export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  badge: badgeSchema,
  /** The teacher mark, which only approved teachers carry, and none who is suspended. */
  isTeacher: z.boolean(),
  /** A made-up account of the demo. */
  isSample: z.boolean(),
});

export type Person = z.infer<typeof personSchema>;

/** `true` when the text matched the self-harm list. Only its author gets this. */
export const needsSupportSchema = z.optional(z.boolean());
