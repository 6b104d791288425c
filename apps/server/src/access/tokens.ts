import { randomBytes } from "node:crypto";

import { sha256 } from "../hash";
import type { Scope } from "../scope";

import { keyedHash } from "./keyed-hash";

type Kind = "access" | "refresh";

/** A token as the database knows it. */
export interface StoredToken {
  sessionId: string;
  hash: string;
}

const SHAPE =
  /^(access|refresh)\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.[\w-]{43}(?:\.[\w-]{43})?$/;

const seal = async (scope: Scope, text: string) => `${text}.${await keyedHash(scope, text)}`;

/**
 * A token names its session, so it can be answered rightly after its own row has gone. A refresh
 * token is sealed too, which tells one that was retired from one that was made up.
 */
export async function mintToken(scope: Scope, kind: Kind, sessionId: string) {
  const bare = `${kind}.${sessionId}.${randomBytes(32).toString("base64url")}`;
  const text = kind === "refresh" ? await seal(scope, bare) : bare;
  return { text, stored: { sessionId, hash: sha256(text) } };
}

/** Compared as hashes, so that the time taken tells nothing of the seal. */
export const isSealed = async (scope: Scope, text: string): Promise<boolean> =>
  sha256(text) === sha256(await seal(scope, text.slice(0, text.lastIndexOf("."))));

export function readToken(kind: Kind, text: string): StoredToken | undefined {
  const [, actualKind, sessionId] = SHAPE.exec(text) ?? [];
  return actualKind === kind && sessionId ? { sessionId, hash: sha256(text) } : undefined;
}
