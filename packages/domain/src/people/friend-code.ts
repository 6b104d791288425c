/** Without the look-alikes 0, O, 1, I and L, since a code is read aloud and copied by hand. */
export const FRIEND_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const FRIEND_CODE_LENGTH = 8;

/** A friend code as it is stored, from one typed with spaces, a dash or in lower case. */
export const cleanFriendCode = (raw: string): string =>
  raw
    .normalize("NFKD")
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "");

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
