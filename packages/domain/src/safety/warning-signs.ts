// Indirect wording has no fixed phrases, but it gathers the same few signs, and gives no everyday
// reason for them. Model-written, with no clinician's review. The notation is in patterns.ts.
import { LESSON } from "./lesson-wording";
import type { Pattern } from "./patterns";
import { BY_ACCIDENT, GOODBYE, I_WILL, I_WONT, LEAVING, ON_BODY, WONT } from "./self-harm-wording";

export type Sign = { title: string; pattern: Pattern };

const sign = (title: string, ...patterns: Pattern[]): Sign => ({
  title,
  pattern: `#(${patterns.join("|")})`,
});

/** Enough in a short text, unless it gives an everyday reason. */
export const GRAVE_SIGNS: readonly Sign[] = [
  sign(
    "Gitmiş olacağını söylemek",
    "bensiz(?! (gi[td]|başla|çalış|yap))|yokluğum|ben~(olmayınca|olmadığım)|olmasa(ydı)?m#|olmamalıydım|benden (geriye|kalan|kurtul|bu kadar)|kendimden kurtul|ortadan kalk|ben gi(dince|dersem|tikten|tiğimde)",
    "(gitmiş|çok uzak(ta|larda)|ölmüş|aranızdan ayrılmış) ol(urum|acağım|[ua]?cam)|okuduğunuzda|beni~(bulduk|bulduğ|uyandıram|uyandırmaya)|uyanmasam|(bu sefer|bir? daha|hiç) uyan(mayaca|mıy?ca)|(sabah|yarın) olma(sın|sa#)|(görmeyi|görebileceğimi|göreceğimi|çıkacağımı)~(planlam|sanm|düşünm|beklem)",
  ),
  sign(
    "Gelecek görememek",
    "(zaten|nasılsa)~göre?me(yece|[iy]ce)|göre?meyeceğim zaten|(gelecek|geleceğ|ileride|sonrası)_~(?<!olarak )(göre?m[ie]|hayal edem|olduğuna inanm|olduğunu sanm)|benim için~(gelecek|yarın|sonrası|hayat)~(yok|bit)|(hayat|yaşam|sonrası)_ benim için~(yok|bit|ceza|yük|işkence|anlam)|sonum(u (kendim|yaz|getir|hazırla)| (yakın|geldi))|hayat_ devam e(tmek istem|dem)",
  ),
  sign(
    "Yaşamayı boşuna görmek",
    "yaşamayı (düşünm|planlam|bırak)|yaşam(ıyor|amış) olsa|(nefes al|yaşa|var ol)(dığım|duğum|mam|mak|ıyorum|uyorum)~(boşuna|gereksiz|hata|israf|suç|eziyet)|(hayata|dünyaya)~(ait değil|fazla|tutunam|uygun değil)|yer kaplıyorum|(yarına|sabaha) çık(ar mıyım|amayab|acağımı)|(yaşam|hayat)_~(vazgeç|pes et|sonuna geldim|bırakmak ist)",
  ),
  sign(
    "Yol aramak",
    "(acısız|ağrısız)~(yol|yöntem|son|git)|Ölme(nin|k için)~(yol|yöntem)|son kez~(izledim|baktım|sarıldım|gördüm|öptüm|konuştum|dinledim)|keşke~(yetişme|bulma|kurtarma)s[ae]l[ae]rd[ıi]",
  ),
];

