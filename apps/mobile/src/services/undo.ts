import { createStore } from "zustand";

import { announce } from "./announce";

/** Long enough to be read and reached. Each removal and each undo begins it again. */
const OFFER_MS = 12_000;

export type UndoOffer = { text: string; undo: () => unknown };

/** What can still be undone, the latest last. */
export const undoOffers = createStore<readonly UndoOffer[]>(() => []);

let expiry: ReturnType<typeof setTimeout> | undefined;

function setOffers(offers: readonly UndoOffer[]) {
  clearTimeout(expiry);
  if (offers.length > 0) expiry = setTimeout(dropUndoOffers, OFFER_MS);
  undoOffers.setState(offers, true);
}

export function dropUndoOffers(): void {
  setOffers([]);
}

/** Says what was removed, and offers to bring it back. Several in a row come back one by one. */
export function offerUndo(text: string, undo: UndoOffer["undo"]): void {
  setOffers([...undoOffers.getState(), { text, undo }]);
  announce(text);
}

export function undoLatest(): void {
  const offers = undoOffers.getState();
  setOffers(offers.slice(0, -1));
  offers.at(-1)?.undo();
}
