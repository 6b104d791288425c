import { userSchema, type User } from "@gunbegun/domain/api/account/profile";
import * as z from "zod/mini";

import { createShelf, openAccount } from "@/stores/shelf";

const sessionSchema = z.union([
  z.object({ status: z.enum(["first-launch", "signed-out", "onboarding", "deleting"]) }),
  z.object({ status: z.literal("signed-in"), user: userSchema }),
]);

export type Session = z.infer<typeof sessionSchema>;

/** Who uses the phone, with their profile as the server last gave it. Tokens are kept apart. */
export const sessionShelf = createShelf<Session>({
  name: "session",
  schema: sessionSchema,
  empty: { status: "first-launch" },
  shared: true,
});

export const userOf = (session: Session | undefined): User | null =>
  session?.status === "signed-in" ? session.user : null;

export const currentUser = (): User | null => userOf(sessionShelf.peek());

// Subscribed before any screen is, so that no screen ever reads another account's records.
sessionShelf.store.subscribe(() => openAccount(currentUser()?.id ?? null));

export const setSession = (session: Session): Promise<boolean> =>
  sessionShelf.update(() => session);

/** Keeps a newer profile. A reply that arrives after its user has signed out is dropped. */
export const rememberUser = (user: User): Promise<boolean> =>
  sessionShelf.update((session) => {
    const known = userOf(session);
    const isNews = known?.id === user.id && JSON.stringify(known) !== JSON.stringify(user);
    return isNews ? { status: "signed-in", user } : session;
  });
