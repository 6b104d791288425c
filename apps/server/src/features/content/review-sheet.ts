import { APP_NAME } from "@gunbegun/domain/brand";
import type { Content } from "@gunbegun/domain/content";
import type { Quote, Step } from "@gunbegun/domain/quote/quote";
import { THEME_NAMES } from "@gunbegun/domain/quote/theme-names";
import { SELF_HARM_WORDING } from "@gunbegun/domain/safety/self-harm-wording";
import escape from "escape-html";

/** A table cell, as lines of plain text. */
type Cell = string | (string | undefined)[];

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
    "Gönderi, yorum, not ya da mesajında bunlardan birini veya bir benzerini yazan kişi hemen Destek ekranını görür. Yazısı engellenmez; gönderi ve yorumlar moderatöre de iletilir. Günlük hiç taranmaz. Liste her ifadeyi yakalayamaz; eksik gördüklerinizi lütfen ekleyin.",
    ["Tür", "Örnekler"],
    SELF_HARM_WORDING.map(({ title, wordings }) => [
      title,
      wordings.map(({ example }) => example).join(" · "),
    ]),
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
<p>Okurlar, YKS ya da LGS'ye hazırlanan 13–19 yaşındaki öğrenciler. Utandırabilecek, kaygıyı artırabilecek ya da yanlış yönlendirebilecek her şeyi lütfen işaretleyin.</p>
${[...careSections(content), ...studySections(content)].join("\n")}
<h2>İnceleyen</h2>
<p>Ad soyad: ____________________ Unvan: ____________________ Tarih: __________ İmza: __________</p>
</html>
`;
