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
const DIGIT_RUN = /\d+(?:[\s.,()/_*-]{1,3}\d+)*/g;
/** The ten digits of a Turkish mobile number, in the blocks that operators hold. */
const NATIONAL = /^5(?:0[1-9]|[345]\d|61)\d{7}$/;
const TRUNK = /^(?:0090|90|0)(?=5)/;
const USUAL_GROUPS = /^(?:\d{3} ?\d{3} ?\d\d ?\d\d|\d{3} \d\d \d\d \d{3}|\d(?: \d){9})$/;
const WITH_COUNTRY_CODE = /(?<!\d)\+90[ (-]{0,2}5\d\d[ ).-]{0,3}\d{3}(?:[ .-]{0,3}\d\d){2}(?!\d)/;
const INTERNATIONAL = /(?<![\w)] ?)\+[1-9](?:[ ()-]{0,2}\d){10,13}(?!\d)/;

const CALLING =
  /\b(?:numara[mn]|nom\b|tel\b|telefon|cep\b|cebim|gsm|ara(?:yin|sin|yabilir|r misin)?\b|ulas|mesaj|wp\b|whats)/;
const ARITHMETIC =
  /[=÷×√^<>]|\d ?[+x] ?\d|\b(?:sayi|basama[kg]|rakam|bol(?:u|en|er|me)|kalan|topla|carp|islem|sonuc|cevap|cevab|ebob|ekok|ortalama|medyan|dizi|oruntu|kac|puan|net|soru|sirala|hangi|buyuk|kucuk|esit|metre|km\b|lira|tl\b)/;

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
    .replace(/ +/g, " ");

/** Every stretch of neighbouring groups that is short enough to be one number. */
const stretches = (groups: string[]): string[] =>
  groups.flatMap((_, start) =>
    groups
      .slice(start, start + 5)
      .map((_group, extra) => groups.slice(start, start + extra + 1).join(" ")),
  );

const isNational = (groups: string): boolean => NATIONAL.test(groups.replaceAll(" ", ""));

/** No quantity begins with a zero, so "05…" is a number to call however it is grouped. */
function isDialled(groups: string): boolean {
  const digits = groups.replaceAll(" ", "");
  return digits.startsWith("0") && isNational(digits.replace(TRUNK, ""));
}

function looksDialled(groups: string): boolean {
  const national = groups.replace(/^90 ?/, "");
  return USUAL_GROUPS.test(national) && isNational(national) && !national.endsWith("00000");
}

/** Whether folded text holds a mobile number, as opposed to the numbers of a maths question. */
export function hasMobileNumber(folded: string): boolean {
  const text = asDigits(folded);
  const runs = (text.match(DIGIT_RUN) ?? []).map((run) => run.split(/\D+/));
  const whole = runs.map((groups) => groups.join(" "));
  const parts = runs.flatMap(stretches);

  if (whole.some(isDialled)) return true;
  if (parts.some((part) => /^0 ?5\d\d/.test(part) && isDialled(part))) return true;
  if (WITH_COUNTRY_CODE.test(text)) return true;
  if (CALLING.test(text)) {
    return whole.some(isNational) || parts.some(looksDialled) || INTERNATIONAL.test(text);
  }
  return !ARITHMETIC.test(text) && (whole.some(looksDialled) || INTERNATIONAL.test(text));
}
