import { examDateFor, ownExamDateOf } from "@gunbegun/domain/account/exam-date";
import type { User } from "@gunbegun/domain/api/account/profile";
import type { ExamDate } from "@gunbegun/domain/content";
import { createContext, use } from "react";

import { useConfig } from "@/hooks/use-config";

export const UserContext = createContext<User | null>(null);

/** The signed-in user, from the phone's cache, so it is there offline too. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error("useUser is for the screens of a signed-in user");
  return user;
}

export function useExamDate(): ExamDate {
  const user = useUser();
  return examDateFor(ownExamDateOf(user), useConfig().examDates[user.track]);
}

export function useCommunityIsOn(): boolean {
  const { track } = useUser();
  return useConfig().community[track];
}
