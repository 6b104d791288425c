import { SUBJECTS, STUDY_KINDS, type Track } from "../tracks";

// Words are folded. A subject is told by its name or abbreviation, or else by a topic.
const NAMES: Record<string, RegExp> = {
  Türkçe: /^(turkce.*|trk|trkc|trkce)$/,
  Edebiyat: /^(edebiyat.*|edb|edeb)$/,
  Matematik: /^(matemati[kg].*|mat|matt?[ae]n)$/,
  Geometri: /^(geometri(?!k).*|geo|geodan)$/,
  Fizik: /^(fizi[kg](?!sel).*|fiz|fzk)$/,
  Kimya: /^(kimya(?!sal).*|kim|kmy)$/,
  Biyoloji: /^(biyoloji.*|biy?o|biy|biyodan)$/,
  Tarih: /^(tarih(ten|te|e)?|tar|trh|inkila[pb].*|ink)$/,
  Coğrafya: /^(cografya.*|cog|cogr)$/,
  Felsefe: /^(felsefe.*|fel|fels)$/,
  "Din Kültürü": /^(din|dinden|dkab)$/,
  İngilizce: /^(ingilizce.*|ing|english|ydt)$/,
  "Fen Bilimleri": /^(fen|fenden)$/,
};

const TOPICS: Record<string, RegExp> = {
  Türkçe: /^(paragraf|parag$|prg$|dilbilgisi|yazim|noktalama|sozcukte|cumlede|fiilimsi)/,
  Edebiyat: /^(divan|siir|servetifunun)/,
  Matematik:
    /^(problem|turev|integral|limit|logaritma|fonksiyon|polinom|parabol|trigo|olasilik|uslu$|koklu|karekok|carpan|denklem|esitsizlik|permutasyon|kombinasyon|ebob|cebir)/,
  Geometri: /^(ucgen|dortgen|cokgen|cember|analitik)/,
  Fizik: /^(optik|elektrik|manyetizma|kuvvet|basinc|vektor|dalgalar|momentum)/,
  Kimya: /^(mol$|organik|asit|periyodik|kimyasal|cozelti)/,
  Biyoloji: /^(hucre|kalitim|dna$|fotosentez|mitoz|mayoz|ekoloji)/,
  Tarih: /^(osmanli|selcuklu|ataturk)/,
  Coğrafya: /^(iklim|nufus|harita$)/,
  İngilizce: /^(vocab|reading|grammar)/,
};

const KINDS: Record<(typeof STUDY_KINDS)[number], RegExp> = {
  Dershane: /^(dersh?ane|kurs(a|ta|u)?$)/,
  Etüt: /^etu[td]/,
  Deneme: /^deneme/,
};

/** In "kim yazdı", it is no chemistry. */
const WHO = /\bkim (?=ne\b|[a-z]+(d[iu]|m[iu]s|yor)\b)/;

/** Where the LGS keeps what the YKS has as a subject of its own. */
const IN_LGS: Record<string, string> = {
  Geometri: "Matematik",
  Fizik: "Fen Bilimleri",
  Kimya: "Fen Bilimleri",
  Biyoloji: "Fen Bilimleri",
  Tarih: "İnkılap Tarihi",
};

const matches = (table: Record<string, RegExp>, words: readonly string[]): string[] =>
  Object.entries(table)
    .filter(([, pattern]) => words.some((word) => pattern.test(word)))
    .map(([name]) => name);

export const namesSubject = (word: string): boolean => matches(NAMES, [word]).length > 0;

/** A title that names two subjects has none, since its work cannot be split between them. */
export function readSubject(words: readonly string[], track: Track): string | null {
  const joined = words.join(" ").replace("dil bilgisi", "dilbilgisi").replace(WHO, "");
  for (const table of [NAMES, TOPICS]) {
    const named = matches(table, joined.split(" "))
      .map((subject) => (track === "LGS" ? (IN_LGS[subject] ?? subject) : subject))
      .filter((subject) => SUBJECTS[track].includes(subject));
    if (named.length > 0) return new Set(named).size === 1 ? (named[0] ?? null) : null;
  }
  return matches(KINDS, words)[0] ?? null;
}
