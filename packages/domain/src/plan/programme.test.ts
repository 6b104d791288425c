import fc from "fast-check";
import { expect, test } from "vitest";

import { daysFrom } from "../days";

import { revertChange, tasksOn, type Plan } from "./plan";
import { addProgramme, isPlanned, isProgramme, readProgramme } from "./programme";

const TODAY = "2027-01-06";
const EMPTY: Plan = { tasks: [], routines: [] };
const PLACING = { day: TODAY, today: TODAY, examDay: "2027-06-19", isWeekly: true };

const read = (text: string) => readProgramme(text, "YKS", TODAY)!;
/** Each entry as "days|title", with its doubt if it has one. */
const brief = (text: string) =>
  read(text).map(({ weekdays, date, fields, doubt }) =>
    [date ?? weekdays.join(""), fields.title, ...(doubt ? [doubt] : [])].join("|"),
  );
let ids = 0;
const stamp = () => ({ id: `${999 - ids++}`, now: 0 });

test.for([
  ["Pzt Çar Cum: 40 paragraf sorusu", "135|40 paragraf sorusu"],
  ["PZT, CAR, CUM - 40 paragraf", "135|40 paragraf"],
  ["Pzt-Çrş-Cuma türev", "135|türev"],
  ["Salı-Perşembe: Fizik", "24|Fizik"],
  ["SALI ve PERŞEMBE günleri kimya", "24|kimya"],
  ["Pzt-Cum: kelime", "12345|kelime"],
  ["Salı - Cuma arası: kelime", "2345|kelime"],
  ["Cumartesi/Pazar → deneme", "67|deneme"],
  ["C.tesi: Dershane 09:00-13:00", "6|Dershane 09:00-13:00"],
  ["Her pazartesi tekrar", "1|tekrar"],
  ["Hafta içi her gün 20 problem", "12345|20 problem"],
  ["Pazartesiden cumaya 20 paragraf", "12345|20 paragraf"],
  ["Cuma akşamı: tekrar", "5|tekrar"],
  ["haftasonu: deneme", "67|deneme"],
  ["Hergün 20 paragraf", "1234567|20 paragraf"],
  ["Paragraf her gün 20 soru", "1234567|Paragraf 20 soru"],
  ["Pazar hariç her gün 30 problem", "123456|30 problem"],
  ["Her gün (pazar hariç) 30 problem", "123456|30 problem"],
  ["Geometri test 3 (Sal, Per)", "24|Geometri test 3"],
  ["📚 *Çarşamba:* 🧪 Kimya 20 soru", "3|Kimya 20 soru"],
  ["1) Cuma: Tarih", "5|Tarih"],
  ["2. Hafta içi: 30 problem", "12345|30 problem"],
  ["1. gün: türev", "|1. gün: türev"],
  ["10. Optik", "|Optik"],
  ["3- 40 soru", "|40 soru"],
  ["2️⃣ Optik", "|Optik"],
  ["- [ ] Optik", "|Optik"],
  ["•\tOptik", "|Optik"],
  ["12. sınıf fizik", "|12. sınıf fizik"],
  ["2-3 test çöz", "|2-3 test çöz"],
  ["09.00 Matematik", "|09.00 Matematik"],
  ["[6.01.2027 10:15] Örnek Hoca: Salı: limit", "2|limit"],
  ["Cuma günkü sınava çalış", "|Cuma günkü sınava çalış"],
  ["Salı'ya kadar ödev", "|Salı'ya kadar ödev"],
  ["Periyodik tablo, cümlede anlam, çarpanlar", "|Periyodik tablo, cümlede anlam, çarpanlar"],
  ["Yarın: limit", "2027-01-07|limit"],
  ["11 Ocak Pazartesi - limit", "2027-01-11|limit"],
  ["11.01.2027 limit", "2027-01-11|limit"],
  ["19 Mayıs 1919 ve kongreler", "|19 Mayıs 1919 ve kongreler"],
  ["31 Mart olayı tekrar", "|31 Mart olayı tekrar"],
  ["Salı 31 Mart Vakası", "2|31 Mart Vakası"],
  ["31 Mart tekrar", "2027-03-31|tekrar"],
  ["Her gün bugün işlenen konuların tekrarı", "1234567|bugün işlenen konuların tekrarı"],
  ["Her akşam yarın için çanta hazırla", "1234567|yarın için çanta hazırla"],
  ["Bugün öğrendiklerini her akşam yaz", "1234567|Bugün öğrendiklerini yaz"],
  ["Yarın matematiği bitir", "2027-01-07|matematiği bitir"],
  ["Perşembe yarın: limit", "2027-01-07|limit"],
  ["2. dereceden denklemler 30 soru", "|2. dereceden denklemler 30 soru"],
  ["1. Dünya Savaşı tekrar", "|1. Dünya Savaşı tekrar"],
  ["2. Mahmut dönemi", "|2. Mahmut dönemi"],
  ["3. test", "|3. test"],
  ["Her gün 20 paragraf (pazar hariç)", "123456|20 paragraf"],
  ["hafta içi mat, çarşamba hariç", "1245|mat"],
  ["11-17 Ocak haftası", "|11-17 Ocak haftası|heading"],
  ["11 - 17 Ocak", "|11 - 17 Ocak|heading"],
  ["28 Aralık - 3 Ocak", "|28 Aralık - 3 Ocak|heading"],
  ["Program (11-17 Ocak)", "|Program (11-17 Ocak)|heading"],
  ["Cumartesi denemesi analizi", "|Cumartesi denemesi analizi"],
  ["Salı: pazar denemesinin yanlışları", "2|pazar denemesinin yanlışları"],
  ["Cuma günü yapılan denemenin analizi", "|Cuma günü yapılan denemenin analizi"],
  ["29 Ekim cumhuriyetin ilanı", "|29 Ekim cumhuriyetin ilanı"],
  ["19 Mayıs konusu tekrar", "|19 Mayıs konusu tekrar"],
  ["Pazar: Dinlenme 😴", "7|Dinlenme 😴|rest"],
  ["HAFTALIK PROGRAM", "|HAFTALIK PROGRAM|heading"],
])("%j is read as %j", ([line, entry]) => {
  expect(brief(line!)).toEqual([entry]);
});

