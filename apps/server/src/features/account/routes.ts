import * as profileApi from "@gunbegun/domain/api/account/profile";
import * as signInApi from "@gunbegun/domain/api/account/sign-in";

import { accountHolder, anyone, user } from "../../access/permissions";
import type { Route } from "../../http/route";

import { sendCode } from "./codes";
import { deleteAccount } from "./deletion";
import {
  changeProfile,
  createProfile,
  markBadgeSeen,
  readProfile,
  renewFriendCode,
} from "./profile";
import { endSession, refreshSession } from "./sessions";
import { signIn } from "./sign-in";

export function accountRoutes(route: Route): void {
  route(signInApi.requestCode, anyone, (scope, { body, ip }) => sendCode(scope, body.email, ip));
  route(signInApi.verifyCode, anyone, (scope, { body, ip }) => signIn(scope, body, ip));
  route(signInApi.refreshTokens, anyone, (scope, { body }) =>
    refreshSession(scope, body.refreshToken),
  );
  route(signInApi.logout, anyone, (scope, { body }) => endSession(scope, body.refreshToken));

  route(profileApi.onboard, accountHolder, (call, { body }) =>
    createProfile(call, call.identity.accountId, body),
  );
  route(profileApi.getMe, user, (call) => readProfile(call, call.viewer.id));
  route(profileApi.updateMe, user, (call, { body }) => changeProfile(call, body));
  route(profileApi.deleteMe, accountHolder, (call) => deleteAccount(call, call.identity.accountId));
  route(profileApi.renewFriendCode, user, renewFriendCode);
  route(profileApi.markBadgeSeen, user, markBadgeSeen);
}
