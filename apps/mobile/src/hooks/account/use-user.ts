import type { User } from "@gunbegun/domain/api/account/profile";
import type { Day } from "@gunbegun/domain/days";
import { createContext, use } from "react";

import { useConfig } from "@/hooks/use-config";

export const UserContext = createContext<User | null>(null);

/** The signed-in user, from the phone's cache, so it is there offline too. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error("useUser is for the screens of a signed-in user");
  return user;
}

/** A student who kept the official date follows its corrections; one who typed a date keeps it. */
export function useExamDate(): { date: Day; estimated: boolean } {
  const { track, examDate, examDateIsOfficial } = useUser();
  const official = useConfig().examDates[track];
  return examDateIsOfficial ? official : { date: examDate, estimated: false };
}

export function useCommunityIsOn(): boolean {
  const { track } = useUser();
  return useConfig().community[track];
}