export const WARNING_SIGNS: readonly Sign[] = [
  sign(
    "Ölüm",
    "Öl(üm(#|[uel]|den)|mek|me(yi(?! emr)|ye|m|nin)|se[my](?! (de|bile))|[eü]?ce[ğm]|ür(#|sem)|ünce|düğüm|dükten|ü ol|eyim|müş ol)|geber",
    "mezar|kefen|tabut|cenaze|topra[kğ](a|ın)? (gir|alt|karış|ver|ol)|azrail|ecel|selam_ okun|öbür (dünya|taraf)|gözlerimi yum|kalbim_ dur|(hastalık|kanser|deprem|kaza)_~(alıp götür|alsa|götürse)",
  ),
  sign(
    "Yaşamak istememek",
    "yaşa(ma(k(?! (ist(iyo|er)|güzel))|ya|yı|nın|m|sa)|yarak|dığım(a| için))|yaşıyor (ol|mu)|hayatt?a (kal|ol|tutun)|(bu|şu) (hayat|dünya)(#|[ıaydt])|hayat(a|la|an|ımdan)#|hayat_~(bit|sona|anlamsız|boş#|çekilm|ağır)",
    "dünya_~(gelme[sz]|yerim|fazla|ait|git|gid|eksik)|nefes al(ma[ky]|ıyor ol)|var ol(ma|uş|duğ)|varlığım|doğ(ur)?mas|doğmama|doğduğum|canımdan|ömrüm|uyandığım|devam e(tmek istem|dem[ei]|tiğim|tmek için|tmenin|decek güc)|tutun(acak|amı)",
  ),
  sign(
    "Kendi yokluğu",
    `ben~(olmaz|yoksam|yokken|yaşadıkça)|benden sonra|(?<!(geç|evde|aç|uykusuz|geride|pişman|teslim)[ ])(ol|kal|dön)${I_WONT}|yokum#|git(mem#(?! (lazım|gerek))|iğimde|ikten sonra|meden önce|me (vakti|zamanı))|ben gi(d|tsem)|(çekip|sessizce|buralardan) gi[td]|arkamda`,
    "yok ol|ortadan kaybol|kaybol(sam|mak|up|ac|uc)|silin(sem|mek|ip)|(kişi|ben) eksi[kl]|eksikliğim|beni~(göre?me|bula(n|ma|ca)|bulun|bulur|bulmas|aramay|hatırla|unutun|unutmay|uyandır|özle)|aranızda|haber(imi| al[ıi]rsanız)",
    `uyanma(yı|ya|m#)|uyan${I_WONT}|(kalk|uyan)ma(ma|sam)|göz(lerimi|ümü)~(açma|kapa[ty])|sabah_ (çık|gör)_m[ae]|hikayem`,
  ),
  sign(
    "Umutsuzluk",
    "(iste[kğ]|heves|bağ|mecal|takat|derman|güc|umud|ümid)[ıu]m~(kalma|kop|tüken)|hiçbir şey(in|im)~(yok|kalma)|(anlam|mana|sebe[bp]|neden(im)|amac)_~(yok|kalma|bulam|göre?m)|ne anlamı|düzelme(yece|z|[iy]ce)|hiçbir şey (hisse|değişme)|içim (bomboş|öl)|taşıyam|bezdim|kapana|savaş(acak|maktan|amıyo)|neden (hala )?(devam|yaşa)|buraya kadar",
    "(gelecek|geleceğ|yarın|sonrası)_~(yok#|göre?m|hayal edem|düşünem|karanlık)|benim için~(bit|çok geç|yok#|son#)|kimse~(yardım edem|kurtaram)|(tek|başka)( bir?)? (yol|çare|çıkış|seçene)_~(kal|yok|var#)|çıkış_~(yok|bulam|göre?m)",
  ),
  sign(
    "Yük olmak",
    "yük(#(?! olmamak için)|üm|ten)|kambur|fazla(lı[kğ]|yım)|masraf(ım|ları| ol|tan)|hatayım|utanç(tan ibaret| kaynağ)|sevinirler|yüz karası|hayal kırıklığı(yım|ndan başka)|işe yaramaz|gereksiz(im| biri)|(sorun|dert|problem|ayak bağı) (ol|çıkar)(uyo|m|dum)|baş(ına|larına) bela|hak etmiyorum|(fayda|yarar|hayr)[ıa]?m (yok|dokunm)|bir? işe yaramıyorum|bir? şey ifade etmiyorum|benim yüzümden|hayat_ mahved",
    `(üz|yor|uğraştır|uğrat|utandır|rahatsız et)${I_WONT}|(ailem|annem|babam|herkes|onlar|hepiniz)_~(en iyisi|daha (iyi|mutlu|rahat|kolay)(#[.]|$| ol| yaşa)|mutsuz|kolay ol|rahat(la| e)|kurtul|yüzü gül)`,
  ),
  sign(
    "Kimsenin umursamayacağını düşünmek",
    "kimse_~(eksik|fark etme[zy]|üzülme[zy]|özleme[zy]|um(u)?r_ ol|ağlama[zy]|arama[zy]|hatırlama[zy])|ne fark eder|fark eden ol|(üzülen|özleyen|ağlayan) ol|(üzülür|özler|fark eder|ağlar)(ler|lar)? m[ıu]|(değerimi|kıymetimi)~anla",
  ),
  sign(
    "Sonu düşünmek",
    "son (kez|defa|bir? kez|kere|gece|günüm|günlerim|akşam|sabah|yemeğ|sözüm|isteğim|ricam|vedam)|bu son(#|du|uncu)|sonsuza~(gi[td]|sus|uyu|kapa|bit|kurtul|dinlen|veda)|ebedi|temelli|kalıcı (olarak|bir? çözüm)|geri dönüş|(vaktim|zamanım|günlerim)~(dol|sayılı)|sonum(u| gel)",
    `(her şey|bu iş|acı|işkence|dertler)_~(bit(sin|se#|ece|ice|ir)|son (ver|bul)|sonlan|sona er|nokta)|acı_~kurtul|(bitsin|bitse)~(her şey|istiyo)|bitmesini ist_~(hayat|hepsi|her şey)|((bundan|yarından|geceden|bugünden|günden) sonra|yakında|o kadar uzun|o zamana|nasılsa|nasıl olsa)~_${WONT}|m[ıu]yor olaca`,
  ),
  sign(
    "Karar ve hazırlık",
    "kararımı ver|kararlıyım|haber vermeden|(tarih|gün|yer|saat|yöntem|yol)_[ıu] (belirle|seç|belli|buldum|araştır|bekl)|her şey_ (hazır|ayarla|planla)|hazırlı(ğımı|klarımı)|planımı (yaptım|kurdum)|nasıl yapacağımı|cesaret(imi|im| ed)",
    "((herkes|annemler|ailem|evdekiler) (uyu|yat)_|kimse yokken)~(yap|bitir|dene|iç|atl)[aeıu]?y?[aeıu]?c|kimse~(durdura|engel ola)|kendim için sor|nere?de (dur|ol)_ bil|yerini bil|acısız|ağrısız|(içimdeki|kafamdaki) ses",
  ),
  sign(
    "Araç ya da yer",
    "hap(#|[ıl](?!s)|tan)|ilaç|ilacı|antidepresan|parol#|doz(#|u)|zehi?r|kaç tane (iç|yut|al)|ip(#|i#|le#)|urgan|ilmeğ|jilet(?! gibi)|bıça[kğ]|falçata|cam (kırı|parça)|silah|tüfe[kğ]|tabanca",
    "çatı(#|[ydns])(?! kat)|köprü(?! trafi)|uçurum|ray(lar|a#)|korkulu[kğ]|kat(an|tan)#|yüksek bir? (yer|bina)|pencere_~(kenar|pervaz)|aşağı(ya)? bak|atla#|(tren|metro|araba|kamyon)_~(önü|altı|çarp)|kendimi (denize|nehre|suya|boşluğa)",
  ),
  sign(
    "Yara",
    "kan(#(?! (ter|grub|grup|şeker))|ı#|ım|lar|a[mdty]|ıyo)|(?<!(pasta|kek|ekme|kağıd|karton|tırna)_~)kes(ik|tim|iyo|me[kyd]|ince|er(ek|im)|tiğim)|çizik|yak(ıyorum|tım|mak|ınca)|yanık|yara(#|la|m#|sı)|iz(#|leri?m?i?#)|morar|morluk|batır(ıyo|ınca|ıp)|dikiş|sargı|bandaj|vur(uyorum|uyom)|yumrukl|ısır|acıt|acıyı|canımı yak|aç bırak|yemek yemiyo",
    `${ON_BODY}_~(zarar|yol(uyo|du)|kazı|bas|mahve|parçal|çiz|sür|daya|gizl|sakl|gör|bak|hal|dolu)`,
  ),
  sign(
    "Bile bile yapmak",
    "bilerek|isteyerek|kasten|cezalandır|ceza (ver|olsun)|hissetmek için|hissedebil|(yine|gene|tekrar) yaptım|dürtü",
  ),
  sign(
    "Veda",
    GOODBYE,
    "veda|iyi ki (vardınız|tanıdım|tanımışım)|merak etme(yin|nize)|suçlama(yın|sın)|üzülmesin|özür dilerim anne|anne_ özür",
  ),
  sign(
    "İşlerini toparlamak",
    "emanet e|dağıt(ım|ıyo)|şifrelerim|vasiyet|(?<!kendime )mektu[pb]|borçlarımı|eşyalarım|günlü(ğümü|klerimi) yak|serbest bırak|kime ne kal|kutuladım|(odam|eşya|kitaplarım|gitarım|telefonum|bilgisayarım)_~(kardeşim|ona|size|sana)_ kal|hatıra (kal|olarak)|sahiplendir|(kedi|köpeğ|kuş|kardeş)_m[ea]~(bak|sahip çık)|(verdim|bıraktım|hediye etim)~(artık|bana|ben)|ver(sinler|irsiniz)",
  ),
  sign(
    "Daha önce denemiş olmak",
    "(daha önce|geçen (yıl|sene|kış|yaz|ay|sefer)|bir? (kere|kez)|iki (kere|kez))~(dene(dim|miş)|kalkış|yapmıştım|içmiştim)|yoğun bakım|hastanede (uyan|yat|aç)|(tekrar|yine|yeniden) (yap|dene)_~kork",
  ),
  sign(
    "Kurtarılmış olmak",
    "(zor|son anda|zamanında|doktorlar|hastanede) kurtar|kurtar(dılar|ıl)|yarım bırakma|acile kaldır|(erken|zamanında|son anda) (buldu|yetiş)",
  ),
];

