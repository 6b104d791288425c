import { deleteMe, getMe, onboard, updateMe } from "@gunbegun/domain/api/account/profile";
import {
  logout,
  refreshTokens,
  requestCode,
  verifyCode,
} from "@gunbegun/domain/api/account/sign-in";
import { getUnread, listActivity } from "@gunbegun/domain/api/activity";
import { getConfig, getHealth } from "@gunbegun/domain/api/open";
import { listBlocks, listFriendRequests, listFriends } from "@gunbegun/domain/api/people";
import { expect, test } from "vitest";

import { BUNDLED_CONFIG } from "@/constants/bundled-config";

import { ACCESS_LIFETIME } from "../server/accounts";

import { onBothSides, pass } from "./sides";

const PROFILE = { displayName: " Örnek  Işıl ", role: "student", track: "LGS", examDate: null };

onBothSides(() => {
  test("health and the config need no token, and the config is the bundled one", async ({
    api,
  }) => {
    expect(await api.call(getHealth)).toEqual({ status: "ok" });
    expect(await api.call(getConfig)).toMatchObject(BUNDLED_CONFIG);
    expect(await api.call(getMe)).toBe("unauthorized");
  });

  test("a bad address and a wrong code are named", async ({ api }) => {
    const email = "ece@example.org";
    expect(await api.call(requestCode, { body: { email: "ece" } })).toBe("invalid_email");
    expect(await api.call(requestCode, { body: { email } })).toEqual({ expiresInSec: 600 });
    expect(await api.call(verifyCode, { body: { email, code: "12" } })).toBe("code_wrong");
  });

  test("there is no user before onboarding, and the same one at the next sign-in", async ({
    api,
  }) => {
    const first = await api.signIn("ISIL@example.org");
    expect(first.user).toBeNull();
    expect(await first.call(getMe)).toBe("onboarding_required");
    const user = await first.call(onboard, { body: PROFILE });
    expect(user).toMatchObject({
      ...{ email: "isil@example.org", displayName: "Örnek Işıl", tracks: ["LGS"], points: 0 },
      ...{ examDate: BUNDLED_CONFIG.examDates.LGS.date, examDateIsOfficial: true, badge: "rookie" },
    });
    expect((await api.signIn("isil@example.org")).user).toEqual(user);
  });

  test("onboarding again changes the profile, and never the role", async ({ api }) => {
    const { call, id } = await api.student();
    const again = await call(onboard, { body: { ...PROFILE, role: "teacher" } });
    expect(again).toMatchObject({ id, displayName: "Örnek Işıl", track: "LGS", role: "student" });
  });

  test("a new teacher waits for approval", async ({ api }) => {
    const teacher = await (
      await api.signIn()
    ).call(onboard, { body: { ...PROFILE, role: "teacher" } });
    expect(teacher).toMatchObject({ teacherStatus: "pending", acceptsContact: false });
  });

  test("the official date follows the track, and a typed one stays", async ({ api }) => {
    const { call } = await api.student();
    const examDate = BUNDLED_CONFIG.examDates.LGS.date;
    expect(await call(updateMe, { body: { track: "LGS" } })).toMatchObject({
      examDate,
      tracks: ["LGS"],
    });
    await call(updateMe, { body: { examDate: "2028-06-01" } });
    expect(await call(updateMe, { body: { track: "YKS" } })).toMatchObject({
      examDate: "2028-06-01",
      examDateIsOfficial: false,
    });
  });

  test("an access token expires, and a refresh whose reply was lost can be repeated", async ({
    api,
  }) => {
    const { call, refreshToken, id } = await api.student();
    pass(ACCESS_LIFETIME);
    expect(await call(getMe)).toBe("unauthorized");
    await api.call(refreshTokens, { body: { refreshToken } });
    const { accessToken } = await api.call(refreshTokens, { body: { refreshToken } });
    expect(await api.call(getMe, { token: accessToken })).toMatchObject({ id });
  });

  test("signing out ends that phone's session alone", async ({ api }) => {
    const { call, refreshToken, user } = await api.student();
    const otherPhone = await api.signIn(user.email);
    expect(await api.call(logout, { body: { refreshToken } })).toBe("done");
    expect(await call(getMe)).toBe("unauthorized");
    expect(await api.call(refreshTokens, { body: { refreshToken } })).toBe("session_ended");
    expect(await otherPhone.call(getMe)).toEqual(user);
  });

  test("a deleted account's tokens say so, and its address starts over", async ({ api }) => {
    const { call, refreshToken, user } = await api.student();
    expect(await call(deleteMe)).toBe("done");
    expect(await call(getMe)).toBe("account_deleted");
    expect(await api.call(refreshTokens, { body: { refreshToken } })).toBe("account_deleted");
    const again = await api.signIn(user.email);
    expect(again.user).toBeNull();
    expect(await again.call(deleteMe)).toBe("done");
  });

  test("nothing waits for a new student", async ({ api }) => {
    const { call } = await api.student();
    expect(Object.values(await call(getUnread))).toEqual([0, 0, 0, 0]);
    for (const list of [listActivity, listFriends, listFriendRequests, listBlocks]) {
      expect(await call(list)).toEqual({ items: [], nextCursor: null });
    }
  });
});
