import { APP_NAME } from "@gunbegun/domain/brand";
import { NOTE_IDS, type Content, type NoteId } from "@gunbegun/domain/content";
import type { Quote, Step } from "@gunbegun/domain/quote/quote";
import { THEME_NAMES } from "@gunbegun/domain/quote/theme-names";
import { SELF_HARM_WORDING } from "@gunbegun/domain/safety/self-harm-wording";
import { GRAVE_SIGNS, WARNING_SIGNS } from "@gunbegun/domain/safety/warning-signs";
import { TRACKS, type Track } from "@gunbegun/domain/tracks";
import escape from "escape-html";

/** A table cell, as lines of plain text. */
type Cell = string | (string | undefined)[];

const NOTE_TIMES: Record<NoteId, string> = {
  "100-days": "100 gün kala",
  "50-days": "50 gün kala",
  "30-days": "30 gün kala",
  "7-days": "7 gün kala",
  "6-days": "6 gün kala",
  "5-days": "5 gün kala",
  "4-days": "4 gün kala",
  "3-days": "3 gün kala",
  "2-days": "2 gün kala",
  eve: "Sınavdan önceki gün",
  night: "Sınav gecesi, 00.00 ile 04.00 arası (bildirimsiz)",
  morning: "Sınav sabahı",
  between: "İlk günün sınavından sonra (bildirimsiz)",
  "second-morning": "İkinci sınav sabahı",
  afterwards: "Son gün, sınavdan sonra (bildirimsiz)",
  "day-after": "Sınavın ertesi günü",
  "week-after": "Bir hafta sonra",
  "typed-eve": "Öğrencinin kendi girdiği tarihten önceki gün",
  "typed-day": "Öğrencinin kendi girdiği tarihte",
  "typed-day-after": "Öğrencinin kendi girdiği tarihin ertesi günü",
  "estimated-day-after": "Tahmini tarihin ertesi günü",
};
const STEP_KINDS: Record<Step["kind"], string> = { study: "çalışma", care: "kendine bakım" };
const SCREENS = { breathing: "nefes ekranını açar", diary: "günlüğü açar" };

const STYLE = `
  @page { size: A4 landscape; margin: 12mm }
  body { font: 10pt/1.4 system-ui, sans-serif; max-width: 270mm; margin: auto; color: #000; background: #fff }
  h2 { break-after: avoid; margin-top: 2em }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { border: 1px solid #999; padding: 4px 6px; text-align: left; vertical-align: top; overflow-wrap: break-word }
  th:last-child { width: 18% }
  td p { margin: 0 0 3px }
  .notice { border: 2px solid #000; padding: 8px 12px }`;

const cell = (lines: Cell) =>
  `<td>${[lines]
    .flat()
    .map((line) => (line ? `<p>${escape(line)}</p>` : ""))
    .join("")}</td>`;

/** Each table ends in an empty column for the counsellor's pen. */
const section = (title: string, intro: string, heads: string[], rows: Cell[][]) => `
<h2>${title} (${rows.length})</h2>
<p>${intro}</p>
<table>
<thead><tr>${[...heads, "Notunuz"].map((head) => `<th>${head}</th>`).join("")}</tr></thead>
<tbody>${rows.map((row) => `\n<tr>${[...row, ""].map(cell).join("")}</tr>`).join("")}</tbody>
</table>`;

const stepDetails = ({ kind, minutes, opens }: Step) =>
  `(${[STEP_KINDS[kind], `${minutes} dk`, opens && SCREENS[opens]].filter(Boolean).join(", ")})`;

const quoteRow = ({ id, theme, text, author, from, until, step, question }: Quote): Cell[] => [
  String(id),
  [THEME_NAMES[theme], from && `İlk gün: ${from}`, until && `Son gün: ${until}`],
  [text, author && `— ${author}`],
  [step.text, stepDetails(step)],
  question,
];

const reviewState = ({ review }: Content) =>
  review
    ? escape(
        `Kayıtlı inceleme: ${review.name}, ${review.title}, ${review.date}. Bu tarihten sonraki değişiklikleri kapsamaz.`,
      )
    : "Bu metinleri henüz hiçbir psikolojik danışman ya da klinisyen incelemedi.";

