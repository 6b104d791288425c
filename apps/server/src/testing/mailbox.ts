import { once } from "node:events";
import { buffer } from "node:stream/consumers";

import PostalMime, { type Email } from "postal-mime";
import { SMTPServer } from "smtp-server";

import { portOf } from "./ports";

export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;

/**
 * A real SMTP server on loopback. By how a recipient's name begins, it refuses them (`unknown`),
 * falls silent before it has the mail (`stalled`), or keeps the mail and never says so (`slow`).
 */
export async function openMailbox(port = 0) {
  const mails: (Email & { recipients: string[] })[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      if (address.startsWith("stalled")) return;
      done(address.startsWith("unknown") ? new Error(`No such user: ${address}`) : undefined);
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((bytes) => PostalMime.parse(bytes))
        .then((mail) => mails.push({ ...mail, recipients }))
        .then(() => recipients[0]?.startsWith("slow") || done(), done);
    },
  });
  // A sender that is killed in mid-mail is no fault of the mailbox.
  smtp.on("error", () => {});
  await once(smtp.listen(port, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${portOf(smtp.server)}`,
    mails,
    codeFor(address: string): string {
      const mail = mails.findLast(
        ({ recipients, subject }) =>
          recipients.includes(address) && subject?.includes("giriş kodun"),
      );
      const [code] = mail?.text?.match(/\d{6}/) ?? [];
      if (!code) throw new Error(`No code has come for ${address}.`);
      return code;
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
