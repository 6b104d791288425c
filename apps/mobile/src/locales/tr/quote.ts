import { THEME_NAMES } from "@gunbegun/domain/quote/theme-names";

export const quote = {
  today: "Günün sözü · {{theme}}",
  themes: THEME_NAMES,
  save: "Sözü kaydet",
  unsave: "Kaydedilenlerden çıkar",
  unsaved: "Söz kaydedilenlerden çıktı.",
  note: {
    breathing: "Birlikte nefes alalım",
    sleep: "Uyku için öneriler",
    "day-before": "Sınavdan önceki gün için öneriler",
    thoughts: "Aklın susmuyorsa",
  },
  share: {
    open: "Sözü paylaş",
    picture: "Resim olarak paylaş",
    text: "Metin olarak paylaş",
    failed: "Paylaşılamadı. Yeniden dener misin?",
  },
  step: {
    label: "Küçük adım · {{minutes}} dk",
    running: "Küçük adım · sürüyor",
    done: "Küçük adım · tamam",
    didIt: "Yaptım",
    start: "Küçük adımı başlat",
    again: "Yeniden aç",
    notToday: "Bugün değil",
    putAway: "Adım bugünlük kenarda.",
    subject: "Ders seç",
    subjectIs: "Ders: {{subject}}",
    whichSubject: "Hangi ders için?",
    borrow: "Bu adımı bugün yap",
  },
  archive: {
    title: "Sözler",
    open: "Geçmiş ve kaydettiğin sözler",
    past: "Son 90 gün",
    saved: "Kaydettiklerin",
    allThemes: "Tümü",
    empty: "Burada henüz söz yok",
    emptyHint: "Sana iyi gelen bir sözün kalbine dokun; burada seni bekler.",
  },
} as const;
