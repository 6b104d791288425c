import { fold } from "../text";

import { hasMobileNumber } from "./mobile-numbers";

// The patterns read folded text: lower case, without diacritics or apostrophes.
const anyOf = (...patterns: string[]): RegExp => new RegExp(patterns.join("|"));

const MAIL_HOST = "(?:g ?mail|hotmail|outlook|icloud|yahoo|yandex|protonmail)";
const AT = "(?:@|[([](?:at|et)[)\\]])";
const DOT = "(?:\\.|[([]?(?:nokta|dot)[)\\]]?)";

const EMAIL = anyOf(
  "\\w@[a-z][a-z0-9-]{1,62}\\.[a-z]{2}",
  `\\w ?${AT} ?[a-z][a-z0-9-]{1,62} ?${DOT} ?(?:com|net|org|edu|k12)\\b`,
  `\\w ?(?:${AT}| at | et ) ?${MAIL_HOST}\\b`,
  `\\w ?${MAIL_HOST} ?${DOT}? ?com\\b`,
);

const APP =
  "(?<![=|/+])\\b(?:wh?at?s ?app?|wh?ats ?up|[vw]at?sap|wp|wpp|telegram|discord|dc|instagram|insta|ig|snap(?:chat)?|tik ?tok|twitter|facebook|messenger|signal|skype|zoom)";
// "DC" is also a line segment and a kind of current, so on its own it needs a clearer cue.
const NAMED_APP = `(?!dc)${APP}`;
// Up to three words, but none that turns the sentence into advice to stay away from the app.
const WORDS =
  "(?: (?!uzak|birak|cik|kapat|sil|degil|yerine|saat|vakit|zaman|ders[ei]\\b)[a-z0-9_.@]{1,20}){0,3} ";
const HANDLE =
  "(?!yks|lgs|tyt|ayt)(?:@[a-z_]|[a-z][a-z0-9]{1,20}(?:[_#][a-z0-9_]|\\.[a-z0-9]{2,20}(?:$|\\n)|\\d\\d))";
const PLEASE =
  "(?:s[ae]n[ae]|s[iu]n(?:l[ae]r)?|y?[iu]n(?:[iu]z)?|y?[ae]lim|y?[ae]bilir(?:s[iu]n(?:iz)?|iz|l[ae]r| ?mi[a-z]{0,6})?|[aeiu]?r ?m[iu]s[iu]n(?:[iu]z)?|s[ae]k|y?[ae]k|y?[ae]yim)?\\b";
const REACH = `(?:yaz(?! (?:boyu|tatil))|ekle|ekles|gel|ulas|konus|gorus|bulus|yazis|katil|gec|bekl(?:erim|iyorum)|takip e[td]|takiples|(?:mesaj|dm|istek) at|devam ed)${PLEASE}`;
const MEET =
  "(?:calisalim|calisak|calismak isteyen|(?:at|gonder|anlat)(?:[ae]yim|[ae]bilirim|[aei]rim))";

const INVITATION = anyOf(
  "\\b(?:wa\\.me|t\\.me|ig\\.me|m\\.me|telegram\\.me|discord ?\\. ?gg|signal\\.(?:me|group)) ?/",
  "(?:whatsapp|instagram|snapchat|tiktok|facebook|twitter|discord(?:app)?|meet\\.google)\\.com/\\S|zoom\\.us/",
  // wp'den yaz, discorda gelin
  `${NAMED_APP}(?:[dt][ae]n?|y?[ae]| uzerinden| [dt][ae]n?)${WORDS}(?:${REACH}|${MEET})`,
  `${APP}(?: ?[dt][ae]n?| ?y?[ae])?(?: bana| beni)? (?:gel|ekle|konus|ulas)${PLEASE}`,
  `\\bdc ?den(?: bana)? yaz${PLEASE}|${NAMED_APP} (?:yaz|dm)${PLEASE}(?! (?:boyu|tatil))`,
  // yazın bana instadan
  `\\b(?:yaz|ekle|gel|ulas|takip e[td])${PLEASE}(?: bana| beni)? ${NAMED_APP}(?:[dt][ae]n|y?[ae])(?: bana| beni)? ?(?:$|[.,!?\\n])`,
  // insta: ayse_06, snapim ayse06
  `${APP}(?:[iu]?m|[dt][ae]n?)?(?: (?:adres|hesab|ad|nick|kullanici ad|ism)im)?(?: bu)? ?[:=>-]{0,2} ?(?<![a-z])${HANDLE}`,
  `${NAMED_APP}(?:[iu]?m)? ?: ?[a-z]{3,30} ?(?:$|\\n)`,
  `${APP} (?:adresim|nickim|kullanici adim|numaram|linki)\\b`,
  // instan var mı, snapini ver
  `${NAMED_APP}(?:[iu]?n(?:[iu]z)?[iu]?|l[ae]rinizi| (?:adres|hesab|numara)i?n(?:iz)?i?) (?:ne\\b|nedir|var ?mi|(?:ver|at|yaz|birak|al|soyle)${PLEASE})`,
  `${NAMED_APP} (?:var ?mi|ver|versene)\\b`,
  // wp grubu kurdum, discord sunucumuza bekleriz
  `${APP} (?:calisma )?(?:grub|grup|sunucu|server|kanal)[a-z]{0,8},?${WORDS}(?:(?:kur|ac)(?:d[iu][mk]|t[iu][mk]|uyor|iyor|[ae]lim|[aiu]?ca|sa[mk])|(?:katil|gel|gir)(?:mek|mak|in\\b|\\b|[ae]n|[ae]bilir)|bekl|ekle(?:rim|yeyim|yebilir)|isteyen|link|davet)`,
  `\\b(?:telefon |tel |cep )?numara(?:ni|nizi|larinizi) (?:ver|at|yaz|birak|al|gonder)${PLEASE}(?<!(?:soru|sayfa|nun|nin) numara.{1,30})`,
  `@[a-z_][\\w.]{2,30}${WORDS}(?:takip e[td]|ekle)${PLEASE}`,
);

const plain = (text: string): string =>
  fold(text)
    .replace(/['’`\u00AD\u200B-\u200F\u2060\uFEFF]/g, "")
    .replace(/[‐-―]/g, "-")
    .replace(/([a-z])\1{2,}/g, "$1")
    .replace(/\s+/g, (gap) => (gap.includes("\n") ? "\n" : " "))
    .trim();

/**
 * Whether the text gives a mobile number or an e-mail address, or invites to another chat app.
 * A match refuses the text, so doubt leans to no match: naming an app is not an invitation.
 */
export function sharesContactDetails(text: string): boolean {
  const folded = plain(text);
  return hasMobileNumber(folded) || EMAIL.test(folded) || INVITATION.test(folded);
}
