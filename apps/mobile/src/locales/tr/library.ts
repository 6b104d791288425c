export const library = {
  title: "Dersler",
  track: "Sınav",
  subjects: "Ders",
  topics: "Dersin konuları",
  choosing: "Aynı konuyu iki üç kanaldan birkaç dakika izle, anlatımı sana uyanla devam et.",
  searches: "Büyüteçli satırlar, kanalın adını YouTube’da aratır.",
  searchHint: "Kanalın adını YouTube’da aratır",
  opensOutside: "Kanallar video uygulamasında ya da tarayıcıda açılır.",
  offline: "Çevrimdışısın. Listeye bakabilirsin; videolar için bağlantı gerekiyor.",
  cannotOpen: "Kanalı açamadık. Video uygulamasında “{{name}}” diye aratabilirsin.",
  empty: "Bu sınav için henüz kanal eklenmemiş.",
  hub: {
    Pomodoro: { title: "Pomodoro", detail: "Bir tur çalış, mola ver" },
    Music: { title: "Müzik", detail: "Çalışırken sakin sesler" },
    Library: { title: "Dersler", detail: "Derse göre video kanalları" },
    Diary: { title: "Günlük", detail: "Yalnızca bu telefonda" },
  },
} as const;