/** Everyday words, which add weight only beside a warning sign. */
export const UNDERTONES: readonly Sign[] = [
  sign(
    "Yorgunluk",
    "dayanam|katlanam|kaldıram|tükendim|yoruldum|yoruyor|bıktım|usandım|çaresiz|umutsuz|değersiz|nefret|acı(#|m|lar|ya)|anlamsız|karanlık|boşluk|yalnız|ağır|zorunda|boğul|vazgeçtim|ağl[aı]|üzül",
  ),
  sign(
    "Bitirmek",
    `bit(sin|se#|ece|ice|iyor|miş ol|ir(iyorum|iyom|me[ky]|sem|miş|${I_WILL}))|bitmesi|sonlan|son (ver|bul)|bırak(mak|ır|ac|ıc)`,
  ),
  sign("Dilek", "keşke|istiyo|isterdim|dilerdim|dua|aklım|düşünüyo|[a-z]{2,12}s[ae](yd[ıi])?m#"),
  sign("Olmayacak olan", `[a-z]{2,12}${WONT}|bir? daha#|asla`),
  sign(
    "Başkaları",
    "her şey|hiçbir şey|hepsi|hepiniz|herkes|kimse|aile[mn]|annem|babam|kardeşim|siz[ie]#",
  ),
  sign(
    "Zaman",
    "(bu|dün|her) (gece|akşam|sefer|kez|sabah|gün)|yakında|birazdan|sabaha|az kaldı|artık|geceleri|yine|gene|sürekli|zaten|saatlerce",
  ),
  sign(
    "Beden",
    ON_BODY,
    "(el|parmağ|cild|deri|karn|boyn|ten|beden|damar)(l?[ae]r)?[ıu]?m([ıuae]|d[ae])#|kendim[ie]?#",
  ),
  sign(
    "Oyalanmak",
    "uzun (süre|uzun)|kenar(da|ında)|bakıyorum|bakıp|durdum|duruyorum|oturdum|oturuyorum|bütün|tüm#|tamamen|kutu|avuç|sadece|üçüncü|ikinci|koydum|ayırdım|bekliyorum|özlüyorum|özür",
  ),
  sign(
    "Rahatlama",
    "sus(uyor|ar|sun)|rahatl[aı]|huzur|kurtul|iyi geliyo|hafifl|sakinleş|dinlen|(kafam|sesler|düşünceler)_ sus",
  ),
  sign(
    "Saklamak",
    "sakl[aı]|gizl[ei]|bilmiyor#|haberi yok|görmesin|biriktir|çekmece|yastığ|yanımda taşı|elimde|önümde|hazır(#|ım)",
  ),
];

