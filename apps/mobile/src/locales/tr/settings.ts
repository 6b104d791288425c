export const settings = {
  title: "Ayarlar",
  profile: {
    title: "Profil",
    trackHint: "Topluluk ve dersler, seçtiğin sınava göre değişir.",
    contact: "Öğrenciler bana yazabilsin",
    contactHint: "Gelen her isteği kabul edip etmemek sana kalır.",
    contactPending: "Hesabın onaylanınca istek almaya başlarsın.",
  },
  reminders: {
    title: "Hatırlatmalar",
    quoteTime: "Günün sözünün saati",
    evening: "Akşam hatırlat",
    eveningHint: "Günü bitirmen için. Bitirdiysen gelmez.",
    eveningTime: "Akşam saati",
    off: "Bildirimler kapalı",
    offBody: "Günün sözü ve tur sonu bildirimi gelmiyor. Geri kalan her şey çalışıyor.",
    askable: "Bildirimlere izin ver",
    refused: "Telefonun ayarlarını aç",
    exact: "Tam vaktinde bildir",
    exactHint: "Telefonun bildirimleri geciktirebiliyor. İzin vermek için dokun.",
    throughFocus: "Rahatsız Etme açıkken tur sonunu duy",
    throughFocusHint: {
      android: "Bildirimler’de “Tur ve mola sonu”nu açıp Rahatsız Etme’yi geçmesine izin ver.",
      ios: "Bildirimler’de ve kullandığın Odak’ta zamana duyarlı bildirimler açık olsun.",
    },
    unsupported: "Hatırlatmalar telefon uygulamasında gelir. Tarayıcıda bildirim gönderilmez.",
  },
  time: { hour: "Saat", minute: "Dakika" },
  theme: { title: "Görünüm", system: "Sistem", light: "Açık", dark: "Koyu" },
  safety: {
    title: "Güvenlik ve yardım",
    blocked: "Engellediklerin",
    rules: "Topluluk kuralları",
    support: "Destek",
  },
  about: { title: "Uygulama", version: "{{name}} {{version}}" },
  update: {
    title: "Uygulamayı güncelle",
    body: "Topluluk için uygulamanın yeni sürümü gerekiyor. Güncelleyene kadar planın, sayacın ve günlüğün her zamanki gibi çalışır.",
  },
  errorLog: {
    title: "Hata kaydı",
    about:
      "Uygulamada ters giden şeylerin teknik dökümü. İçinde yazdığın hiçbir şey yok; sen paylaşmadıkça telefonundan çıkmaz.",
    empty: "Kayıtlı bir hata yok",
    share: "Kaydı paylaş",
    notShared: "Paylaşılamadı. Metni seçip kopyalayabilirsin.",
  },
  account: {
    title: "Hesap",
    signOut: "Çıkış yap",
    signOutHint: "Planın ve günlüğün bu telefonda kalır.",
    signOutTitle: "Çıkış yapılsın mı?",
    signOutBody:
      "Planın ve günlüğün bu telefonda kalır. Onları yeniden görmek için {{email}} adresine gelecek kodla girmen gerekecek.",
    signOutOffline:
      "Şu an çevrimdışısın. Çıkarsan, bağlantı gelene kadar yeniden giremez, planını ve günlüğünü açamazsın. Hiçbiri silinmez.",
  },
} as const;
