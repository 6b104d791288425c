import type { Instant } from "@gunbegun/domain/days";
import * as z from "zod/mini";

import { createShelf } from "@/stores/shelf";

export const transferShelf = createShelf({
  name: "transfer",
  schema: z.object({
    /** When the latest file that this phone has saved or opened was saved. */
    latestFileAt: z.number(),
    /** The offer to open a file was taken or turned down. */
    isOfferAnswered: z.boolean(),
  }),
  empty: { latestFileAt: 0, isOfferAnswered: false },
});

export const noteFile = (savedAt: Instant): Promise<boolean> =>
  transferShelf.update(({ latestFileAt }) => ({
    latestFileAt: Math.max(latestFileAt, savedAt),
    isOfferAnswered: true,
  }));

export const dismissOffer = (): Promise<boolean> =>
  transferShelf.update((transfer) => ({ ...transfer, isOfferAnswered: true }));
