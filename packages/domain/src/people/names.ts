import { APP_NAME } from "../brand";
import { fold } from "../text";

/** Stands in for a name that a moderator has removed, until its owner picks another. */
export const REMOVED_NAME = "Adsız kullanıcı";

/** Digits, signs and the Cyrillic and Greek letters that pass for Latin ones. */
const LOOK_ALIKES = { from: "01345@$аеорсмтіԁοαιμτ", to: "oieasasaeopcmtidoaimt" };

const STAFF_WORDS = ["moderat", "modaret", "yonetici", "yonetim", "yetkili", "destekekib"];
const STAFF_ONLY_AS_A_WORD = /(^| )(mod|admin(istrator)?|sistem)( |$)/;

const plainWords = (name: string) =>
  fold(name)
    .replace(/./gu, (sign) => LOOK_ALIKES.to[LOOK_ALIKES.from.indexOf(sign)] ?? sign)
    .replace(/[^a-z]+/g, " ");

/** What is left of a name without its capitals, spaces, signs and doubled letters. */
const skeletonOf = (name: string) =>
  plainWords(name)
    .replaceAll(" ", "")
    .replace(/(.)\1+/g, "$1");

export const isSameName = (one: string, other: string): boolean =>
  one === other || (skeletonOf(one) !== "" && skeletonOf(one) === skeletonOf(other));

/** A name that a child could take for the app's own or its staff's. */
export function passesForStaff(name: string): boolean {
  const skeleton = skeletonOf(name);
  return (
    [APP_NAME, ...STAFF_WORDS].some((word) => skeleton.includes(skeletonOf(word))) ||
    STAFF_ONLY_AS_A_WORD.test(plainWords(name.replace(/\d+$/, "")))
  );
}
