import { SECOND } from "@gunbegun/domain/days";
import { createTransport } from "nodemailer";

import type { Settings } from "./settings";
import { signInMail } from "./sign-in-mail";

export type Mail = { subject: string; text: string; html?: string };

/** Each resolves once the mail server has taken the mail, and rejects when it has not. */
export interface Mailer {
  send(address: string, mail: Mail): Promise<void>;
  sendCode(address: string, code: string): Promise<void>;
}

/** A student is waiting for the reply, so a silent mail server must fail soon. */
const PATIENCE = 5 * SECOND;

function smtpMailer({ url, from }: NonNullable<Settings["smtp"]>): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: PATIENCE,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: 2 * PATIENCE,
  });
  async function send(address: string, mail: Mail) {
    await transport.sendMail({
      from,
      // As an object, the address is never parsed as a list of recipients.
      to: { name: "", address },
      headers: { "Auto-Submitted": "auto-generated" },
      ...mail,
    });
  }
  return { send, sendCode: (address, code) => send(address, signInMail(code)) };
}

const terminalMailer: Mailer = {
  async send(address, { subject }) {
    console.log(`Mail for ${address}: ${subject}`);
  },
  async sendCode(address, code) {
    console.log(`Sign-in code for ${address}: ${code}`);
  },
};

export const createMailer = ({ smtp }: Settings): Mailer =>
  smtp ? smtpMailer(smtp) : terminalMailer;
