import * as api from "@gunbegun/domain/api/account/sign-in";

import type { Route } from "../../http/route";

import { sendCode } from "./codes";
import { anyone } from "./permissions";
import { endSession, refreshSession } from "./sessions";
import { signIn } from "./sign-in";

export function authRoutes(route: Route): void {
  route(api.requestCode, anyone, (scope, { body, ip }) => sendCode(scope, body.email, ip));
  route(api.verifyCode, anyone, (scope, { body, ip }) => signIn(scope, body, ip));
  route(api.refreshTokens, anyone, (scope, { body }) => refreshSession(scope, body.refreshToken));
  route(api.logout, anyone, (scope, { body }) => endSession(scope, body.refreshToken));
}
