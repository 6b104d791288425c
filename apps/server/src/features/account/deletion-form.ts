import formBody from "@fastify/formbody";
import { confirmsDeletion, DELETION_PATH } from "@gunbegun/domain/account/deletion";
import { deleteMe } from "@gunbegun/domain/api/account/profile";
import {
  cleanEmail,
  requestCode,
  tokensSchema,
  verifyCode,
} from "@gunbegun/domain/api/account/sign-in";
import { type ErrorCode, errorBodySchema } from "@gunbegun/domain/api/errors";
import type {
  FastifyPluginAsync,
  FastifyReply,
  InjectOptions,
  LightMyRequestResponse,
} from "fastify";
import * as z from "zod";

import { addressPage, CODE_PATH, confirmPage, donePage } from "./deletion-page";

const text = z.string().catch("");
const formSchema = z.object({ email: text, code: text, confirm: text });

const PROBLEMS: Partial<Record<ErrorCode, string>> = {
  invalid_email: "Bu bir e-posta adresine benzemiyor. Yazdığını kontrol eder misin?",
  code_wrong: "Kod doğru değil. E-postandaki altı haneyi kontrol et.",
  code_expired: "Bu kodun süresi dolmuş. Yeni bir kod iste.",
  mail_failed: "E-postayı şu an gönderemedik. Birkaç dakika sonra yeniden dene.",
};
const UNFINISHED = "Bir sorun çıktı ve işlem tamamlanamadı. Biraz sonra yeniden kod iste.";
const NOT_CONFIRMED = "Devam etmek için bu kutuya SİL yaz.";

function explain(response: LightMyRequestResponse) {
  const { code, retryAfter } = errorBodySchema.parse(response.json());
  const wait =
    retryAfter && `Çok fazla deneme oldu. ${Math.ceil(retryAfter / 60)} dakika sonra yeniden dene.`;
  return { code, text: PROBLEMS[code] ?? (wait || UNFINISHED) };
}

const show = (reply: FastifyReply, status: number, page: string) =>
  reply.code(status).type("text/html; charset=utf-8").send(page);

const failed = (response: LightMyRequestResponse) => response.statusCode >= 400;

/**
 * Deletes an account without the app, and without scripts. It makes the same three calls as the
 * app, as the visitor, so every limit on codes holds here too.
 */
export const accountDeletion: FastifyPluginAsync = async (app) => {
  await app.register(formBody);

  const call = (ip: string, to: Pick<InjectOptions, "method" | "path">, options: InjectOptions) =>
    app.inject({ method: to.method, url: to.path, remoteAddress: ip, ...options });

  app.get(DELETION_PATH, (_request, reply) => show(reply, 200, addressPage()));
  app.get(CODE_PATH, (_request, reply) => reply.redirect(DELETION_PATH));

  app.post(CODE_PATH, async ({ body, ip }, reply) => {
    const { email } = formSchema.parse({ ...Object(body) });
    const sent = await call(ip, requestCode, { body: { email } });
    if (!failed(sent)) return show(reply, 200, confirmPage({ email: cleanEmail(email) }));
    const problem = { field: "email", text: explain(sent).text } as const;
    return show(reply, sent.statusCode, addressPage({ email, problem }));
  });

  app.post(DELETION_PATH, async ({ body, ip }, reply) => {
    const form = formSchema.parse({ ...Object(body) });
    if (!confirmsDeletion(form.confirm)) {
      const problem = { field: "confirm", text: NOT_CONFIRMED } as const;
      return show(reply, 400, confirmPage({ ...form, problem }));
    }

    let outcome = await call(ip, verifyCode, { body: { email: form.email, code: form.code } });
    if (!failed(outcome)) {
      const authorization = `Bearer ${tokensSchema.parse(outcome.json()).accessToken}`;
      outcome = await call(ip, deleteMe, { headers: { authorization } });
    }
    if (!failed(outcome)) return show(reply, 200, donePage());

    // A mistyped code can be typed again. Anything else takes a new code.
    const { code, text } = explain(outcome);
    const page =
      code === "code_wrong"
        ? confirmPage({ ...form, problem: { field: "code", text } })
        : addressPage({ email: form.email, problem: { field: "email", text } });
    return show(reply, outcome.statusCode, page);
  });
};
