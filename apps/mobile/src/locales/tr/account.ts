import { AFTER_DELETION } from "@gunbegun/domain/account/after-deletion";

export const account = {
  deletion: {
    title: "Hesabını sil",
    warning: "Bu işlem geri alınamaz",
    fromPhone: "Bu telefondan",
    phoneList:
      "Günlüğün, planın, turların, denemelerin, kaydettiğin sözler, ayarların ve indirilen müzikler silinir.",
    fromServer: "Sunucudan",
    serverList:
      "Paylaşımların, yorumların, beğenilerin, puanın, arkadaşlıkların, isteklerin, mesajların ve e-posta adresin silinir.",
    justABreak: "Yalnızca ara vermek istiyorsan çıkış yapman yeter; kayıtların seni bekler.",
    word: "Onaylamak için SİL yaz",
    wordWrong: "Silmek istediğinden eminsen kutuya SİL yaz.",
    submit: "Hesabımı kalıcı olarak sil",
    notBegun:
      "Telefondaki kayıtlar okunamadığı için silmeye başlayamadık. Hiçbir şey silinmedi; yeniden dene.",
    working: "Hesabın siliniyor",
    pending: "Silme bekliyor",
    pendingBody:
      "Silme henüz bitmedi. Kendiliğinden yeniden deniyoruz; uygulamayı kapatsan da açtığında kaldığı yerden sürer.",
    phoneFailed: "Telefondaki adımlardan biri tamamlanamadı.",
    signInToFinish:
      "Telefondaki kayıtların silindi, ama oturumun sona erdiği için hesabın hâlâ sunucuda olabilir. Silmeyi bitirmek için {{email}} adresiyle giriş yap.",
    othersAreSafe: "Başka bir adresle girersen o hesap her zamanki gibi açılır ve silinmez.",
    done: "Hesabın ve kayıtların silindi.",
  },
  recovery: {
    afterProfile:
      "Sunucu bu adresi hatırlamadığı için profilini yeniden soruyoruz. Planın ve günlüğün bu telefonda duruyor; sonraki adımda geri getirebilirsin.",
    title: "Kayıtların duruyor",
    body: "{{email}} adresiyle daha önce tuttuğun plan, turlar, denemeler ve günlük bu telefonda.",
    why: "Sunucudaki hesabın yenilenmiş. Bu senin yüzünden değil; telefonundaki hiçbir şey silinmedi.",
    take: "Kayıtlarımı geri getir",
    erase: "Sıfırdan başla",
    eraseTitle: "Eski kayıtların silinsin mi?",
    eraseBody:
      "Planın, turların, denemelerin ve günlüğün bu telefondan silinir. Bu işlem geri alınamaz.",
    eraseConfirm: "Sil ve sıfırdan başla",
    failed: "İşlem tamamlanamadı. Telefonunda biraz yer açıp yeniden dene; kaldığı yerden sürer.",
    done: "Kayıtların geri geldi.",
  },
  privacy: {
    title: "Gizlilik",
    headline: "Günlüğün ve planın telefonundan çıkmaz.",
    summary:
      "Sunucuya yalnızca hesap bilgilerin ve toplulukta yaptıkların gider. Reklam yok, takip yok, bilgilerini satmak yok.",
    phone: {
      title: "Telefonunda kalanlar",
      points: [
        "Günlüğün, ruh hâlin, görevlerin, turların, soru sayıların, denemelerin, güneşlerin, kaydettiğin sözler ve hatırlatma saatlerin yalnızca burada durur. Bunları ne biz görebiliriz ne de öğretmenler.",
        "Bunlar yedeklenmez; uygulamayı kaldırırsan geri getiremeyiz. Telefon değiştirirken günlüğün ve ruh hâlin dışındakileri Ayarlar’dan bir dosyayla taşıyabilirsin. O dosya sunucudan geçmez.",
        "Çıkış yapınca silinmezler; dönünce seni tanımak için e-posta adresin de telefonda kalır. Başka bir hesap bunları göremez. Ama hesabın açıkken telefonunu eline alan görebilir; ekran kilidi kullan.",
      ],
    },
    server: {
      title: "Sunucuda saklananlar",
      points: [
        "Giriş kodunu gönderebilmek için e-posta adresin. Öğretmenlere ve moderatörlere, bekleyen bir şey olduğunu da bu adresten haber veririz.",
        "Profilin: adın, rolün, sınavın, sınav tarihin, puanın ve rozetin. Öğretmensen derslerin, tanıtım yazın ve başvurun.",
        "Toplulukta yaptıkların: paylaşım, yorum, beğeni, arkadaşlık, moral, istek, mesaj, engelleme ve şikâyetlerin. “Ben de varım” ve “Ben de attım” kayıtların gün bitince, masadaki yerin turun bitince silinir.",
        "Sunucu, bağlandığın internet adresini (IP) görür. Kötüye kullanımı önlemek için girişte bunun bir özetini kısa süre tutar.",
      ],
    },
    audience: {
      title: "Kim neyi görür?",
      points: [
        "Adını, rozetini, paylaşım ve yorumlarını sınavının topluluğundaki herkes görür. E-posta adresini ve sınav tarihini diğer öğrenciler ve öğretmenler göremez.",
        "“Ben de varım” dersen arkadaşların adını, diğerleri yalnızca toplam sayıyı görür.",
        "“Birlikte başla” dersen yalnızca turunun süresi gönderilir. Öğrenci arkadaşların adını ve kalan süreni görür; öğretmenler masada kimin olduğunu görmez. Masaya oturmak da “Ben de attım” demek de o gün için “varım” sayılır.",
        "Bir öğretmenle sohbetini uygulamada yalnızca ikiniz görürsünüz. Biriniz bir mesajı şikâyet ederse moderatör o mesajı, şikâyet eden izin verirse önceki on mesajı da görür.",
        "Yazdıkların bir kelime listesinden geçer. Hakaret, tehdit ya da rahatsız edici bir söz içeriyor gibi görünen yazıyı, sohbetteki bir mesaj ya da not olsa da, moderatör görür. Sohbetin kalanını göremez.",
        "Bir paylaşım ya da yorumda kendine zarar vermekten söz edersen, destek gerekebilir diye moderatöre iletilir. Günlüğüne hiçbir zaman bakılmaz.",
        "Biri senin için endişelendiğini söylerse bu da moderatöre iletilir; hiçbir şeyin gizlenmez. Moderatör, şikâyet edenlerin aynı posta kutusunu kullanıp kullanmadığını görür.",
        "Öğretmensen e-posta adresini ve başvurunu, seni doğrulayabilmek için moderatörler görür.",
        "Mesajlar uçtan uca şifreli değildir. Sunucuyu işletenler orada saklananlara teknik olarak ulaşabilir.",
      ],
    },
    outside: {
      title: "Başka şirketler",
      points: [
        "Uygulamada reklam ya da ölçüm aracı yok. Konumunu, rehberini, kameranı ve mikrofonunu istemeyiz.",
        "Giriş kodun, sunucuyu işletenin seçtiği e-posta hizmetiyle gelir. Dersler’den bir kanal açarsan YouTube’a geçersin; orada onun kuralları geçerlidir.",
      ],
    },
    choices: {
      title: "Karar senin",
      points: [
        "Adını, sınavını ve tarihini Ayarlar’dan değiştirebilir, paylaşım ve yorumlarını silebilirsin. Şikâyet edilmiş bir yazının kopyası, hesabın silinene kadar moderatörde kalır.",
        "Hesabını Ayarlar’dan silersen bu telefondaki ve sunucudaki kayıtların silinir. Sunucunun daha önce alınmış bir yedeği varsa, o yedek silinene kadar içinde kalırlar.",
        "Anlamadığın bir yer olursa bu sayfayı güvendiğin bir yetişkinle birlikte oku.",
      ],
    },
    afterDeletion: AFTER_DELETION,
    withoutApp: "Hesabını uygulama olmadan şu adresten de silebilirsin: {{address}}",
    operator: {
      title: "Bilgilerinden kim sorumlu?",
      named:
        "Bu sunucuyu {{name}} işletiyor. Hakkında ne saklandığını sormak, düzeltmek ya da sildirmek için: {{contact}}",
      unnamed:
        "Bu sunucuyu işletenin adı ve iletişim adresi uygulamaya bildirilmemiş. Kimin işlettiğini, uygulamayı aldığın kişiye ya da kuruma sorabilirsin.",
    },
  },
  entry: {
    tagline: "Her sabah bir söz, her gün küçük bir adım.",
    pitch: "YKS ve LGS yolunda planın, odak sayacın ve yol arkadaşların bir arada. Ücretsiz.",
    email: "E-posta",
    emailHint: "Şifre yok. Adresine altı haneli bir kod göndereceğiz.",
    sendCode: "Kod gönder",
    code: "Giriş kodu",
    codeSent:
      "{{email}} adresine altı haneli bir kod gönderdik. Göremiyorsan gereksiz (spam) klasörüne de bak.",
    verify: "Giriş yap",
    resend: "Yeni kod iste",
    resent: "Yeni kod yolda.",
    changeEmail: "Adresi değiştir",
    privacy: "Gizlilik",
    onboarding: {
      title: "Tanışalım",
      name: "Adın",
      nameHint: "Toplulukta bu ad görünür. Takma ad da olur; soyadını yazman gerekmiyor.",
      nameEmpty: "Sana nasıl seslenelim? Bir ad yaz.",
      role: "Rolün",
      roles: { student: "Öğrenciyim", teacher: "Öğretmenim" },
      teacherHint: "Öğretmen işaretin, bir moderatör hesabını onaylayınca görünür.",
      track: "Sınavın",
      teacherTrack: "Öğrencilerinin sınavı",
      quoteTime: "Günün sözü kaçta gelsin?",
      beforeSchool: "{{time}} · okuldan önce",
      permissionHint:
        "Birazdan bildirim izni isteyeceğiz. Vermesen de her şey çalışır, yalnızca hatırlatma gelmez.",
      submit: "Başlayalım",
      otherAccount: "Başka bir adresle gir",
    },
    examDate: {
      label: "Sınav tarihi",
      estimated: "{{date}} (tahmini)",
      official: "Resmî tarihi kullan: {{date}}",
      nextYear: "Bir sonraki yıl gireceğim",
      onSwitch: {
        title: "Tarih de değişsin mi?",
        body: "Sınav tarihini {{from}} için kendin seçmiştin. {{to}} için hangisine gün sayalım?",
        take: "{{track}} tarihi: {{date}}",
        keep: "{{date}} kalsın",
      },
    },
  },
} as const;
