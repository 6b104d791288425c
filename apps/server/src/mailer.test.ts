import { expect, onTestFinished, test, vi } from "vitest";

import { createMailer } from "./mailer";
import { readSettings } from "./settings";
import { openMailbox } from "./testing/mailbox";

async function setUp() {
  const mailbox = await openMailbox();
  onTestFinished(mailbox.close);
  const settings = readSettings({ SMTP_URL: mailbox.url, MAIL_FROM: "giris@example.org" });
  return { mailbox, mailer: createMailer(settings) };
}

test("the code arrives in Turkish, as text and as HTML, and stays out of the subject", async () => {
  const { mailbox, mailer } = await setUp();
  await mailer.sendCode("ayse@example.org", "048213");

  expect(mailbox.mails).toMatchObject([
    {
      recipients: ["ayse@example.org"],
      from: { name: "Günbegün", address: "giris@example.org" },
      subject: "Günbegün giriş kodun",
      text: expect.stringMatching(/giriş kodun: 048213\s+Kod 10 dakika geçerli/),
      html: expect.stringContaining(">048213<"),
    },
  ]);
});

test("sending fails when the mail server refuses the address, or is down", async () => {
  const { mailbox, mailer } = await setUp();
  await expect(mailer.sendCode("unknown@example.org", "048213")).rejects.toThrow("No such user");
  await mailbox.close();
  await expect(mailer.sendCode("ayse@example.org", "048213")).rejects.toThrow("ECONNREFUSED");
});

test("with no mail server, the code is printed on one line with its address", async () => {
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  await createMailer(readSettings({})).sendCode("ayse@example.org", "048213");
  expect(log.mock.calls).toEqual([["Sign-in code for ayse@example.org: 048213"]]);
});
