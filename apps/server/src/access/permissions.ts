import { isCommunityOn, openTracksOf, type Role } from "@gunbegun/domain/community";
import type { Track } from "@gunbegun/domain/tracks";

import { ApiError } from "../http/api-error";
import type { Permission } from "../http/route";
import type { Asker, Call, Scope, Viewer } from "../scope";
import { idempotencyOf } from "../writes/idempotency";

import { accessTokenIn, identify, type Identity } from "./identity";

export interface AccountCall extends Scope {
  identity: Identity;
}

/** Throws when the viewer does not qualify. */
export type Requirement = (call: Call) => void;

export function viewerOf({ deleting, viewer }: Identity): Viewer {
  if (deleting) throw new ApiError("account_deleted");
  if (!viewer) throw new ApiError("onboarding_required");
  return viewer;
}

/** The viewer's tracks whose community is switched on. */
export const openTracks = ({ viewer, settings }: Asker): Track[] =>
  openTracksOf(viewer.tracks, settings.community);

/** The track that a call names, or else the viewer's own. */
export function chooseTrack({ viewer, settings }: Call, track = viewer.track): Track {
  if (!viewer.tracks.includes(track)) throw new ApiError("not_found");
  if (!isCommunityOn([track], settings.community)) throw new ApiError("community_off");
  return track;
}

export const inCommunity: Requirement = ({ viewer, settings }) => {
  if (!isCommunityOn(viewer.tracks, settings.community)) throw new ApiError("community_off");
};

export const notSuspended: Requirement = ({ viewer }) => {
  if (viewer.status === "suspended") throw new ApiError("suspended");
};

const hasRole =
  (role: Role): Requirement =>
  ({ viewer }) => {
    if (viewer.role !== role) throw new ApiError("forbidden");
  };

export const anyone: Permission<Scope> = (scope) => scope;

/** Signed in, perhaps before onboarding or in the middle of deletion. */
export const accountHolder: Permission<AccountCall> = async (scope, { headers }) => {
  const token = accessTokenIn(headers.authorization?.replace(/^Bearer +/i, ""));
  return { ...scope, identity: await identify(scope, token) };
};

const userWho =
  (...requirements: Requirement[]): Permission<Call> =>
  async (scope, request) => {
    const { identity } = await accountHolder(scope, request);
    const call = { ...scope, viewer: viewerOf(identity), idempotency: idempotencyOf(request) };
    for (const check of requirements) check(call);
    return call;
  };

export const user = userWho();
/** Reads the community, reports, blocks and takes things back. May be suspended. */
export const member = userWho(inCommunity);
/** Adds something that others see. */
export const writer = userWho(inCommunity, notSuspended);
/** Approved or not. */
export const teacher = userWho(hasRole("teacher"));
export const moderator = userWho(hasRole("moderator"), notSuspended);
