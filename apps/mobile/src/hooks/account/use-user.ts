import { examDateFor, ownExamDateOf } from "@gunbegun/domain/account/exam-date";
import type { User } from "@gunbegun/domain/api/account/profile";
import { isCommunityOn, openTracksOf } from "@gunbegun/domain/community";
import type { ExamDate } from "@gunbegun/domain/content";
import type { Track } from "@gunbegun/domain/tracks";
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

/** The user's tracks whose community is on. A teacher may have two. */
export const useOpenTracks = (): Track[] => openTracksOf(useUser().tracks, useConfig().community);

export const useCommunityIsOn = (): boolean =>
  isCommunityOn(useUser().tracks, useConfig().community);
