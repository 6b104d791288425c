import * as api from "@gunbegun/domain/api/account/profile";

import type { Route } from "../../http/route";
import { accountHolder, user } from "../auth/permissions";
import { deleteAccount } from "../deletion/delete-account";

import {
  changeProfile,
  createProfile,
  markBadgeSeen,
  readProfile,
  renewFriendCode,
} from "./profile";

export function profileRoutes(route: Route): void {
  route(api.onboard, accountHolder, (call, { body }) =>
    createProfile(call, call.identity.accountId, body),
  );
  route(api.getMe, user, (call) => readProfile(call, call.viewer.id));
  route(api.updateMe, user, (call, { body }) => changeProfile(call, body));
  route(api.deleteMe, accountHolder, (call) => deleteAccount(call, call.identity.accountId));
  route(api.renewFriendCode, user, renewFriendCode);
  route(api.markBadgeSeen, user, markBadgeSeen);
}