test("days head the lines under them, and the same task on several days is one routine", () => {
  const message = `Merhaba, bu haftaki programın:\r\n\r\n*PAZARTESİ*\r\n- 40 paragraf\r\n- Türev\r\n\r\nSalı:\r\n\r\n1. 40 paragraf\r\n2. Cuma: Optik\r\n3. Mol\r\n-----\r\nPazar`;
  expect(brief(message)).toEqual([
    "|Merhaba, bu haftaki programın:|heading",
    "12|40 paragraf",
    "1|Türev",
    "5|Optik",
    "2|Mol",
    "|Pazar|heading",
  ]);
});

test.for([
  [
    "Pazartesi: 40 paragraf\n- Türev\nSalı: optik\n- 20 problem",
    ["1|40 paragraf", "1|Türev", "2|optik", "2|20 problem"],
  ],
  ["*Pzt:* limit\n* Cuma: mol\n* Türev\nKitap", ["1|limit", "5|mol", "1|Türev", "|Kitap"]],
  ["1. Pzt: limit\n- Türev\n2. Kitap", ["1|limit", "1|Türev", "|Kitap"]],
  ["- Pzt: limit\n  - Türev\n- Kitap", ["1|limit", "1|Türev", "|Kitap"]],
  ["1-40 paragraf sorusu\n2-30 mat sorusu", ["|40 paragraf sorusu", "|30 mat sorusu"]],
  [
    "Salı\n1.40 paragraf\n2. Optik\nCuma\n1.Mol\n2.20 problem",
    ["2|40 paragraf", "2|Optik", "5|Mol", "5|20 problem"],
  ],
  ["1.5 saat mat\n2.30 Saat fizik", ["|1.5 saat mat", "|2.30 Saat fizik"]],
  ["1. Test çöz\n2. Deneme", ["|Test çöz", "|Deneme"]],
  ["1. Ders: Mat\n2. Ders: Fizik", ["|1. Ders: Mat", "|2. Ders: Fizik"]],
  [
    "Pzt: Mat\nFizik\nKimya\nSalı: Türkçe\nTarih",
    ["1|Mat", "1|Fizik", "1|Kimya", "2|Türkçe", "2|Tarih"],
  ],
  ["Pazartesi\nmat\nSalı: fizik\nkimya", ["1|mat", "2|fizik", "2|kimya"]],
  ["11-17 Ocak\n40 paragraf", ["|11-17 Ocak|heading", "|40 paragraf"]],
  ["1-2 test çöz\n2-3 sayfa oku", ["|1-2 test çöz", "|2-3 sayfa oku"]],
  ["1.10.2027 limit\n2.10.2027 mol", ["2027-10-01|limit", "2027-10-02|mol"]],
] as const)("the list %j is read as %j", ([text, entries]) => {
  expect(brief(text)).toEqual(entries);
});

