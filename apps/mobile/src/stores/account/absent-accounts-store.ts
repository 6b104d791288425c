import * as z from "zod/mini";

import { createShelf } from "@/stores/shelf";

const absentAccountSchema = z.object({
  id: z.string(),
  email: z.string(),
  /**
   * The deletion marker, or `null` after a plain sign-out. Only while it is `asked` are the phone's
   * tokens this account's, and only then is the server told to delete.
   */
  deletion: z.nullable(z.enum(["asked", "needs-sign-in", "confirmed"])),
});

export type AbsentAccount = z.infer<typeof absentAccountSchema>;

/** The accounts that are not signed in and still have records or a deletion on this phone. */
export const absentAccountShelf = createShelf<readonly AbsentAccount[]>({
  name: "absent-accounts",
  schema: z.array(absentAccountSchema),
  empty: [],
  shared: true,
});

export const noteAbsent = ({ id, email, deletion }: AbsentAccount): Promise<boolean> =>
  absentAccountShelf.update((all) => [
    ...all.filter((account) => account.id !== id),
    { id, email, deletion },
  ]);

export const forgetAbsent = (id: string): Promise<boolean> =>
  absentAccountShelf.update((all) => all.filter((account) => account.id !== id));

/** The accounts that the phone has known by one address. */
export const knownAs = (all: readonly AbsentAccount[], email: string): AbsentAccount[] =>
  all.filter((account) => account.email === email);

/** The deletion that can go on without the student's help. */
export const runningDeletion = (all: readonly AbsentAccount[]): AbsentAccount | undefined =>
  all.find(({ deletion }) => deletion === "asked" || deletion === "confirmed");

export const stalledDeletion = (all: readonly AbsentAccount[]): AbsentAccount | undefined =>
  all.findLast(({ deletion }) => deletion === "needs-sign-in");
