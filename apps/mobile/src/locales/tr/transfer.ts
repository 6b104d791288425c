export const transfer = {
  title: "Yeni telefona taşı",
  hint: "Planını ve çalışmalarını bir dosyayla taşı.",
  about:
    "Planın, turların, soru sayıların, denemelerin, güneşlerin ve kaydettiğin sözler tek bir dosyayla taşınır. Dosya sunucumuzdan geçmez.",
  notInIt: "Günlüğün ve ruh hâlin dosyaya girmez; onlar yazıldıkları telefonda kalır.",
  offer: {
    title: "Telefonun yeni mi?",
    body: "Kayıtların sunucuda değil, eski telefonunda duruyor. Bir dosyayla buraya getirebilirsin.",
    accept: "Kayıtlarımı taşı",
    decline: "Gerek yok",
  },
  kinds: {
    tasks: "{{value}} görev",
    routines: "{{value}} tekrarlanan görev",
    rounds: "{{value}} tur",
    exams: "{{value}} deneme",
    closings: "{{value}} bitirilmiş gün",
    savedQuotes: "{{value}} söz",
  },
  save: {
    title: "Eski telefonunda",
    body: "Dosyayı kaydet ya da kendine gönder. Şifreli değil; dosyayı açan herkes planını görebilir.",
    action: "Dosyayı kaydet",
    nothing: "Bu telefonda henüz taşınacak bir kayıt yok.",
    failed: "Dosya hazırlanamadı. Kayıtların yerinde; biraz yer açıp yeniden dene.",
  },
  open: {
    title: "Yeni telefonunda",
    body: "Dosyayı bu telefona indir ve seç. Buradaki kayıtların silinmez.",
    choose: "Dosyayı aç",
    previewTitle: "Bunlar eklensin mi?",
    previewBody:
      "Dosya {{date}} günü kaydedilmiş. Bu telefondaki kayıtların silinmez. Burada sildiğin bir kayıt dosyada varsa geri gelir.",
    add: "Kayıtları ekle",
    done: "Kayıtların bu telefona geldi.",
    outcomes: {
      known: "Bu dosyadaki her şey zaten bu telefonda.",
      foreign:
        "Bu, uygulamanın kaydettiği bir dosya değil. Adı “gunbegun” ile başlayan dosyayı seç. Hiçbir şey değişmedi.",
      cut: "Dosya yarım kalmış ya da bozulmuş. Eski telefonundan yeniden gönder. Hiçbir şey değişmedi.",
      damaged:
        "Dosya bozulmuş ya da değiştirilmiş. Eski telefonunda yeniden kaydet. Hiçbir şey değişmedi.",
      newer:
        "Dosya uygulamanın daha yeni bir sürümüyle kaydedilmiş. Önce uygulamayı güncelle. Hiçbir şey değişmedi.",
      "too-large":
        "Bu dosya bir kayıt dosyası olamayacak kadar büyük. Adı “gunbegun” ile başlayan dosyayı seç. Hiçbir şey değişmedi.",
      unreadable:
        "Dosya ya da telefondaki kayıtların okunamadı. Hiçbir şey değişmedi; yeniden dene.",
      unfinished:
        "Kayıtların hepsi eklenemedi. Biraz yer açıp dosyayı yeniden aç; kaldığı yerden sürer.",
    },
  },
} as const;
