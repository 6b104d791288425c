import { randomUUID } from "node:crypto";

import {
  deleteMe,
  getMe,
  onboard,
  updateMe,
  type ProfileChange,
  type User,
} from "@gunbegun/domain/api/account/profile";
import {
  logout,
  refreshTokens,
  requestCode,
  verifyCode,
  type Tokens,
} from "@gunbegun/domain/api/account/sign-in";
import { getConfig, getHealth } from "@gunbegun/domain/api/open";
import { tracksOf } from "@gunbegun/domain/community";
import { MINUTE, type Day } from "@gunbegun/domain/days";
import { badgeFor } from "@gunbegun/domain/people/points";

import { BUNDLED_CONFIG } from "@/constants/bundled-config";

import { created, refuse, route, type Caller } from "./route";

export const CODE = "000000";
export const ACCESS_LIFETIME = 15 * MINUTE;

type Grant = Tokens & {
  email: string;
  /** Shared by the tokens that one sign-in leads to. */
  session: string;
  expiresAt: number;
  end?: "session_ended" | "account_deleted";
};

export class Accounts {
  users: User[] = [];
  config = BUNDLED_CONFIG;
  private readonly grants: Grant[] = [];

  /** An onboarded YKS student, unless `fields` say otherwise. A teacher is approved. */
  add(fields: Partial<User> = {}): User {
    const { role = "student", track = "YKS", points = 0, examDate } = fields;
    const { teacherStatus = role === "teacher" ? "approved" : "none" } = fields;
    const user: User = {
      ...created(),
      email: `${randomUUID()}@example.org`,
      displayName: "Örnek Deniz",
      ...{ role, track, points, teacherStatus, badge: badgeFor(points), newBadge: null },
      ...{ subjects: [], bio: "", status: "active", friendCode: "ABCD2345", isSample: false },
      tracks: tracksOf({ role, track, teacherStatus, teacherTracks: [] }),
      acceptsContact: teacherStatus === "approved",
      ...fields,
      ...this.examOf(track, examDate),
    };
    this.users.push(user);
    return user;
  }

  byId = (id: string): User => this.users.find((user) => user.id === id) ?? refuse("not_found");

  grant(email: string, session: string = randomUUID()): Tokens {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    this.grants.push({ ...tokens, email, session, expiresAt: Date.now() + ACCESS_LIFETIME });
    return tokens;
  }

  expireAccessTokens(): void {
    for (const grant of this.grants) grant.expiresAt = 0;
  }

  endSessions(email: string, end: Grant["end"] = "session_ended"): void {
    for (const grant of this.grants) if (grant.email === email) grant.end ??= end;
  }

  callerOf(token: string | undefined): Caller {
    const grant = this.grants.find(({ accessToken }) => accessToken === token);
    if (grant?.end === "account_deleted") refuse(grant.end);
    if (!grant || grant.end || grant.expiresAt <= Date.now()) refuse("unauthorized");
    const find = () => this.byEmail(grant.email) ?? refuse("onboarding_required");
    return {
      email: grant.email,
      get user() {
        return find();
      },
    };
  }

  private byEmail = (email: string) => this.users.find((user) => user.email === email);

  private byRefreshToken = (token: string) =>
    this.grants.find((grant) => grant.refreshToken === token);

  private examOf(track: User["track"], typed?: Day | null) {
    const official = this.config.examDates[track].date;
    return { examDate: typed ?? official, examDateIsOfficial: (typed ?? official) === official };
  }

  private change(user: User, change: ProfileChange): User {
    const { examDate = user.examDateIsOfficial ? null : user.examDate, track = user.track } =
      change;
    const tracks = tracksOf({ ...user, track, teacherTracks: change.tracks ?? user.tracks });
    return Object.assign(user, change, { tracks }, this.examOf(track, examDate));
  }

  readonly routes = [
    route(getHealth, () => ({ status: "ok" as const })),
    route(getConfig, () => this.config),
    route(requestCode, () => ({ expiresInSec: 600 })),
    route(verifyCode, ({ body: { email, code } }) =>
      code === CODE
        ? { ...this.grant(email), user: this.byEmail(email) ?? null }
        : refuse("code_wrong"),
    ),
    route(refreshTokens, ({ body }) => {
      const grant = this.byRefreshToken(body.refreshToken) ?? refuse("session_ended");
      return grant.end ? refuse(grant.end) : this.grant(grant.email, grant.session);
    }),
    route(logout, ({ body }) => {
      const { session } = this.byRefreshToken(body.refreshToken) ?? {};
      for (const grant of this.grants) if (grant.session === session) grant.end ??= "session_ended";
    }),
    route(onboard, ({ body: { role, ...answers } }, { email }) => {
      const teacherStatus = role === "teacher" ? "pending" : "none";
      return this.change(this.byEmail(email) ?? this.add({ email, role, teacherStatus }), answers);
    }),
    route(getMe, (_, { user }) => user),
    route(updateMe, ({ body }, { user }) => this.change(user, body)),
    route(deleteMe, (_, { email }) => {
      this.users = this.users.filter((user) => user.email !== email);
      this.endSessions(email, "account_deleted");
    }),
  ];
}
