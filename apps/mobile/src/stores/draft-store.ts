import * as z from "zod/mini";

import { newId } from "@/services/stamp";

import { createShelf } from "./shelf";

const draftSchema = z.object({
  text: z.string(),
  /** Sent as the idempotency key, so that sending again after a lost reply creates nothing twice. */
  key: z.string(),
});

export type Draft = z.infer<typeof draftSchema>;

/** Unsent text, by where it was typed: `post`, `comment-<id>` and so on. */
export const draftShelf = createShelf<Draft | null>({
  name: "drafts",
  schema: z.nullable(draftSchema),
  empty: null,
});

/** The server refuses a key that comes with other text, so each change of the text gets its own. */
export const saveDraft = (place: string, text: string) =>
  draftShelf.update((draft) => {
    if (text === "") return null;
    return text === draft?.text ? draft : { text, key: newId() };
  }, place);

/** Clears a draft that was sent, unless the student has typed on since. */
export const clearSentDraft = (place: string, sent: Draft) =>
  draftShelf.update((draft) => (draft?.key === sent.key ? null : draft), place);