test("a heading with a remark still heads, and its remark is shown", () => {
  expect(brief("SALI (dershane günü)\nMol\nÇarşamba 13.01\nLimit")).toEqual([
    "|SALI (dershane günü)|heading",
    "2|Mol",
    "|Çarşamba 13.01|heading",
    "3|Limit",
  ]);
});

test("a line may go on with another day", () => {
  for (const line of [
    "Pzt: türev, Salı: optik",
    "Pazartesi türev, Salı optik",
    "Pzt - türev / Salı - optik",
  ]) {
    expect(brief(line)).toEqual(["1|türev", "2|optik"]);
  }
  expect(brief("Hafta içi 20 paragraf, hafta sonu 40 paragraf")).toEqual([
    "12345|20 paragraf",
    "67|40 paragraf",
  ]);
});

test("a line that is too long is kept whole, and too many lines are refused whole", () => {
  expect(read("a".repeat(5000))).toMatchObject([{ doubt: "too_long" }]);
  expect(read("a\n".repeat(100))).toHaveLength(100);
  expect(read("a\n".repeat(101))).toBeNull();
  expect(read(`${"Pzt: a ".repeat(60)}\n`.repeat(2))).toBeNull();
});

test("whatever stands around a task's word, the word is in an entry", () => {
  const piece = fc.constantFrom(
    ..."Pzt|cuma|her gün|hariç|:|-|(|)|1.|•|*|40|11 Ocak|😀|\t".split("|"),
  );
  const around = fc.array(piece, { maxLength: 5 }).map((pieces) => pieces.join(" "));
  const run = fc.property(fc.array(fc.tuple(around, around), { maxLength: 8 }), (lines) => {
    const text = lines.map(([before, after], at) => `${before} konu${at} ${after}`).join("\n");
    const titles = brief(text).join();
    for (const at of lines.keys()) expect(titles).toContain(`konu${at}`);
  });
  fc.assert(run, { seed: 2027, numRuns: 200 });
});

test.for([
  ["40 paragraf", false],
  ["40 paragraf\n", false],
  ["Cuma sınavına çalış", false],
  ["Pzt Çar:", false],
  ["Pzt Çar: 40 paragraf", true],
  ["Türev\n\nOptik", true],
] as const)("%j is a programme: %s", ([text, expected]) => {
  expect(isProgramme(text, TODAY)).toBe(expected);
});

const ENTRIES = read("Çar Cum: 40 paragraf\nÇar: Optik\nKitap oku");
const titlesOn = (plan: Plan, day: string) => tasksOn(plan, day).map(({ title }) => title);

test("a programme keeps its order, repeats until the exam, and is known when pasted again", () => {
  const plan = addProgramme(EMPTY, ENTRIES, PLACING, stamp);
  expect(titlesOn(plan, TODAY)).toEqual(["40 paragraf", "Optik", "Kitap oku"]);
  expect(tasksOn(plan, "2027-06-18")).toMatchObject([{ subject: "Türkçe", questionTarget: 40 }]);
  expect(tasksOn(plan, "2027-06-23")).toEqual([]);
  expect(ENTRIES.filter((entry) => isPlanned(EMPTY, entry, PLACING))).toEqual([]);
  expect(ENTRIES.filter((entry) => isPlanned(plan, entry, PLACING))).toEqual(ENTRIES);
  expect(revertChange(EMPTY, plan, plan)).toEqual(EMPTY);
});

test("a programme for one week fills the next seven days and makes no routine", () => {
  const plan = addProgramme(EMPTY, ENTRIES, { ...PLACING, isWeekly: false }, stamp);
  const counts = daysFrom(TODAY, 10).map((day) => tasksOn(plan, day).length);
  expect(counts).toEqual([3, 0, 1, 0, 0, 0, 0, 0, 0, 0]);
  expect(plan.routines).toEqual([]);
});