function noteSection({ notes, guidance }: Content, track: Track): string {
  const { days, eveList } = notes[track];
  const rows = NOTE_IDS.flatMap((id): Cell[][] => {
    const note = days[id];
    if (!note) return [];
    const card = guidance.find((card) => card.id === note.opens);
    return [[NOTE_TIMES[id], [note.title, note.body, card && `(“${card.title}” açılır)`]]];
  });
  return section(
    `${track} için günün notları`,
    "Ana sayfanın en üstünde durur ve o sabahın bildirimi olur. Okuyan öğrenci korkuyor ya da sınavı kötü geçmiş olabilir.",
    ["Ne zaman", "Not"],
    [...rows, ["Sınavdan önceki günün listesi", eveList.map(({ text }) => text)]],
  );
}

const careSections = ({ guidance, supportContacts }: Content) => [
  section(
    "Destek kartları",
    "Destek ekranında, sınav kaygısı yaşayan öğrenciye gösterilir.",
    ["Kart", "Öneriler"],
    guidance.map(({ title, summary, tips }) => [[title, summary], tips]),
  ),
  section(
    "Yardım hatları",
    "Dokununca telefonun arama ekranı açılır.",
    ["Hat", "Numara", "Açıklama"],
    supportContacts.map(({ label, number, note }) => [label, number, note]),
  ),
  section(
    "Kendine zarar verme ifadeleri",
    "Paylaşım, yorum, not ya da mesajında bunlardan birini veya bir benzerini yazan kişi hemen Destek ekranını görür. Yazısı engellenmez; paylaşım ve yorumlar moderatöre de iletilir. Günlük hiç taranmaz. Liste her ifadeyi yakalayamaz; eksik gördüklerinizi lütfen ekleyin.",
    ["Tür", "Örnekler"],
    [
      ...SELF_HARM_WORDING.map(({ title, wordings }) => [
        title,
        wordings.map(({ example }) => example).join(" · "),
      ]),
      [
        "Gündelik bir nedeni yoksa sayılan dolaylı işaretler",
        [...GRAVE_SIGNS, ...WARNING_SIGNS].map(({ title }) => title).join(" · "),
      ],
    ],
  ),
];

const studySections = ({ quotes, library, music, examDates }: Content) => [
  section(
    "Günün sözleri",
    "Her gün biri gösterilir. Adım öğrencinin planına eklenebilir; soru toplulukta yanıtlanır.",
    ["No", "Tema", "Söz", "Adım", "Soru"],
    quotes.map(quoteRow),
  ),
  section(
    "Ders kanalları",
    "Uygulamanın dışında açılır.",
    ["Ders", "Kanal", "Açıklama ve konular"],
    library.map((entry) => [
      `${entry.track} ${entry.subject}`,
      [entry.channelName, entry.url],
      [entry.description, entry.topics.join(", ")],
    ]),
  ),
  section(
    "Müzik",
    "Öğrenci çalışırken arka planda çalabilir.",
    ["Parça", "Süre"],
    music.map(({ title, durationSec }) => [title, `${durationSec} sn`]),
  ),
  section(
    "Sınav tarihleri",
    "Geri sayım, öğrenci başka bir gün seçmediyse bu tarihlere göre yapılır.",
    ["Sınav", "Tarih"],
    Object.entries(examDates).map(([track, { date, estimated }]) => [
      track,
      estimated ? `${date} (tahmini)` : date,
    ]),
  ),
];

/** All content as one printable page, in Turkish, for a psychological counsellor. */
export const reviewSheet = (content: Content): string => `<!doctype html>
<html lang="tr">
<meta charset="utf-8">
<title>${APP_NAME} içerik inceleme formu</title>
<style>${STYLE}</style>
<h1>${APP_NAME} içerik inceleme formu</h1>
<p class="notice">Uygulamayla gelen metinleri bir yapay zekâ modeli yazdı. ${reviewState(content)}</p>
<p>Okurlar, YKS ya da LGS’ye hazırlanan 13–19 yaşındaki öğrenciler. Utandırabilecek, kaygıyı artırabilecek ya da yanlış yönlendirebilecek her şeyi lütfen işaretleyin.</p>
${[...careSections(content), ...TRACKS.map((track) => noteSection(content, track)), ...studySections(content)].join("\n")}
<h2>İnceleyen</h2>
<p>Ad soyad: ____________________ Unvan: ____________________ Tarih: __________ İmza: __________</p>
</html>
`;
