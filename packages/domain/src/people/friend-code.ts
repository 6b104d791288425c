import { cleanFriendCode, FRIEND_CODE_LENGTH } from "../community";

const HALF = FRIEND_CODE_LENGTH / 2;
const SHOWN = new RegExp(`\\b[0-9A-Z]{${HALF}}-[0-9A-Z]{${HALF}}\\b`, "i");

/** In two halves, to be read aloud. */
export const showFriendCode = (code: string): string =>
  `${code.slice(0, HALF)}-${code.slice(HALF)}`;

/** The code as someone typed it, or out of the whole shared message that they pasted. */
export function findFriendCode(raw: string): string | null {
  const code = cleanFriendCode(SHOWN.exec(raw)?.[0] ?? raw);
  return code.length === FRIEND_CODE_LENGTH ? code : null;
}
