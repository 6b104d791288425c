import { SECOND } from "@gunbegun/domain/days";
import { createTransport } from "nodemailer";

import type { Settings } from "./settings";
import { signInMail } from "./sign-in-mail";

export type Mail = { subject: string; text: string; html?: string };

/** Each resolves once the mail server has the mail, and rejects when it has not. */
export interface Mailer {
  send(address: string, mail: Mail): Promise<void>;
  sendCode(address: string, code: string): Promise<void>;
}

/** A student is waiting for the reply, so a silent mail server must fail soon. */
const PATIENCE = 5 * SECOND;

type Smtp = NonNullable<Settings["smtp"]>;

const transportTo = ({ url }: Smtp, patience = PATIENCE) =>
  createTransport({
    url,
    dnsTimeout: patience,
    connectionTimeout: patience,
    greetingTimeout: patience,
    socketTimeout: 2 * patience,
  });

const isRefusal = (error: unknown) => error instanceof Error && "responseCode" in error;

export function smtpMailer(smtp: Smtp, patience?: number): Mailer {
  async function send(address: string, mail: Mail) {
    const transport = transportTo(smtp, patience);
    let isHandedOver = false;
    transport.use("stream", ({ message }, done) => {
      message.processFunc((body) => body.once("end", () => (isHandedOver = true)));
      done();
    });
    try {
      await transport.sendMail({
        from: smtp.from,
        // As an object, the address is never parsed as a list of recipients.
        to: { name: "", address },
        headers: { "Auto-Submitted": "auto-generated" },
        ...mail,
      });
    } catch (error) {
      // A slow server delivers what it was handed, though its word of that comes too late. So a
      // code must work and count towards its limit, and no other mail may be sent again.
      if (!isHandedOver || isRefusal(error)) throw error;
    }
  }
  return { send, sendCode: (address, code) => send(address, signInMail(code)) };
}

/** Connects and signs in, and sends nothing. Gives what to tell the operator if that fails. */
export async function findMailProblem(smtp: Smtp): Promise<string | undefined> {
  try {
    await transportTo(smtp).verify();
    return undefined;
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    return `SMTP_URL does not work, so nobody can get a sign-in code: ${reason}`;
  }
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
