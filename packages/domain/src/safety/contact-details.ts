import { fold } from "../text";

import { hasHomeAddress } from "./home-addresses";
import { hasPhoneNumber } from "./phone-numbers";

// The patterns read folded text: lower case, without diacritics or apostrophes.
// Each is compiled apart, on first use: as one expression they take a second to compile.
function anyOf(...patterns: string[]): (text: string) => boolean {
  const compiled: RegExp[] = [];
  return (text) =>
    patterns.some((pattern, index) => (compiled[index] ??= new RegExp(pattern)).test(text));
}

const MAIL_HOST = "(?:g ?mail|hotmail|outlook|icloud|yahoo|yandex|protonmail)";
const AT = "(?:@|[([](?:at|et)[)\\]])";
const DOT = "(?:\\.|[([]?(?:nokta|dot)[)\\]]?)";

const hasEmailAddress = anyOf(
  "\\w@[a-z][a-z0-9-]{1,62}\\.[a-z]{2}",
  `\\w ?${AT} ?[a-z][a-z0-9-]{1,62} ?${DOT} ?(?:com|net|org|edu|k12)\\b`,
  `\\w ?(?:${AT}| at | et ) ?${MAIL_HOST}\\b`,
  `\\w ?${MAIL_HOST} ?${DOT}? ?com\\b`,
  "\\w (?:at|et) [a-z][a-z0-9-]{1,62} (?:nokta|dot) (?:com|org|edu|k12)\\b",
  `\\b(?:e-?)?(?:g?mail|posta)(?:im|m| adresim) ?:? ?[a-z]{2,20}(?:[._\\d]\\w| nokta )`,
  `[a-z](?:[._][a-z]{1,20}|\\d{2,4}) ${MAIL_HOST}\\b`,
);

const APP =
  "(?<![=|/+])\\b(?:wh?at?s ?app?|wh?ats ?up|[vw]h?at?t?sapp?|wp|wpp|telegram|tele|tg|tlg|discord|dc|[i1]nstagram|[i1]nsta|inst|ig|snap(?:chat)?|tik ?tok|twitter|facebook|face|fb|messenger|signal|skype|zoom|viber|bip|steam|sosyal medya|(?:yesil|sari|mavi|mor) uygulama)";
// "DC" is also a line segment and "tg" a tangent, so on their own they need a clearer cue.
const NAMED_APP = `(?!dc|tg)${APP}`;
const FROM = "(?: ?[dt][ae]n| uzerinden)";
const AT_OR_TO = "(?: ?[dt][ae]| ?y?[ae])";
const MY = "(?:[iu]?m| (?:adres|hesab|ad|nick|kullanici ad|ism|id|profil)i?m)";
// A name that no Turkish word looks like.
const HANDLE =
  "(?!yks|lgs|tyt|ayt)(?:@[a-z_]|_?[a-z][a-z0-9]{0,20}(?:_[a-z0-9_]{2}|#\\d)|[a-z]{2,20}(?:\\.[a-z0-9]{1,20}(?:$|\\n| takip| ekle| yaz|,)|\\.?\\d\\d))";
// What stands between an app and an invitation to it. Other words make it a story about the app.
const BETWEEN = `(?:,? (?:ban?a|beni|biz[ei]|s[ai]na|siz[ei]|seni|d[ae]|bir?|hemen|hadi|artik|lutfen|mutlaka|direkt?|ozel(?:den)?|birlikte|beraber|herkes|(?:iste|dile)yen(?:ler)?|isters(?:en|eniz)|olan(?:lar)?|varsa|goruntulu|sesli|canli|ders|soru(?:lari|yu|nu|larini(?:zi)?)?|cozum(?:u|leri)|not(?:lari|larimi)?|pdf(?:leri|i)?|linki?|bu|aksam|gece|yarin|sonra|grub[a-z]{1,6}|var|kanka|knk|hocam|[a-z.]{1,20}[_\\d]\\w{1,20})){0,4},? `;
const ASKING =
  "(?:s[ae]n[ae]|s[iu]n(?:l[ae]r)?|y?[iu]n(?:[iu]z)?|y?[ae]lim|y?[ae]bilir(?:s[iu]n(?:iz)?|iz|im|l[ae]r| ?mi[a-z]{0,6})?|[aeiu]?r ?m[iu](?:s[iu]n(?:[iu]z)?|y[iu]z)|s[ae]k|y?[ae]k|y?[ae]?y?im|[aeiu]?r[iu]z|m[ae]k isteyen(?:ler)?|[aeiu]?rs[ae]n(?:[iu]z)?)\\b";
