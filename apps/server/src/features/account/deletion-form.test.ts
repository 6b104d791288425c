import { DELETION_PATH } from "@gunbegun/domain/account/deletion";
import { getMe } from "@gunbegun/domain/api/account/profile";
import { requestCode, verifyCode } from "@gunbegun/domain/api/account/sign-in";
import { createPost, getFeed } from "@gunbegun/domain/api/feed";
import { RATE_LIMITS } from "@gunbegun/domain/community";
import { afterAll, beforeAll, expect, test } from "vitest";

import { openSite, type Site } from "../../testing/site";
import { allowSlowTests } from "../../testing/test-site";
import { signUp, Visitor } from "../../testing/visitor";

import { CODE_PATH } from "./deletion-page";

allowSlowTests();

let site: Site;
let url: string;

beforeAll(async () => {
  site = await openSite();
  ({ url } = await site.start());
});
afterAll(() => site.close());

async function submit(path: string, form: Record<string, string>) {
  const response = await fetch(url + path, { method: "POST", body: new URLSearchParams(form) });
  return { status: response.status, page: await response.text() };
}

async function studentWithCode() {
  const student = await signUp(url, site.mailbox);
  await submit(CODE_PATH, { email: ` ${student.email.toUpperCase()} ` });
  return { student, form: { email: student.email, code: site.mailbox.codeFor(student.email) } };
}

test.each(["SİL", "sil", " SIL "])("a code and %j delete the account", async (confirm) => {
  const { student, form } = await studentWithCode();
  await student.call(createPost, { body: { text: "Hoşça kalın." } });

  expect((await submit(DELETION_PATH, { ...form, confirm })).page).toContain("Hesabın silindi");
  await expect(student.call(getMe)).rejects.toThrow("account_deleted");
  expect((await (await signUp(url, site.mailbox)).call(getFeed)).items).toEqual([]);
});

test("a wrong word or a wrong code deletes nothing, and keeps what was typed", async () => {
  const { student, form } = await studentWithCode();
  const unconfirmed = await submit(DELETION_PATH, { ...form, confirm: "evet" });
  expect(unconfirmed.page).toContain("bu kutuya SİL yaz");
  expect(unconfirmed.page).toContain(`value="${form.code}"`);

  const code = form.code === "111111" ? "222222" : "111111";
  const mistyped = await submit(DELETION_PATH, { ...form, code, confirm: "SİL" });
  expect(mistyped.page).toContain("Kod doğru değil");
  expect(await student.call(getMe)).toMatchObject({ id: student.id });

  expect(await submit(DELETION_PATH, { ...form, confirm: "SİL" })).toMatchObject({ status: 200 });
});

test("a second tap gets the first one's answer, and spares an account made since", async () => {
  const { student, form } = await studentWithCode();
  const tap = async () => (await submit(DELETION_PATH, { ...form, confirm: "SİL" })).page;
  const done = expect.stringContaining("Hesabın silindi");
  expect(await Promise.all([tap(), tap()])).toEqual([done, done]);

  const { email } = student;
  const guest = new Visitor(url);
  await guest.call(requestCode, { body: { email } });
  const body = { email, code: site.mailbox.codeFor(email) };
  const { accessToken } = await guest.call(verifyCode, { body });
  expect(await tap()).toEqual(done);
  await expect(new Visitor(url, accessToken).call(getMe)).rejects.toThrow("onboarding_required");
});

test("the owner of an address with no account is told so, and nobody else", async () => {
  const email = "hesapsiz@example.org";
  await submit(CODE_PATH, { email });
  const form = { email, code: site.mailbox.codeFor(email), confirm: "SİL" };
  for (const tap of [1, 2]) {
    expect((await submit(DELETION_PATH, form)).page, `tap ${tap}`).toContain(
      "Bu adreste hesap yok",
    );
  }
  expect(await submit(DELETION_PATH, { ...form, code: "000000" })).toMatchObject({ status: 410 });
});

test("the page does not show whether an address has an account", async () => {
  const pageFor = async (email: string) =>
    (await submit(CODE_PATH, { email })).page.replaceAll(email, "");
  const { email } = await signUp(url, site.mailbox);
  expect(await pageFor("stranger@example.org")).toBe(await pageFor(email));
});

test("what was typed comes back as text", async () => {
  const typed = '"><b>kalın';
  for (const path of [CODE_PATH, DELETION_PATH]) {
    const { status, page } = await submit(path, { email: typed, code: typed, confirm: typed });
    expect(status).toBe(400);
    expect(page).toContain("&quot;&gt;&lt;b&gt;kalın");
    expect(page).not.toContain("<b>");
  }
});

test("a failed mail and too many codes are explained", async () => {
  const refused = await submit(CODE_PATH, { email: "unknown@example.org" });
  expect(refused.page).toContain("E-postayı şu an gönderemedik");

  const ask = () => submit(CODE_PATH, { email: "eager@example.org" });
  for (let count = 0; count < RATE_LIMITS.code_address_limit.fromOneNetwork; count++) await ask();
  expect(await ask()).toMatchObject({ status: 429, page: expect.stringMatching(/\d+ dakika/) });
});
