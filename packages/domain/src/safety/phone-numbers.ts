const UNITS = ["sifir", "bir", "iki", "uc", "dort", "bes", "alti", "yedi", "sekiz", "dokuz"];
const TENS = ["on", "yirmi", "otuz", "kirk", "elli", "altmis", "yetmis", "seksen", "doksan"];

const UNIT = UNITS.slice(1).join("|");
const NUMBER_WORDS = new RegExp(`\\b(?:yuz|${[...UNITS, ...TENS].join("|")}){1,20}\\b`, "g");
const SPOKEN_GROUP = new RegExp(
  `sifir|(?=[a-z])(?:(?:(${UNIT}) ?)?(yuz) ?)?(?:(${TENS.join("|")}) ?)?(${UNIT})?`,
  "g",
);
const SPOKEN_RUN = new RegExp(`(?:${NUMBER_WORDS.source} ?)+`, "g");

const DATE_OR_TIME =
  /\b\d\d?[./-]\d\d?[./-]20\d\d\b|(?<![\d.])[0-2]?\d[.:][0-5]\d(?![.]?\d)|\b0[.,]\d+(?![.]?\d)/g;
// Anything but letters and the signs of arithmetic can stand between the groups, emoji too.
const DIGIT_RUN = /\d+(?:[^a-z\d;=+^<>÷×√]{1,4}\d+)*/g;
const SPOKEN_GAP = /(?<=\d),? (?:sonra(?:si)?|devami|gerisi|sonu|tire|bosluk|nokta) (?=\d)/g;
/** The ten digits of a Turkish mobile number, in the blocks that operators hold. */
const MOBILE = /^5(?:0[1-9]|[345]\d|61)\d{7}$/;
/** An area code and seven digits, in the groups in which a landline is written. */
const LANDLINE = /^(?:[2-4][1-9][2468]|850) ?[2-9]\d\d ?\d\d ?\d\d$/;
const TRUNK = /^(?:0090|90|0) ?/;
const USUAL_GROUPS = /^(?:\d{3} ?\d{3} ?\d\d ?\d\d|\d{3} \d\d \d\d \d{3}|\d(?: \d){9})$/;
const WITH_COUNTRY_CODE =
  /(?<!\d)\+90[ (-]{0,2}[2-5]\d\d[ ).-]{0,3}\d{3}(?:[ .-]{0,3}\d\d){2}(?!\d)/;
const INTERNATIONAL = /(?<![\w)] ?)\+[1-9](?:[ ()-]{0,2}\d){10,13}(?!\d)/;

// Only the words beside a number tell what it is: a student who gives theirs talks of lessons too.
const NEARBY = 40;
const CALLING =
  /\b(?:numara[mn]|nom\b|tel\b|telefon(?:u|um|umuz)?\b|cep\b|cebim|gsm|sabit hat|ara(?:yin|sin|sana|yabilir|r misin)|ulas(?:in|sin|abilir)|iletisim|irtibat|mesaj|sms|yaz(?:sin|in\b|abilir| bana)|wp|whats)/;
const NAMED_AS_NUMBERS = /^ ?(?:sayi(?:s[iy]|lar)|[=+^÷×]|kac eder)/;
const ARITHMETIC =
  /[=÷×√^<>]|\d ?[+x] ?\d|\b(?:sayi(?!sal)|basama[kg]|rakam|bolun|bolum(?:un|u ?\d)|kalani|toplam(?:i|lari)|carp|islem|ebob|ekok|ortalama|medyan|dizi|oruntu|kactir|kac eder|sirala(?!ma)|hangisi|(?:puan|net|sonuc)l[ae]r|metre|km\b)/;

function groupValue(spoken: string, hundreds?: string, yuz?: string, tens?: string, unit?: string) {
  if (spoken === "") return "";
  const hundredsValue = yuz ? UNITS.indexOf(hundreds ?? "bir") * 100 : 0;
  const tensValue = tens ? (TENS.indexOf(tens) + 1) * 10 : 0;
  return ` ${hundredsValue + tensValue + UNITS.indexOf(unit ?? "sifir")} `;
}

/** "beş yüz otuz iki" and "O532" as digits, without the dates, times and decimals. */
const asDigits = (text: string): string =>
  text
    .replace(SPOKEN_RUN, (run) => run.replace(SPOKEN_GROUP, groupValue))
    .replace(/(?<![a-z])o(?= ?5)|(?<=\d)o(?![a-z])/g, "0")
    .replace(DATE_OR_TIME, ";")
    .replace(/ +/g, " ")
    .replace(SPOKEN_GAP, " ");

/** Every stretch of neighbouring groups that is short enough to be one number. */
const stretches = (groups: string[]): string[] =>
  groups.flatMap((_, start) =>
    groups
      .slice(start, start + 5)
      .map((_group, extra) => groups.slice(start, start + extra + 1).join(" ")),
  );

const isMobile = (groups: string): boolean => MOBILE.test(groups.replaceAll(" ", ""));

/** No quantity begins with a zero, so such a number is one to call, whatever stands around it. */
function isDialled(groups: string): boolean {
  const national = groups.replace(TRUNK, "");
  return groups.startsWith("0") && (isMobile(national) || LANDLINE.test(national));
}

function looksDialled(groups: string): boolean {
  const national = groups.replace(TRUNK, "");
  return USUAL_GROUPS.test(national) && isMobile(national) && !national.endsWith("00000");
}

function isPhoneNumber(run: string, before: string, after: string): boolean {
  const groups = run.split(/\D+/);
  const whole = groups.join(" ");
  const parts = stretches(groups);
  if (isDialled(whole)) return true;
  if (parts.some((part) => /^0 ?\d{3}/.test(part) && isDialled(part))) return true;
  if (NAMED_AS_NUMBERS.test(after)) return false;

  const nearby = `${before}${run}${after}`;
  if (INTERNATIONAL.test(nearby) && !ARITHMETIC.test(`${before} ${after}`)) return true;
  if (CALLING.test(nearby))
    return isMobile(whole) || LANDLINE.test(whole) || parts.some(looksDialled);
  if (ARITHMETIC.test(nearby)) return false;
  return looksDialled(whole) || (/^\d{3}\)/.test(run) && LANDLINE.test(whole));
}

/** Whether folded text holds a telephone number, as opposed to the numbers of a maths question. */
export function hasPhoneNumber(folded: string): boolean {
  const text = asDigits(folded);
  if (WITH_COUNTRY_CODE.test(text)) return true;
  return [...text.matchAll(DIGIT_RUN)].some(({ 0: run, index }) => {
    const end = index + run.length;
    const before = text.slice(Math.max(0, index - NEARBY), index);
    return run.length >= 10 && isPhoneNumber(run, before, text.slice(end, end + NEARBY));
  });
}