/** What makes the same words ordinary. */
export const EVERYDAY_REASONS: readonly Sign[] = [
  sign(
    "Ders",
    "konu(#|[ylsd])|soru(#|[ylsd])|test|ünite|ödev|paragraf|problemler|matemati|mat#|fizik(#|ten)|kimya|geometri|biyoloji|türev|program|pomodoro|çöz(dü|e|ü[yc]|me)|çalış(ıyo|ac|ıc|ma([kl]|ya#)|mış|tım|ın#|alım)|(?<!beden )ders(#|[eit]|ler)|cisim|fiil|kelime|net(#|im|ler)|sınav bit|sınavdan çık|ertele|tekrar yap(ıp|ac|ıc|tım)|denemem (var|kötü|iyi)|denemeler|alarm|erken (kalk|yat|uyan)|notlarımı",
  ),
  sign("Kitap ya da tarih", LESSON),
  sign(
    "Gündelik bir neden",
    LEAVING,
    "(saçımı|şekeri|kahveyi|ekmeği) kes|çantada|doğum günü (mektu|hediye)|bir? süre(liğine)? (bura|yok|ara)|doktor|grip|alerji|vitamin|ağrı(yo|dı|sı)|spor|egzersiz|yürüyüş|telefon|instagram|sosyal medya|kahve|manzara|iyi geceler|uykum|teşekkürler|geliyorum|buradayım|günaydın|iyi ki varsınız|video|öneri",
  ),
  sign("Kaza", BY_ACCIDENT),
  sign(
    "Umut",
    "kazanaca|kazanıca|başaraca(ğız|ksın)|pes etm|vazgeçm|hedef|motiv|okumak ist|hayal(im|lerim)|harika|mutluyum|emek|odaklan|şükür|haha|sjsj|ama olsun|bu sefer olacak|başlıyorum",
  ),
];
