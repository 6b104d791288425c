import { randomBytes } from "node:crypto";

import { sha256 } from "../hash";

type Kind = "access" | "refresh";

/** A token as the database knows it. */
export interface StoredToken {
  sessionId: string;
  hash: string;
}

const SHAPE = /^(access|refresh)\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.[\w-]{43}$/;

/** A token names its session, so it can be answered rightly after its own row has gone. */
export function mintToken(kind: Kind, sessionId: string): { text: string; stored: StoredToken } {
  const text = `${kind}.${sessionId}.${randomBytes(32).toString("base64url")}`;
  return { text, stored: { sessionId, hash: sha256(text) } };
}

export function readToken(kind: Kind, text: string): StoredToken | undefined {
  const [, actualKind, sessionId] = SHAPE.exec(text) ?? [];
  return actualKind === kind && sessionId ? { sessionId, hash: sha256(text) } : undefined;
}
