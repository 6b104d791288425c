import { SECOND } from "@gunbegun/domain/days";
import { createTransport } from "nodemailer";

import type { Settings } from "./settings";
import { signInMail } from "./sign-in-mail";

export interface Mailer {
  /** Resolves once the mail server has taken the mail, and rejects when it has not. */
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
  return {
    async sendCode(address, code) {
      await transport.sendMail({
        from,
        // As an object, the address is never parsed as a list of recipients.
        to: { name: "", address },
        headers: { "Auto-Submitted": "auto-generated" },
        ...signInMail(code),
      });
    },
  };
}

const terminalMailer: Mailer = {
  async sendCode(address, code) {
    console.log(`Sign-in code for ${address}: ${code}`);
  },
};

export const createMailer = ({ smtp }: Settings): Mailer =>
  smtp ? smtpMailer(smtp) : terminalMailer;
