import type { User } from "@gunbegun/domain/api/account/profile";
import { ROLES, TEACHER_STATUSES, USER_STATUSES } from "@gunbegun/domain/community";
import { badgeSchema } from "@gunbegun/domain/people/points";
import { trackSchema } from "@gunbegun/domain/tracks";
import * as z from "zod/mini";

import { unchanged } from "@/services/storage/records";
import { createShelf, openAccount } from "@/stores/shelf";

/**
 * Not the API's schema: a field added there would make every stored profile unreadable, and lock
 * students out of their records until they are online. A field added here needs a default.
 */
const storedUserSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  track: trackSchema,
  tracks: z.array(trackSchema),
  examDate: z.string(),
  examDateIsOfficial: z.boolean(),
  teacherStatus: z.enum(TEACHER_STATUSES),
  acceptsContact: z.boolean(),
  subjects: z.array(z.string()),
  bio: z.string(),
  points: z.int(),
  badge: badgeSchema,
  newBadge: z.nullable(badgeSchema),
  status: z.enum(USER_STATUSES),
  friendCode: z.string(),
  isSample: z.boolean(),
  createdAt: z.string(),
});

const sessionSchema = z.union([
  z.object({ status: z.enum(["first-launch", "signed-out", "deleting"]) }),
  z.object({ status: z.literal("onboarding"), email: z.optional(z.string()) }),
  z.object({ status: z.literal("signed-in"), user: storedUserSchema }),
  // The address has records on this phone under another id. Once `moving`, there is no way back.
  z.object({ status: z.literal("recovering"), user: storedUserSchema, moving: z.boolean() }),
]);

export type Session = z.infer<typeof sessionSchema>;

/** Who uses the phone, with their profile as the server last gave it. Tokens are kept apart. */
export const sessionShelf = createShelf<Session>({
  name: "session",
  schema: sessionSchema,
  migrations: [unchanged],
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
