import * as z from "zod/mini";

import { newId } from "@/services/stamp";
import { unchanged } from "@/services/storage/records";

import { createShelf } from "./shelf";

const draftSchema = z.object({
  text: z.string(),
  /** Sent as the idempotency key, so that sending again after a lost reply creates nothing twice. */
  key: z.string(),
  /** For a post: the quote whose question it answers. */
  quoteId: z.optional(z.int()),
});

export type Draft = z.infer<typeof draftSchema>;

/** Unsent text, by where it was typed: `post`, `comment-<id>` and so on. */
export const draftShelf = createShelf<Draft | null>({
  name: "drafts",
  schema: z.nullable(draftSchema),
  migrations: [unchanged],
  empty: null,
});

/** A draft keeps its key through corrections, so that one whose reply was lost is not sent twice. */
export const saveDraft = (place: string, text: string) =>
  draftShelf.update((draft) => {
    if (text === "") return null;
    return text === draft?.text ? draft : { key: newId(), ...draft, text };
  }, place);

export const setDraftQuestion = (place: string, quoteId: number | undefined) =>
  draftShelf.update(
    (draft) => (draft && draft.quoteId !== quoteId ? { ...draft, quoteId } : draft),
    place,
  );

/** For a draft whose key the server has used. What is left of the text counts as a new one. */
export const renewDraftKey = (place: string) =>
  draftShelf.update((draft) => draft && { ...draft, key: newId() }, place);

/** Takes what was sent out of its draft, and leaves what has been typed since. */
export const clearSentDraft = (place: string, sent: Draft) =>
  draftShelf.update((draft) => {
    if (draft?.key !== sent.key) return draft;
    const [typed, gone] = [draft.text.trimStart(), sent.text.trim()];
    const text = typed.startsWith(gone) ? typed.slice(gone.length).trimStart() : draft.text;
    return text === "" ? null : { ...draft, text, key: newId() };
  }, place);
