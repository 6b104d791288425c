import { once } from "node:events";
import { request } from "node:http";

import { requestCode, verifyCode } from "@gunbegun/domain/api/account/sign-in";
import { createPost, getFeed } from "@gunbegun/domain/api/feed";
import { getConfig } from "@gunbegun/domain/api/open";
import { expect, onTestFinished, test, vi } from "vitest";

import { emptyDatabase, KINDS } from "./testing/empty-database";
import { liveOneDay } from "./testing/stories";
import { allowSlowTests, testSite } from "./testing/test-site";
import { signUp, Visitor } from "./testing/visitor";

allowSlowTests();

const email = "ayse@example.org";

test.each(KINDS)("on %s, a sign-in and a post outlive kill -9", async (kind) => {
  const site = await testSite(await emptyDatabase(kind));
  const first = await site.start();
  const student = await signUp(first.url, site.mailbox);
  const post = await student.call(createPost, { body: { text: "Bugün başladım." } });
  await first.kill("SIGKILL");

  const { url } = await site.start();
  expect((await student.at(url).call(getFeed)).items).toMatchObject([{ id: post.id }]);
});

test.each(KINDS)("on %s, a stop answers the call under way and closes sockets", async (kind) => {
  const site = await testSite(await emptyDatabase(kind));
  const server = await site.start();
  const socket = (await signUp(server.url, site.mailbox)).connect();
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve) => socket.once("connect", resolve));
  const disconnected = new Promise((resolve) => socket.once("disconnect", resolve));

  const headers = { "content-type": "application/json", expect: "100-continue" };
  const call = request(`${server.url}${requestCode.path}`, { method: "POST", headers });
  await once(call, "continue");
  const ended = server.kill("SIGTERM");

  // A client connects again by itself only after this reason.
  expect(await disconnected).toBe("transport close");
  const [response] = await once(call.end(JSON.stringify({ email })), "response");
  expect(response.statusCode).toBe(200);
  expect(await ended).toMatchObject({ status: 0 });
});

test("the log holds no code, token, address or text, even of calls that fail", async () => {
  const site = await testSite();
  const server = await site.start();
  const { student } = await liveOneDay(site, server.url);
  const refused = student.call(requestCode, { body: { email: "unknown@example.org" } });
  await expect(refused).rejects.toThrow(/503 .*mail_failed/);
  await fetch(`${server.url}/no/such/${student.email}?token=${student.token}`);
  const { output } = await server.kill("SIGTERM");

  expect(output).toContain('"url":"/posts/:id/like"');
  expect(output).toContain("EENVELOPE");
  expect(output).not.toMatch(/@example\.org|2001:db8|Örnek|tırnak/);
  expect(output).not.toMatch(new RegExp(`(?<![\\d.])${site.mailbox.codeFor(student.email)}\\b`));
  for (const secret of [student.token, student.refreshToken]) expect(output).not.toContain(secret);
});

test("with no settings, the code is printed in the terminal and 000000 is refused", async () => {
  const site = await testSite({ PUBLIC_URL: "", TRUST_PROXY: "", SMTP_URL: "", MAIL_FROM: "" });
  const server = await site.start();
  const visitor = new Visitor(server.url);
  await visitor.call(requestCode, { body: { email } });
  const [, code] = await vi.waitUntil(() => /ayse@example.org: (\d{6})/.exec(server.output()), {
    timeout: 30_000,
  });

  const guess = visitor.call(verifyCode, { body: { email, code: "000000" } });
  await expect(guess).rejects.toThrow("code_wrong");
  expect(await visitor.call(verifyCode, { body: { email, code } })).toMatchObject({ user: null });
});

test("the operator's name and the community switch reach the app", async () => {
  const settings = { OPERATOR_NAME: "Okul", OPERATOR_CONTACT: email, COMMUNITY_OFF: "LGS" };
  const { url } = await (await testSite(settings)).start();
  const config = await new Visitor(url).call(getConfig);
  expect(config).not.toHaveProperty("demo");
  expect(config).toMatchObject({
    operator: { name: "Okul", contact: email },
    community: { YKS: true, LGS: false },
  });
});

test("the demo has its sample accounts ready for 000000", async () => {
  const { url } = await (await testSite()).start({}, "demo");
  const body = { email: "ogrenci@example.com", code: "000000" };
  const visitor = new Visitor(url);
  await visitor.call(requestCode, { body });
  expect((await visitor.call(verifyCode, { body })).user).toMatchObject({ isSample: true });
  expect(await visitor.call(getConfig)).toMatchObject({ demo: true });
});
