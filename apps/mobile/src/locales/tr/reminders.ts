export const reminders = {
  channels: { quote: "Günün sözü", evening: "Akşam hatırlatması", round: "Tur ve mola sonu" },
  quote: "Günün sözü",
  last: "Sözler gelmeye devam etsin diye uygulamayı bir kez açar mısın?\n{{text}}",
  evening: {
    title: "Günü bitirelim mi?",
    body: "Nasıl geçmiş olursa olsun, günü bitirip dinlenebilirsin. Yarım dakika sürer.",
  },
  focus: { title: "Tur bitti", body: "Eline sağlık. Şimdi biraz mola ver." },
  break: { title: "Mola bitti", body: "Hazır olduğunda yeni tura başlayabilirsin." },
  exam: {
    title: "Süre doldu",
    body: "Kalemi bırak, derin bir nefes al. Netlerini hazır olunca girersin.",
  },
  exact: {
    title: "Tur bitince tam vaktinde haber verelim mi?",
    body: "Telefonun, pil tasarrufu için bildirimi birkaç dakika geciktirebiliyor. Açılacak sayfada “Alarmlar ve hatırlatıcılar” iznini verirsen gecikmez.",
    accept: "İzin ver",
    decline: "Gerek yok",
  },
  systemPageFailed:
    "Telefonun ayarları açılamadı. Ayarlar’dan bu uygulamayı bulup izin verebilirsin.",
} as const;
