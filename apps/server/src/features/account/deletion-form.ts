import formBody from "@fastify/formbody";
import { confirmsDeletion, DELETION_PATH } from "@gunbegun/domain/account/deletion";
import { codeSchema, emailSchema } from "@gunbegun/domain/api/account/sign-in";
import type { ErrorCode } from "@gunbegun/domain/api/errors";
import type { FastifyPluginAsync, FastifyReply } from "fastify";
import * as z from "zod";

import { ApiError } from "../../http/api-error";

import { sendCode } from "./codes";
import { deleteByCode } from "./deletion-by-code";
import { addressPage, CODE_PATH, confirmPage, donePage, noAccountPage } from "./deletion-page";

const text = z.string().catch("");
const formSchema = z.object({ email: text, code: text, confirm: text });

const PROBLEMS: Partial<Record<ErrorCode, string>> = {
  invalid_email: "Bu bir e-posta adresine benzemiyor. Yazdığını kontrol eder misin?",
  code_wrong: "Kod doğru değil. E-postandaki altı haneli kodu kontrol et.",
  code_expired: "Bu kodun süresi dolmuş. Yeni bir kod iste.",
  mail_failed: "E-postayı şu an gönderemedik. Birkaç dakika sonra yeniden dene.",
};
const UNFINISHED = "Bir sorun çıktı ve işlem tamamlanamadı. Biraz sonra yeniden kod iste.";
const NOT_CONFIRMED = "Devam etmek için bu kutuya SİL yaz.";

function explain(reply: FastifyReply, error: unknown) {
  const { status, body } = error instanceof ApiError ? error : new ApiError("internal");
  if (status >= 500) reply.log.error({ err: error }, "The deletion page failed");
  const { code, retryAfter } = body;
  const wait =
    retryAfter && `Çok fazla deneme oldu. ${Math.ceil(retryAfter / 60)} dakika sonra yeniden dene.`;
  return { status, code, text: PROBLEMS[code] ?? (wait || UNFINISHED) };
}

function refuse(code: ErrorCode): never {
  throw new ApiError(code);
}

const addressIn = (typed: string) => emailSchema.safeParse(typed).data ?? refuse("invalid_email");
const codeIn = (typed: string) => codeSchema.safeParse(typed).data ?? refuse("code_wrong");

const show = (reply: FastifyReply, status: number, page: string) =>
  reply.code(status).type("text/html; charset=utf-8").send(page);

/** Deletes an account without the app, and without scripts. Every limit on codes holds here too. */
export const accountDeletion: FastifyPluginAsync = async (app) => {
  await app.register(formBody);

  app.get(DELETION_PATH, (_request, reply) => show(reply, 200, addressPage()));
  app.get(CODE_PATH, (_request, reply) => reply.redirect(DELETION_PATH));

  app.post(CODE_PATH, async ({ body, ip }, reply) => {
    const form = formSchema.parse({ ...Object(body) });
    try {
      const email = addressIn(form.email);
      await sendCode(app.scope(), email, ip);
      return show(reply, 200, confirmPage({ email }));
    } catch (error) {
      const { status, text } = explain(reply, error);
      return show(reply, status, addressPage({ ...form, problem: { field: "email", text } }));
    }
  });

  app.post(DELETION_PATH, async ({ body, ip }, reply) => {
    const form = formSchema.parse({ ...Object(body) });
    if (!confirmsDeletion(form.confirm)) {
      const problem = { field: "confirm", text: NOT_CONFIRMED } as const;
      return show(reply, 400, confirmPage({ ...form, problem }));
    }
    try {
      const proof = { email: addressIn(form.email), code: codeIn(form.code) };
      const { hadAccount } = await deleteByCode(app.scope(), proof, ip);
      return show(reply, 200, hadAccount ? donePage() : noAccountPage(proof.email));
    } catch (error) {
      // A mistyped code can be typed again. Anything else takes a new code.
      const { status, code, text } = explain(reply, error);
      const page =
        code === "code_wrong"
          ? confirmPage({ ...form, problem: { field: "code", text } })
          : addressPage({ ...form, problem: { field: "email", text } });
      return show(reply, status, page);
    }
  });
};
