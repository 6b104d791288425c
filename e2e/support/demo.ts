import { randomUUID } from "node:crypto";

import { getMe, onboard, type Onboarding } from "@gunbegun/domain/api/account/profile";
import { requestCode, verifyCode } from "@gunbegun/domain/api/account/sign-in";

import type { Environment } from "../../apps/server/src/settings";
import { openSite } from "../../apps/server/src/testing/site";
import { Visitor } from "../../apps/server/src/testing/visitor";

export const DEMO_CODE = "000000";

export type Demo = Awaited<ReturnType<typeof startDemo>>;
export type Account = Awaited<ReturnType<Demo["account"]>>;

/** The real server in memory, with its sample community, serving the web build. */
export async function startDemo(settings: Environment = {}) {
  const site = await openSite({ WEB_DIR: process.env.WEB_DIR, ...settings });
  const { url } = await site.start({}, "demo");

  async function signIn(email: string) {
    const guest = new Visitor(url);
    await guest.call(requestCode, { body: { email } });
    const { accessToken } = await guest.call(verifyCode, { body: { email, code: DEMO_CODE } });
    return new Visitor(url, accessToken);
  }

  /** Someone who has an account, to be driven through the API. */
  async function account(email: string) {
    const api = await signIn(email);
    return { ...(await api.call(getMe)), api };
  }

  /** A new, onboarded account: a YKS student unless told otherwise. */
  async function newAccount(
    profile: Partial<Onboarding> = {},
    email = `${randomUUID()}@example.org`,
  ) {
    const api = await signIn(email);
    const body = { displayName: "Örnek Deniz", role: "student", track: "YKS", examDate: null };
    return { ...(await api.call(onboard, { body: { ...body, ...profile } })), api };
  }

  return { url, account, newAccount, close: site.close };
}