const PLEASE = `(?:${ASKING}|\\b)`;
// "Yaz" is also the summer.
const WRITE = `yaz${PLEASE}(?! (?:boyu|tatil|kamp|okul|ay|donem|program|uzak|geri|icin))`;
const JOIN = `(?:(?:gel|katil|ekle)${PLEASE}|gec${ASKING}|bekl(?:erim|eriz|iyorum))`;
const TALK = `(?:(?:konus|gorus|bulus|yazis|ekles|takiples|haberles|devam ed|sohbet ed)${ASKING}|(?:ulas|takip e[td]|beni bul|(?:mesaj|dm|istek) (?:at|gonder|yolla)|iletisime gec)${PLEASE}|calis(?:alim|ak|mak isteyen))`;
const SEND = `(?:(?:at|gonder|yolla|anlat|ara)(?:y?[ae]yim|y?[ae]bilirim|[aei]?rim|s[ae]n[ae]|y?in)\\b|(?:at|ara|bul)(?: beni| bana|$)|bul(?:un|abilirsin))`;
// "Gelen var mı" invites, while "gelen deneme" and "link atmış" tell of the group.
const ANYONE = "(?: ?$| ?[^a-z ]| (?:var|olur|olacak|yazsin|yazabilir|bana|dm))";
const LINK =
  "link[a-z]{0,4}\\b(?: ?$| ?[^a-z ]| (?:bura?da|bende|bu\\b|su\\b|profil|bio|asagi|yorum|icin|iste|(?:at|ver|gonder|yolla|paylas)(?:[aei]?rim|y?[ae]yim|y?[ae]bilir|[iu]yorum|s[ae]n[ae]|[ae]?r mi)))";

const namesApp = anyOf(APP);

const invitesToApp = anyOf(
  // wp'den yaz, discorda gelin, telegramda konuşalım
  `${APP}${FROM}${BETWEEN}(?:${WRITE}|${JOIN}|${TALK}|${SEND})`,
  `${NAMED_APP}${MY}?${AT_OR_TO}${BETWEEN}(?:${JOIN}|${TALK}|yaz(?:${ASKING})?(?: bana|$|[.,!]))`,
  `${APP}${AT_OR_TO}?(?: bana| beni)? (?:gel|ekle|ekles|konus|ulas|takiples)${PLEASE}(?! ve )`,
  `${NAMED_APP} (?:${WRITE}|dm\\b)|${APP}${MY}[iu] (?:takip e[td]|ekle)${PLEASE}`,
  `${NAMED_APP} actim,? (?:gel|katil)${PLEASE}|\\btg ?ye gec${ASKING}`,
  // yazın bana instadan
  `\\b(?:yaz|ekle|gel|ulas|bul|konus|takip e[td]|mesaj at)${PLEASE}(?: bana| beni)? ${APP}(?:${FROM}|y?[ae])(?: bana| beni)? ?(?:$|[^a-z ])`,
  // insta: ayse_06, snapim ayse06, ayse_06 instam
  `${APP}(?:${MY}|[dt][ae]n?(?:ki)?${MY}?)?(?: bu| su| da| de)? ?[^a-z\\d@_]{0,4}(?<![a-z])${HANDLE}`,
  `\\b${HANDLE}[\\w.]{0,20}(?: bu| benim| diye){0,2} ${NAMED_APP}(?:${MY}|${FROM}|[dt][ae])?\\b`,
  `${NAMED_APP}[a-z]{0,5}(?: [a-z]{1,12}){1,2},? ${HANDLE}`,
  `${NAMED_APP}[dt][ae]n? [a-z][\\w.]{2,30} (?:diye|olarak|adiyla|ismiyle|yazip) (?:ara|bul|var|ekle|geci)`,
  `${NAMED_APP}${MY}? ?: ?[a-z]{3,30}(?: ?$| ?\\n|,? (?:takip|ekle|yaz|bekle))`,
  `${APP}${MY} [a-z.]{3,30},? (?:takip e[td]|ekle|yaz|ulas)${PLEASE}`,
  `${APP}(?:[dt][ae](?:ki)?)? (?:adresim|nickim|kullanici adim|numaram|idm)\\b(?! (?:yok|degis))`,
  `${NAMED_APP}${MY}?(?: var| kullaniyor?s[ae]n(?:iz)?)?,? ora?da(?:n)?(?: bana)? (?:${WRITE}|${TALK}|${SEND})`,
  `${NAMED_APP} (?:hesabim|profilim|sayfam|kanalim)[ai] (?:bak|goz at|bekl|ugra|abone ol|takip e[td])(?:${ASKING}|erim)`,
  // instan var mı, snapini ver
  `${APP}(?:[iu]?n(?:[iu]z)?[iu]?|l[ae]rinizi| (?:adres|hesab|numara|kullanici ad|ad)i?n(?:iz)?i?) (?:ne\\b|neydi|nedir|var ?mi|varsa|(?:ver|at|yaz|birak|al|soyle)${PLEASE})(?<!(?:dc|tg)n?in .{2,12})`,
  `${NAMED_APP} (?:var ?mi|ver|versene|atsana|atar misin)\\b`,
  // wp grubu kurdum, discord sunucumuza bekleriz
  `${APP}(?:[dt][ae]n?)?(?: bir?)? (?:(?:calisma|ders|soru|cozum|yks|lgs) ){0,2}(?:grub|grup|sunucu|server|kanal|oda)[a-z]{0,8}${BETWEEN}(?:(?:kur|ac)(?:(?:[dt][iu][mk]|[iu]yor[iu][mz])(?! ama)\\b|[ae]lim|[aiu]?ca|sa[mk])|(?:katil|gel|gir)(?:m[ae]k iste(?:yen|r)|in\\b|\\b|[ae]n${ANYONE}|[ae]bilir)|bekl|ekle(?:rim|yeyim|yebilir)|isteyen|${LINK}|davet)`,
);

