import {
  getMe,
  markBadgeSeen,
  onboard,
  renewFriendCode,
  updateMe,
  type User,
} from "@gunbegun/domain/api/account/profile";
import { requestCode, verifyCode } from "@gunbegun/domain/api/account/sign-in";
import { SECOND } from "@gunbegun/domain/days";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { rememberUser } from "@/stores/account/session-store";

import { keyOf, queryClient, queryOf } from "./client";
import { mutationOf } from "./mutation";
import { useServerQuery } from "./use-server";

/** Nothing announces that a suspension is lifted, so a suspended user's phone asks. */
const RECHECK_SUSPENSION = 10 * SECOND;

/** Keeps the phone's copy of the profile fresh. Screens read only the copy. */
export function useProfileSync(isSignedIn: boolean): void {
  const { data: user } = useQuery({
    ...queryOf(getMe, {}),
    enabled: isSignedIn,
    refetchInterval: ({ state }) => state.data?.status === "suspended" && RECHECK_SUSPENSION,
  });
  useEffect(() => {
    if (user) void rememberUser(user);
  }, [user]);
}

/** Reads the profile again whenever the screen comes to the front. */
export function useFreshProfile(enabled = true): void {
  useServerQuery(getMe, {}, enabled);
}

/** Takes the profile from a reply, so that an older `GET /me` still under way cannot undo it. */
async function apply(user: User): Promise<void> {
  await queryClient.cancelQueries({ queryKey: keyOf(getMe) });
  queryClient.setQueryData(keyOf(getMe, {}), user);
  await rememberUser(user);
}

const changingProfile = { apply, staleOnFailure: [getMe] };

export const requestCodeMutation = mutationOf(requestCode);
export const verifyCodeMutation = mutationOf(verifyCode);
export const onboardMutation = mutationOf(onboard);
export const profileMutation = mutationOf(updateMe, changingProfile);
export const renewFriendCodeMutation = mutationOf(renewFriendCode, changingProfile);
export const badgeSeenMutation = mutationOf(markBadgeSeen, changingProfile);
