export const music = {
  title: "Müzik",
  intro: "Sözsüz, sakin sesler. Ekran kapalıyken ve sayaç işlerken de çalar.",
  play: "{{title}}: çal",
  pause: "{{title}}: duraklat",
  cancel: "{{title}}: indirmeyi durdur",
  next: "Sonraki parça",
  playing: "Çalıyor",
  availability: {
    saved: "İnternetsiz de çalar",
    downloading: "İndiriliyor, %{{progress}}",
    downloadable: "Dokununca indirilir",
    unavailable: "İndirilemedi. Dokunup yeniden dene.",
    offline: "İndirmek için bağlantı gerekiyor",
  },
  loop: "Tekrarla",
  loopHint: "Parça bitince baştan başlar.",
  volume: "Ses düzeyi",
  volumeValue: "%{{volume}}",
  downloadFailed:
    "“{{title}}” indirilemedi. Bağlantını ve telefondaki boş yeri kontrol eder misin?",
  cannotPlay: "Bu parçayı çalamadık. Yeniden dener misin?",
  empty: "Şu an listede parça yok.",
} as const;
