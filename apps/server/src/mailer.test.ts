import { expect, onTestFinished, test, vi } from "vitest";

import { createMailer, findMailProblem, smtpMailer } from "./mailer";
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

const smtpAt = (url: string) => ({ url, from: { name: "", address: "giris@example.org" } });

test("a mail that a slow server was handed counts as sent, and one that it was not does not", async () => {
  const { mailbox } = await setUp();
  const mailer = smtpMailer(smtpAt(mailbox.url), 2000);
  await Promise.all([
    mailer.sendCode("slow@example.org", "048213"),
    mailer.send("slow@example.org", { subject: "Bekleyenler var", text: "Merhaba" }),
    expect(mailer.sendCode("stalled@example.org", "048213")).rejects.toThrow("Timeout"),
  ]);
  expect(mailbox.mails).toMatchObject(Array(2).fill({ recipients: ["slow@example.org"] }));
}, 30_000);

test("a mail server is tried without a mail, and a dead one is told without its password", async () => {
  const { mailbox } = await setUp();
  expect(await findMailProblem(smtpAt(mailbox.url))).toBeUndefined();
  expect(mailbox.mails).toEqual([]);
  await mailbox.close();
  const problem = await findMailProblem(smtpAt(mailbox.url.replace("//", "//user:secret@")));
  expect(problem).toMatch(/^SMTP_URL does not work(?!.*secret).*ECONNREFUSED/);
});

test("with no mail server, the code is printed on one line with its address", async () => {
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  await createMailer(readSettings({})).sendCode("ayse@example.org", "048213");
  expect(log.mock.calls).toEqual([["Sign-in code for ayse@example.org: 048213"]]);
});
