import { readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { getMe } from "@gunbegun/domain/api/account/profile";
import { expect, test, vi } from "vitest";

import { freePort } from "../testing/ports";
import { allowSlowTests, testSite } from "../testing/test-site";
import { signUp } from "../testing/visitor";

allowSlowTests();

/** One plain message, with no stack. */
const failure = (text: string) => ({
  status: 1,
  output: expect.stringMatching(new RegExp(`^(?![^]*\\n\\s+at )[^]*${text}`)),
});

test("--help lists the commands", async () => {
  const { status, output } = await (await testSite()).run(["--help"]);
  expect(status).toBe(0);
  expect(output).toMatch(/start[^]*demo[^]*moderator[^]*backup[^]*restore[^]*content/);
});

test("a .env file is read as Notepad saves it, and a bad setting in it stops the start", async () => {
  const site = await testSite();
  writeFileSync(join(site.dir, ".env"), "\uFEFFCOMMUNITY_OFF=KPSS\r\nLOG_LEVEL=warn\r\n");
  const result = await site.run(["start"]);
  expect(result).toMatchObject(failure("COMMUNITY_OFF must be"));
  expect(result.output).not.toContain("LOG_LEVEL");
});

test("a second server is refused the first one's folder, and its port", async () => {
  const site = await testSite();
  const { port } = await site.start();
  expect(await site.run(["start"])).toMatchObject(failure("Another process is using"));
  expect(await site.run(["demo"], { PORT: port })).toMatchObject(failure("another PORT"));
});

test("a moderator is made while the server runs, and while it does not", async () => {
  const site = await testSite();
  const server = await site.start();
  const first = await signUp(server.url, site.mailbox);
  const second = await signUp(server.url, site.mailbox);

  expect(await site.run(["moderator", "nobody@example.org"])).toMatchObject(failure("nobody@"));
  expect(await site.run(["moderator", first.email.toUpperCase()])).toMatchObject({ status: 0 });
  expect(await first.call(getMe)).toMatchObject({ role: "moderator" });

  await server.kill("SIGKILL");
  expect(await site.run(["moderator", second.email])).toMatchObject({ status: 0 });
  const { url } = await site.start();
  expect(await second.at(url).call(getMe)).toMatchObject({ role: "moderator" });
});

test("a status and an export reach a running server, and a dead mail server is told", async () => {
  const site = await testSite();
  const server = await site.start();
  const { email } = await signUp(server.url, site.mailbox);
  expect(await site.run(["status"])).toMatchObject({
    status: 0,
    output: expect.stringMatching(/Users: 1 [^]*mail server answers/),
  });
  const file = join(site.dir, "data.json");
  expect(await site.run(["export", email, file])).toMatchObject({ status: 0 });
  expect(JSON.parse(readFileSync(file, "utf8"))).toMatchObject({ accounts: [{ email }] });
  expect(statSync(file).mode & 0o077).toBe(0);
  await server.kill("SIGTERM");

  const dead = { SMTP_URL: `smtp://127.0.0.1:${await freePort()}` };
  expect(await site.run(["status"], dead)).toMatchObject(failure("Users: 1 [^]*SMTP_URL does not"));
  const { output } = await site.start(dead);
  await vi.waitUntil(() => output().includes("SMTP_URL does not work"), { timeout: 30_000 });
});

test("the running server takes no job from someone who cannot read its folder", async () => {
  const site = await testSite();
  const student = await signUp((await site.start()).url, site.mailbox);
  const { url } = JSON.parse(readFileSync(join(site.dir, "data/job-port.json"), "utf8"));
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ kind: "moderator", email: student.email }),
  });
  expect(response.status).toBe(403);
  expect(await student.call(getMe)).toMatchObject({ role: "student" });
});

test("content is copied, checked and printed, and a broken file stops the start", async () => {
  const site = await testSite({ CONTENT_DIR: "ours" });
  expect(await site.run(["content", "copy", "ours"])).toMatchObject({ status: 0 });
  expect(await site.run(["content", "check"])).toMatchObject({ status: 0 });
  expect(await site.run(["content", "sheet"])).toMatchObject({ status: 0 });
  expect(readFileSync(join(site.dir, "review-sheet.html"), "utf8")).toContain("112");

  writeFileSync(join(site.dir, "ours/quotes.json"), "[");
  expect(await site.run(["content", "check"])).toMatchObject(failure("quotes.json"));
  expect(await site.run(["start"])).toMatchObject(failure("quotes.json"));
});
