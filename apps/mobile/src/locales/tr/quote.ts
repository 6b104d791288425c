import { THEME_NAMES } from "@gunbegun/domain/quote/theme-names";

export const quote = {
  today: "Günün sözü · {{theme}}",
  themes: THEME_NAMES,
  save: "Sözü kaydet",
  unsave: "Kaydedilenlerden çıkar",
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