const leadsElsewhere = anyOf(
  "\\b(?:wa\\.me|t\\.me|ig\\.me|m\\.me|telegram\\.me|discord ?\\. ?gg|signal\\.(?:me|group)) ?/",
  "(?:whatsapp|instagram|snapchat|tiktok|facebook|twitter|discord(?:app)?|meet\\.google)\\.com/\\S|zoom\\.us/",
  // numaranı ver, ev adresini at
  `\\b(?:numara|(?:ev |mail |posta )adresi|konumu)(?:n[iu]|n[iu]z[iu]|larinizi) (?:bana )?(?:ver|at|yaz|birak|al|gonder|soyle|paylas)${PLEASE}(?<!(?:soru|sayfa|atom|nun|nin|min) (?:numara|konum).{1,30})`,
  "\\b(?:telefon|tel|cep) (?:numaran|non) (?:ne|kac|var mi)",
  // @ayse_06, ayse_06 takip edin, kullanıcı adım ayse.06
  `(?<![\\w)] ?)@[a-z]{2,20}[_.\\d]\\w|@[a-z_][\\w.]{2,30}${BETWEEN}(?:takip e[td]|ekle)${PLEASE}`,
  `\\b(?!yks|lgs|tyt|ayt)[a-z]{2,20}_\\w{2,20}(?: hesabi[a-z]{1,5})?${BETWEEN}(?:takip e[td]|ekle|ulas)${PLEASE}|\\b(?:kullanici adim|nickim|hesabim) ?:? ?${HANDLE}`,
);

const plain = (text: string): string =>
  fold(text)
    .replace(/['’`\u00AD\u200B-\u200F\u2060\uFEFF]/g, "")
    .replace(/[‐-―]/g, "-")
    .replace(/([a-z])\1{2,}/g, "$1")
    .replace(/\s+/g, (gap) => (gap.includes("\n") ? "\n" : " "))
    .trim();

/**
 * Whether the text gives a telephone number, an e-mail or a home address, or invites to another app.
 * A match refuses the text, so doubt leans to no match: naming an app is not an invitation.
 */
export function sharesContactDetails(text: string): boolean {
  const folded = plain(text);
  return (
    hasPhoneNumber(folded) ||
    hasHomeAddress(folded) ||
    hasEmailAddress(folded) ||
    leadsElsewhere(folded) ||
    (namesApp(folded) && invitesToApp(folded))
  );
}
