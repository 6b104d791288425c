import * as z from "zod/mini";

import { endpoint } from "../endpoint";
import { idSchema } from "../fields";

import { userSchema } from "./profile";

export const CODE_LENGTH = 6;

/** Lower case without Turkish rules. A Turkish keyboard's capital `İ` also means `i`. */
export const cleanEmail = (raw: string): string =>
  raw
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, "")
    .trim()
    .normalize("NFC")
    .replaceAll("İ", "i")
    .toLowerCase();

/** The digits of a code that was pasted with spaces or a dash. */
export const cleanCode = (raw: string): string => raw.replace(/\D/g, "");

export const emailSchema = z
  .string()
  .check(
    z.overwrite(cleanEmail),
    z.maxLength(254, { error: "invalid_email", abort: true }),
    z.regex(z.regexes.email, { error: "invalid_email" }),
  );

export const codeSchema = z
  .string()
  .check(z.overwrite(cleanCode), z.length(CODE_LENGTH, { error: "code_wrong" }));

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export const signInSchema = z.extend(tokensSchema, {
  /** `null` before onboarding. */
  user: z.nullable(userSchema),
  /** Those of `heldIds` that were deleted. An id that the server merely does not know is not. */
  deletedIds: z.optional(z.array(z.string())),
});

export const MAX_HELD_IDS = 10;

export type Tokens = z.infer<typeof tokensSchema>;
export type SignIn = z.infer<typeof signInSchema>;

const refreshBody = z.object({ refreshToken: z.string() });

export const requestCode = endpoint({
  method: "POST",
  path: "/auth/code",
  body: z.object({ email: emailSchema }),
  reply: z.object({ expiresInSec: z.int() }),
  open: true,
});

export const verifyCode = endpoint({
  method: "POST",
  path: "/auth/verify",
  body: z.object({
    email: emailSchema,
    code: codeSchema,
    /** The accounts that this address had on the phone, whose records are still there. */
    heldIds: z.optional(z.array(idSchema).check(z.maxLength(MAX_HELD_IDS))),
  }),
  reply: signInSchema,
  open: true,
});

export const refreshTokens = endpoint({
  method: "POST",
  path: "/auth/refresh",
  body: refreshBody,
  reply: tokensSchema,
  open: true,
});

export const logout = endpoint({
  method: "POST",
  path: "/auth/logout",
  body: refreshBody,
  open: true,
});
