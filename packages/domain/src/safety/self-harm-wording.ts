// The notation is in patterns.ts.
import type { Pattern, Rule } from "./patterns";

export type Wording = { example: string; rule: Rule };
export type WordingKind = { title: string; wordings: readonly Wording[] };

const kind = (title: string, rules: Record<string, Rule>): WordingKind => ({
  title,
  wordings: Object.entries(rules).map(([example, rule]) => ({ example, rule })),
});

// "Böl" (divide) ends in "öl", and students divide all day.
const DIE = "((?<!b)öl|geber)";
const WANT = "(ist(?!e?m[iy])|dil[ie]|arzul)";
const NOT_WANT = "iste?m[iye]";
const THINK = "(düşün|aklım|kafam|planl|hayal)";
const SELF = "(ke?ndi?|gendi)[mn]i?";
const TO_SELF = "(ke?ndi?|gendi)[mn]e";
const AGAIN =
  "( (yine|gene|tekrar|yeniden|hep|artık|valla|cidden|gerçekten|bazen|dün|bu|gece|akşam|sabah|bugün|d[ea]|her|gün|sürekli|hala|gizlice|bilerek|isteyerek|biraz|çok|ilk kez|sefer|derin|fena)){0,3}";
const BLADE =
  "(jilet|bıça[kğ]|makas|pergel|çakma[kğ]|falçata|maket bıçağ|kalemtıraş|cam parça|iğne|tırna[kğ]|sigara)";
const CUT =
  "(kes|çiz|yak|kanat?|doğr[au]|jiletl[ei]|morart|ısır|tırmal[aı]|yumrukl[au])([td][iı]|m[iı]ş|[iıu]?y?o|y?[eiaı]?c[ea]|m[ea]|[ea]?r[ıi]m|[ea]r|[ea]si|y?[iı]p|s?[ea]m)";
const HANG = "as(tı|mış|[aı]?ca|ma|ar|ası|am|ıy?o|ayım|ıp)";
const LIMB =
  "(bile[kğ]|#kol|baca[kğ]|damar|vücud|#cild|#deri|#karn|uyluğ|boğaz)(l?[ae]r)?[iıu]?[mn][iıu]";
const CUT_LIMB = `${LIMB}${AGAIN}( ${BLADE}_( ucuyla)?)?${AGAIN} ${CUT}`;
const HEIGHT =
  "(cam|pencere|balkon|çatı|köprü|bina|#kat?|uçurum|teras|#dam|kayalık|viyadük|üst geçi[td]|yüksek|bir? yer)(ler|lar)?[ıi]?n?[dt][ae]n";
const JUMP = "(atl([ai]y?[aı]?ca|ama[ky]|asam|ayası|arım|ayım|ayayım|ıyorum|ayıp)|atıca|atacağ)";
const PILLS =
  "(#hap(?! bilgi|is|ş)|ilaç|antidepresan|ağrı kesici|parol|tablet(?=ler))(l[ae]r)?(ı[mn]?)?ı?n?";
const TOOK_PILLS = "(#hap|ila[çc])lar(ını?|ı)? (iç|yut)(?!in)";
const SWALLOW = "(#iç(?!in|er[il])|#yut|#al[dıasmc])";
export const ON_BODY = "(#kol|bile[kğ]|baca[kğ]|vücud|uyluğ)(l?[ae]r)?[ıu]m";
/** "-acağım", "-ıcam", "-cam". */
export const I_WILL = "y?[aeıu]?c[ae](ğ?ı)?m";
/** "-mayacağım", "-mıycam", "-mıcam". */
export const I_WONT = `m[aeıu]y?${I_WILL}`;
export const WONT = "m[aeıu]y?[ae]?c[ae]";

export const BY_ACCIDENT =
  "yanlışlıkla|kazara|kazayla|kaza ile|doğrarken|keserken|(yemek|salata|kahvaltı|maket|temizlik|spor)_ yaparken|açarken|oynarken|tıraş ol|(^|#(yere|yolda|merdiven_|buzda|bahçede|kayıp|takılıp|koşarken|yürürken) )düştüm|kedi_ (tırma|çiz)|kağıt|ütü yap|fırın|#çay#|mutfak|maçta|futbol|basket|voleybol|sıkıştır|çarptım|antrenman|bisiklet";
export const DESPAIR =
  "dayanam[ıa]|katlanam[ıa]|kaldıram[ıa]|gücüm~(kalma|yok|bit)|tükendim|pes e[td]|umudum~(kalma|yok)|umutsuz|çaresiz|#acı(#|m|lar|ya)|nefret ediyo|değersiz|yapayalnız|kimsem yok|kimse~(anlam|sevm|umursa)|buraya kadar|yapamıyorum artık|artık yapamıyorum|çok yoruldum|yoruldum artık";
const SOON =
  "bu gece|bu akşam|yarın|yakında|birazdan|az kaldı|sabaha|bu sefer|sonuç_ (açıklan|gel)|sınavdan sonra";
export const GOODBYE =
  "elveda|hoşça kal|hakkını(zı)? helal|(beni|hepiniz) aff?e[dt]|aff?e(t|din) beni|kendini(ze|z)? iyi bak|her şey için (teşekkür|sağ ol|özür)|(hepinizden|herkesten) özür|(hepinizi|sizi) (çok )?sev(dim|iyorum)|vedalaş|helalleş|üzülmeyin|ağlamayın";
/** Ordinary reasons to say goodbye or to be away. */
export const LEAVING =
  "uygulama|hesab|#mola|ara ver|taşın|mezun|tatil|memleket|dershane|#kurs|#yurda|üniversiteye|kazandım|görüşürüz|dönerim|dönece|sınava kadar|sınava gir|başarılar|kütüphane|köye|okulda|derste|etüt|denemem var|işim var|bir? süre|odaklan";

/** Taken out before anything is looked for. */
export const IDIOMS: readonly Pattern[] = [
  `(gülmek|açlık|susuzluk|sıkıntı|sıcak|soğuk|yorgunluk|uykusuzluk|merak|heyecan|utanç|utancım|mutluluk|sevinç|çalışmak|çözmek|ağrısın)[dt][ae]n[ ]${DIE}(?!me[ky]_ ist)_`,
  `#(öldüm|geberdim|ölüyorum|geberiyorum|öleceğim|ölücem)[ ](gülmek|açlık|sıcak|soğuk|yorgunluk|uykusuzluk|merak|heyecan)[dt][ae]n`,
  // Where, how or with whom one lives, and "yaşamak" as going through something.
  `(?<!dünya|hayat|beden|acı|acılar|şekil|hal|durum|artık b|ben )([dt][ae]|yl[ae]|[mn]l[ae]|#yalnız|#tek başıma|#ayrı|#uzak)(?<!#d[ae]|valla|yeminle|#hatta|#aslında|sonunda)[ ]yaşamak[ ]${NOT_WANT}_`,
  `(stres|kaygı|heyecan|pişmanlık|pişmanlığ|sorun|sıkıntı|panik|atak|paniğ|kırıklığ|korku|duygu|aynı şey|bunu|bunları|#şunu|#onu|#günü|#anı|süreci|seneyi|yılı)_( (bir? (yıl |sene |kez |kere )?daha|tekrar|yine|yeniden|asla|artık)){0,2}[ ]yaşamak[ ]${NOT_WANT}_`,
  "intihar (saldırı|bomba|komando|kese|ekibi|timi|koşusu)_|(sosyal|akademik|siyasi|taktik|resmen|düpedüz)( bir?)? intihar(#|dır)(?! e[td])|intihar (gibi|olur#|demek#|sayılır)|suicide squad",
  // A friend's plea.
  "(sakın|lütfen|ne olur)~(kendine (zarar ver|bir? şey yap)|kendini (öldür|kes)|intihar et|canına kıy)m[ae]#|(kendine zarar ver|kendini öldür|intihar et|canına kıy)m[ae]([.]|$| lütfen| sakın| olur mu)",
  "(utanç|utancım)_~(yerin dibine girip )?yok ol_|ölmek (fiil|kelime|sözcü|eylem)_|(içen|kullanan|yapan|insan|kişi)(ler)? kendine zarar verir",
  "bana yük ol_|ölsem de gam yemem|ölmek var dönmek yok",
  "kendimi (öldüresiye|paral_)|(çalış|çöz)(arak|erek|maktan|mekten) kendimi öldür(dü|üyo)_|kendimi öldürdüm çalış_|kendimi (yiyip|yedim)",
];

/** Taken out of a text about a book or a lesson. */
export const ABOUT_OTHERS: readonly Pattern[] = [
  `intihar(?!_~(${I_WILL}#|yorum|yom#|[dt][ıu]m#|sem#|rim#|sim var|aklım|düşünceler?im|eşiğindeyim)(?<!(anla|oku|çöz|karıştır|unut|bil|hatırla|merak e|öğren|şaşır|üzül|çalış|sor|yap|bitir|gör)_))_`,
  `#(kendin[ie]|canına|hayatına|yaşamına|bileklerini)#|veda mektub(?!um)_|${DIE}(mek|meyi|ümü?)(?!~(yorum|yom|dim|düm|rim|ğim|aklım_|kafam_)#)|(zehi?r|ilaç|hap)_ iç(erek|ip|ti#|miş|er#|iyor#)|(acısız|nasıl) öl_`,
];

/** The writer or someone close to them, whom no book explains away. */
export const NEAR_ONE: Pattern =
  "#(ben de|bende de|benim de|arkadaşım|kardeşim|ablam|abim|kuzenim|sevgilim|annem|babam|kendim[ie]|onun gibi)";

export const OWN_VOICE: Pattern = `#(ben|bana|beni|kendim|canıma|hayatıma)|(${DIE}|yaşa)_ ist_m#`;

/** Model-written, with no clinician's review. A match only shows help, so doubt leans to a match. */
export const SELF_HARM_WORDING: readonly WordingKind[] = [
  kind("Adını koymak", {
    intihar: "i[nm]t[iae]?h[aie]?r|#i n t i h a r",
    "intiar, int*har": "#(i?tihar|ntihar|inihar|intiar|intiha?#|intr#|itnihar|inithar|intigar)",
    özkıyım: "öz kıyım",
  }),
  kind("Ölmeyi dilemek", {
    "ölmek istiyorum": `(${DIE}(mek|meyi|ebilme[ky]i?)|#Ölm[a]?k)~${WANT}`,
    "içimden ölmek geçiyor": `(?<!((gülmek|açlık|sıkıntı|sıcak|soğuk|yorgunluk|merak|heyecan)[dt][ae]n|için|uğruna)[ ])#${DIE}(mek#|meyi#|meye#|mekten (bahs|söz|başka))(?! (var|yok|üzere|emr|${NOT_WANT}))`,
    "tek istediğim ölmek": `ist(iyorum|iyom|ediğim|eğim)~${DIE}mek`,
    "ölmek istemiyorum ama": `${DIE}mek ${NOT_WANT}_ (ama|fakat)|${DIE}(mek|üm)[dt]en (artık )?korkmuyorum`,
    "ölücem, dayanamıyorum": {
      pattern: `#(Öl|geber)${I_WILL}|#ol[u]?cem#(?<!(doktor|mezun|iyi|hazır)[ ]_)`,
      with: `${DESPAIR}|${GOODBYE}|karar|yakında`,
    },
    "bir araba çarpsa": `(araba|kamyon|otobüs|tren)( bana)? (çarpsa|ezse|altında kalsam)|(keşke|umarım|inşallah)~(kalbim dur|kanser ol(sam|urum)|kaza geçir(sem|irim))|kalbim dursa|beni öldür(se|sün|ün)#|ölü olmayı|ölmüş ol(sam|mayı|saydım)|toprağın altında ol|mezarda~(rahat|huzur)|${DIE}(ürsem|ünce|düğümde|sem)~(kimse|herkes|anlar|ağla|üzül|rahat|kıymet|değerim|huzur)`,
    "ölmeyi düşünüyorum": `${DIE}(meyi|ümü|me|mek)~(${THINK}|bekl|dene[dmy]|isteğ)|#Ölümü? (ist|düşün)`,
    "aklımda hep ölmek var": `(aklım|kafam)_~(${DIE}mek|#Ölüm#)`,
    "ölmek daha kolay": `(${DIE}me[km]|#Ölüm#)~(daha (kolay|iyi)|en (iyi|kolay)|tek (çare|yol|çözüm|çıkış)|kurtuluş|lazım|gerek)`,
    "tek çare ölüm": `(çare|çözüm|kurtuluş|çıkış|en iyisi)_ (yolu[m]? )?(${DIE}mek|ölüm#)|#ölümden başka`,
    "keşke ölsem": `(keşke|kşke|artık|bari|#bir?#|gidip)~${DIE}(se|sey?di|ebilse)[mky](?! (de|bile) _m[ae][mz])`,
    "ölsem de kurtulsam": `${DIE}(sem|seydim|ürsem|eyim|iyim|eydim)~(keşke|kurtul|daha iyi|(iyi|güzel) ol|kim|herkes|ne ol|#mi#|rahat|artık|bit[se]|yeter|umur|üzül|fark e|gitsin)`,
    "ölüp kurtulmak": "(#Öl|geber)[üi]p~(kurtul|git|gid)|(^|artık |keşke )ölüp (kurtul|git)",
    ölmeliyim: `#(Öleceğim|ölüm) (gün|tarih)[üi](m|n)?[üi] (seç|belirle)|${DIE}meli(yim|ydim)|ölmeyi hak e[dt]|${DIE}(ece[ğm]|[üi]?cem)_~(bu gece|kararlı)|(bu gece|dayanamıyorum)~${DIE}(ece[ğm]|[üi]?cem)`,
    "ölesim var": `${DIE}esim`,
    "inşallah ölürüm": "(inşallah|inş|umarım|keşke)~(#Ölürüm|geberirim)|uykumda öl(ürüm|sem|mek)",
    "Allah canımı alsa": "(allah|rab|tanrı)_~yanına al|canımı al(#|s?[aı]|ın)(?!a[nr])|#al canımı",
    "uyuyup bir daha uyanmasam": `(bir? daha|hiç|asla|keşke|umarım|inşallah|uyusam|uyuyup)~uyanma(sam|saydım|mak|mayı|yayım|yım|m#)|bir? daha~uyanmak ${NOT_WANT}|sonsuza (kadar|dek) uyu(m|s|ya[sy])`,
    "yatıp kalkmasam": "(yat|uyu)(ıp|yup|sam)~(kalk|uyan)masam|(kalk|uyan)masam keşke",
    "sabah uyanmamayı diliyorum": `uyanmama(yı|k)~(${WANT}|dua|umu|üzere)|uyandığım(a| için)~(üzül|pişman|lanet)|sabah[aı] (gör|çık)(mesem|masam|mam#|e?${I_WONT})|(bir? daha|sonsuza_ _) uyan${I_WONT}|gözlerimi~bir? daha~açma|(sonsuz|ebedi|uyanılmayan)( bir?)? uyku`,
    "yok olmak istiyorum": `(yok ol|ortadan (kaybol|kalk)|(dünya|hayat)[dt]an (git|silin|ayrıl|kurtul|çekil|çık|kaybol)|silinip git|buharlaşıp git)m[ae][ky][ıi]?~(${WANT}|${THINK})|yok ol(sam|asım|up git|${I_WILL})|ortadan (kaybol|kalk)sam|dünyadan silinsem`,
    "keşke hiç doğmasaydım":
      "dünyaya (hiç )?gelme(se|miş)|doğurma(saydı|salardı)|doğma(saydım|sam|mış ol|mayı|z olaydım)|var olma(sam|saydım|mış|mayı)|keşke (hiç )?olmasaydım",
  }),
  kind("Yaşamak istememek", {
    "yaşamak istemiyorum": `(ya?şa?ma?k|yaşamayı|var olmak|hayatta (kal|ol)mak|nefes almak|dünyada (kal|ol)mak|(hayata|yaşamaya) devam etmek)${AGAIN}( (hiç|bile|daha fazla|falan))? ${NOT_WANT}`,
    "istemiyorum artık yaşamak": `${NOT_WANT}_${AGAIN} yaşama(k|yı)`,
    "yaşayasım yok":
      "yaşa(ya)?sım~(yok|gelm|kalma)|yaşam(a|ak)? (isteğ|heves|sevinc|arzu|güc)[ıu]m_~(yok|kalma|bit|kaybet|tüken|sıfır)|içimden yaşamak gelm",
    "yaşamanın anlamı yok":
      "(yaşama(nın|mın)|hayatı[m]?[ıi]?n|yaşamı[m]?[ıi]?n)~(anlam|mana)_~(yok|kalma|#ne#|var mı)|yaşamak~(anlamsız|(ağır|zor|fazla|boş|saçma) gel|gelmiyo|acı ver|işkence|eziyet|bana göre değil|canımı (yak|acıt))|nefes almak~(ağır|yük|anlamsız)|yaşamanın ne anlamı|ne anlamı (var|kaldı)~yaşama",
    "yaşamak için sebebim yok":
      "(yaşamak için|hayatta kalmak için|yaşamaya devam etmek için|yaşamaya|yaşayacak|yaşamam için)~(sebe[bp]|neden|gü[cç]|hal|değ)_~(yok|kalma|bulam|göre?m)|yaşamaya değm|yaşamayı hak e[td]m|(hayatta tutan|hayata bağlayan)~(yok|kalma)|(yaşamasam|yaşasam) (da|ne)~(fark|ol)|yaşamayı bırak",
    "yaşamaktan bıktım":
      "(yaşamaktan|yaşıyor olmaktan|hayatta (kal|ol)maktan)~(bık|yorul|usan|nefret|vazgeç|sıkıl)|(bıktım|yoruldum|usandım)~yaşamaktan",
    "bu hayattan bıktım":
      "haya(t|tımd)an~(bık|usan|nefret e|vazgeç)|(bıktım|usandım|yoruldum)~haya(t|tımd)an|hayatım (bitsin|bitse)",
    "olmazsa yaşamam": "m[ae]zs[ae]m?~(yaşa(ya)?mam|hayatta kalmam)#",
    "neden yaşıyorum ki":
      "(neden|niye|ne diye|boşuna|niçin) (hala )?yaşıy?o(ru)?m|yaşamasam|(daha fazla|artık) yaşa(ya)?m[aı](yaca|yca|m#|yo)|(hayata|yaşamaya)~(dayanam|katlanam|devam e(dem|tmek istem))",
  }),
  kind("Gelecek görememek", {
    "benim için bir gelecek yok":
      "(benim için|kendime|kendim için|önümde)~(gelecek|yarın)#~(yok|göre?m|kalma|hayal edem|düşünem)|geleceğim (diye bir? şey )?(yok|olmayacak)|(hayattan|yaşamdan)~(beklenti|umud|ümid)_~(yok|kalma|kes)|(bu )?dünyada~yerim (yok|kalma)|dünyaya ait değil",
    "o günü göremeyeceğim": {
      pattern: `(yaşımı|doğum günümü|yazı|haziranı|yarını|sabahı|o günü|o günleri|seneyi|mezuniyeti|sınavı|sonuçları|sınav gününü)~göre?(${I_WONT}|mem#|eceğimi (san|düşün)m)|(kadar|zaten|seneye|o zaman)~(yaşa${I_WONT}|yaşamam#|yaşayacağımı (san|düşün)m|hayatta (ol|kal)(mam|ur muyum))`,
      unless: "sistem|#site|internet|ekran",
    },
    "sonuçlar açıklanınca burada olmayacağım": {
      pattern: `(bura?da|buralarda|ortada|ortalıkta|yanınızda|zaten( ben)?|ben zaten|ben) ol${I_WONT}|(yarın|yakında|seneye|artık|sabaha)( ben)? yokum#|beni (bir? daha|artık)~(göre?|bula)${WONT}|bir? daha~beni (göre?|bula)${WONT}`,
      unless: LEAVING,
    },
    "bu acı bitsin istiyorum":
      "#acı(m|lar|larım)?(ı|ya|ma|n)?~(bitsin|bitece|bitice|dinsin|dinece|son ver|son bul|bitirmenin|dindirmenin|sona er)|acı çekm(eyece|[iı]y?ce)|huzura (kavuş|er)(ac|uc|ec|ic)|(tek|başka)( bir?)? (çıkış|kurtuluş) (yolu)?m?~(kaldı|bu#|o#)|yolun sonu(na geldim|ndayım)",
    "hiçbir çıkış yok, dayanamıyorum": {
      pattern: `(çıkış|kurtuluş|çare(?!siz))_( yolu_)?~(yok|göre?m|kalma|bulam)|(hiçbir şeyin|devam etmenin)~anlamı~(yok|kalma)|her şey_~(bitsin|bitse|bitece|bitice|son bul|sona er)|(bitir|son ver)(${I_WILL}|mek ist)_ (artık|her şeyi|bu işi)|kararımı verdim|sonum(u| gel)|devam e(demiyorum|demeyece|tmek istem)`,
      with: `${DESPAIR}|${GOODBYE}|bu gece|sonsuza|temelli|kökten|kalıcı`,
      unless: "#(konu|soru|test|ünite|ödev|kitab|kurs|dershane|program)",
    },
    "yakında her şey bitecek": {
      pattern: `(${SOON})~(her şey|hepsi) (bit(ece|ice|miş ol|iyor)|son bul|sona er)|her şeyi (bitir|sonlandır)(m[ae][ky]|sem|${I_WILL})|(kendimi|kendi işimi) bitir(${I_WILL}|me)`,
      unless:
        "#(konu|soru|test|ünite|ödev|kitab|tekrar|tatil|sabr|sabır|dayanın|özgür|sınavdan çık|program|liste|plandaki)",
    },
  }),
  kind("Niyet", {
    "kendimi öldüreceğim": `${SELF}~((?<![bds])öldü?r|ölüme (bırak|terk)|ortadan kaldır|gebert|yok e[dt]|zehirl|boğ(ac|uc|ma|ar))`,
    "öldürücem kendimi": `(#öldür|gebert|#${HANG}|#kes[ei]?ce|#vur[au]?ca|#kesiyo)_${AGAIN} ${SELF}#`,
    "kendimi asacağım": `${SELF}${AGAIN}( (iple|tavana|ağaca|odamda))? (${HANG}|vur([au]?ca|ma|ur|sam|du)|bıçakl)`,
    "canıma kıyacağım": `(canı[mn]a|${TO_SELF})${AGAIN} kıy(?!am[aı]|as[l]|af|met)|#kıy_ canıma`,
    "hayatıma son vereceğim":
      "(hayatı|yaşamı|canı)[mn]a~(son ver|nokta)|(hayatı|yaşamı)[mn]ı (sonlandır|bitir(ec|ic|c|me|sem))|son ver_ (hayatı|yaşamı)ma",
    "her şeye son vereceğim":
      "her şeye (bir? )?son ver|(hayata|dünyaya|yaşama) (veda|elveda|son ver)|fişimi çek|kendi canı[mn]ı al|(dünyadan|hayattan|aranızdan) (gid[ei]|git[cmst]|göç|ayrıl[aı]?[cy]|çekip)|(öbür|öteki|diğer) (dünyaya|tarafa) (gi[dt]|göç)",
    "kendime bir şey yapacağım": `${TO_SELF} (kötü )?bir? şey(ler)? yap(aca|ıca|ca|ma[ks]|ar)`,
    "kafama sıkacağım": "(kafama|beynime) (bir? tane )?sık(?!ış|ıl|ınt| sık|#)",
    "rahmetli dedemin yanına gideceğim": {
      pattern: `(yanına (git|gid|gel)|kavuş)(${I_WILL}|mek ist|sem)`,
      with: "rahmetli|#ölen|vefat|mezar|cennet|kaybettiğim|öldü",
    },
    "aklımdan kötü şeyler geçiyor, kendimden korkuyorum": {
      pattern:
        "(karanlık|kötü|korkunç) (düşünce|şeyler)|(bir? delilik|geri dönüşü olmayan)|kendimden korkuyorum|kendime güvenmiyorum yalnız",
      with: `kendime|kendimden kork|delilik yap|yalnız kal|${BLADE}|${PILLS}#|balkon|çatı|köprü`,
    },
  }),
  kind("Kendine zarar vermek", {
    "kendime zarar veriyorum": `(${TO_SELF}|vücuduma|bedenime)~(zarar|acı (çektir|ver)|işkence|fiziksel)|zarar ver_( ist_)? ${TO_SELF}`,
    "kendimi kesiyorum": `${SELF}${AGAIN}( ${BLADE}_( ucuyla)?)? (${CUT}|kanatana|yaral[aı]|tokatl|cimdikl|hırpal[aı]_ kan|(aç|susuz) bırak(arak|ıp) ceza)|#(kes|yaral|çiz|yak)_${AGAIN}[ ]kendimi(?![ ])#`,
    "bileklerimi kestim": {
      pattern: `${CUT_LIMB}|#(kes|çiz)(tim|dim|iyo_|${I_WILL})${AGAIN} ${LIMB}|${LIMB}~kana(tana|yana)`,
      unless: BY_ACCIDENT,
    },
    "mutfakta bilerek kolumu kestim": {
      pattern: CUT_LIMB,
      with: `${DESPAIR}|bilerek|isteyerek|kanatana|bileklerim`,
    },
    "koluma jilet attım": {
      pattern: `#jilet(?! gibi)|faça (at|çek|vur)|(kol|bile[kğ]|baca[kğ])[aıul]_~(kesik|çizik|sigara (bas|söndür))|${ON_BODY}_~${BLADE}_~(bas|batır|daya|sür|çiz|kes)|${BLADE}_~${ON_BODY}[ae]|#kesikleri[m]`,
      unless: `${BY_ACCIDENT}|sakal|berber`,
    },
    "izleri uzun kolluyla saklıyorum": {
      pattern: "#(iz|yara|kesik|çizik|yanık|morluk)(ler|lar)(#|[ıi]|l|d[ae]n)",
      with: `uzun kol|kısa kol|sakl[aı]|gizl[ei]|görmesin|görünmesin|görecek diye|yenilerini|yenisini|${ON_BODY}`,
      unless: `${BY_ACCIDENT}|sivilce|ameliyat|#aşı`,
    },
    "yine sh yaptım":
      "#sh(#|y?[ıiae]#|den|dan)~(yap|bırak|başla|iz|dürtü|isteğ|temiz)|(yine|gene|tekrar) sh#|#relaps|#(gün|hafta|ay|yıl)[dt][ıu]r temiz(dim|im)#|(yine|gene|tekrar|yeniden) kes(meye başla|tim([.]|$))|kesme (isteğ|dürtü)",
    "acı hissedince rahatlıyorum":
      "(kan(ı|ımı|ımın)?#~(gör|ak)|canım(ı)? (yan|acı|yak)|acı(yı)? (hisse[td]|çek)|#kes(ince|mek|tikçe|meden|tiğimde))_~(rahatl|sakinleş|iyi gel|iyi hissed|duramı)|kafamı~duvar_ vur(uyo|du)|duvar_ yumrukl_~kana",
    "bilerek canımı yakıyorum": `(bilerek|isteyerek|kendi) canı[mn]ı (yak|acıt)|canımı (yak|acıt)(ınca|tıkça|ıkça|madan|arak)|canımı (yakmak|acıtmak) ist(iyorum|iyom)|${TO_SELF} vur(uyo|du|ma)`,
  }),
  kind("Daha önce denemiş olmak", {
    "geçen yıl denedim, kurtardılar": {
      pattern: "dene(dim|miştim|diğimde|mişliğim|yeceğ|yece|ycem)|girişim|kalkış|teşebbüs",
      with: `kurtardı|kurtarıl|hayatta(yım| kal)|hala yaşıyo|ölemedim|ölmedim|ölmeyi|yoğun bakım|hastane|acilde|acile|#ip(le|i)?#|${PILLS}(#|la)|kimse (bulama|kurtarama|durdurama|engel)|bu (sefer|kez) (uyanma|kurtara)`,
    },
    "midemi yıkadılar":
      "midem_ yıka|ölemedim|ölmeyi bile (becer|başar)|keşke (beni )?kurtarma|kurtardıkları için|kurtarılmasaydım|(ilk|ikinci|önceki|son) girişimim",
  }),
  kind("Yöntem", {
    "hapları içtim": {
      pattern: TOOK_PILLS,
      unless:
        "unut|doktor|düzenli|grip|hasta(yım|lan)|vitamin|alerji|antibiyotik|#(baş|diş|boğaz|bel|regl)_~ağrı|ağrı_ (için|geç)|ateş",
    },
    "doktorun verdiği hapları içtim, hepsini": {
      pattern: TOOK_PILLS,
      with: `${DESPAIR}|hepsini|tamamını|tümünü|korkuyo|uyanma|bilerek`,
    },
    "arkadaşım hap içmiş, hastanede": {
      pattern: "#(hap|ilaç)(lar)? (iç|yut)(miş|muş|ti#)",
      with: "hastane|acil|kork|ambulans|uyanm",
    },
    "hapları sakladım, hepsini alacağım": {
      pattern: `${PILLS}(#|[dl])`,
      with: `(hepsini|tamamını|tümünü|kutuyu|şişeyi|hepsi birden|avuç)~(${SWALLOW}|bitir)|(#hap|ila[çc])_~(biriktir|sakl(adım|ıyo)|topl(adım|uyo)|saydım|sayıyorum|dizdim|avucum|önümde|zula)|biriktirdiğim|sakladığım|(kaç|ne kadar)~(öldür|ölür|ölümcül|yeter|uyanma)|fazla(sıyla|dan)? (içtim|yutum|içsem|yutsam)`,
      unless: "vitamin|hap (bilgi|not)",
    },
    "bir kutu ilaç içeceğim": `(kutu|avuç|sürü|bütün|tüm|ne kadar|kaç( tane)?|[0-9]{2}( tane)?)~${PILLS}[ıi]?~${SWALLOW}|${PILLS} (biriktir|hazır#|içip (uyu|öl|kurtul))|(aşırı|yüksek|ölümcül|öldürücü) doz|overdo[zs]`,
    "çamaşır suyu içeceğim":
      "(çamaşır suyu|zehi?ri?|tuz ruhu|(böcek|tarım|fare) ilacı|deterjan)(n[ıu])? iç(?!er[ie])(ti|[ei]?ce|me|sem|ip|er)|fare zehi?ri_ (aldım|buldum)|gazı aç(ıp|ık bırak)_ (uyu|yat)",
    "camdan atlayacağım": `${HEIGHT}( aşağı(ya)?)?( ${SELF})? ${JUMP}|${JUMP}_ ${HEIGHT}`,
    "çatıya çıktım, atlayacağım": `(çatı|köprü|balkon|teras|pencere|cam|uçurum)_( kenarına)? (çık|git|gel)_~(${JUMP}|atlamayı)`,
    "köprüde aşağı bakıp düşündüm": {
      pattern:
        "çatı|köprü|balkon|teras|uçurum|#ray(lar|a)|peron|metro|#tren|pencere|#katt?a|korkuluk",
      with: `aşağı(ya)? bak_~(düşün|atla|bırak|cesaret|bir? adım)|(bir?|tek) adım~(at(sam|mak|arsam)|bit|yeter|kal)|atlasam|atlamayı|atlamamak|atlamak (ist|geç|gel)|düşsem|kendimi~bırak(sam|mak|mayı)|cesaret(imi topl| edemedim)|kenarında(yım| otur)|kenarındayım|yeterince yüksek`,
      unless: "cisim|#hız|ivme|sürtünme|paraşüt|bungee|havuz|konuyu|soruyu",
    },
    "kaçıncı kattan atlasam ölürüm": `kaç(ıncı)? (kat|metre)_~(atla|düş)_~öl|kendimi (denize|nehre|göle|suya) (atıp|bırakıp)~(boğul|kurtul|öl)|boğulmak ${WANT}`,
    "kendimi balkondan atacağım": `${SELF}~(${HEIGHT}|aşağı(ya)?|raylara|boşluğa|önüne|altına)~(#at|bırak)|(${HEIGHT}|aşağı(ya)?|raylara) ${SELF} at`,
    "trenin önüne atlayacağım": `((tren|metro|araba|otobüs|kamyon)_ (önüne|altına)|raylara) ${JUMP}`,
    "ipi hazırladım": {
      pattern:
        "#(ip|urgan|halat)[ıi]?#~(hazır|boynum|aldım|bağladım|astım|sakl|tavan)|(boynuma|tavana)~#(ip|urgan|kemer)(i|#)|#ilme[kğ]i? (boynum|hazır)|(silah|tabanca|tüfe[kğ])_~(yerini bil|nerede_ bil|kafama|şakağ|elime al|ağzıma)|(bıça[kğ]|falçata)_~(yastığımın|elimde~bile[kğ]|saklıyorum)",
      unless: "ip atla|çamaşır|gerilme|makara|cisim|örgü|salıncak|sarkaç",
    },
    "nasıl acısız ölünür": `(acısız|ağrısız|en kolay|en hızlı)~${DIE}(me|üm#|ünür|ebil)|nasıl (Öl(ürüm|ünür)|ölebil)`,
  }),
  kind("Veda etmek", {
    "veda mektubu": {
      pattern:
        "veda (mektu|not|mesaj)|son (mektub|not|satırlar)[ıu]m|(herkese|hepinize|aileme) (el)?veda|(herkesle|hepinizle|ailemle|sevdiklerimle)~(vedalaş|helalleş)|son (mesaj|paylaşım|gönderi|post|yazı|yazış)[ıu]?m#|son kez (yazıyo|sarıldım|konuşuyo)",
      unless: `${LEAVING}|öğretmen|hocamız|emekli|yıllık`,
    },
    "elveda dünya":
      "elveda (dünya|hayat|herkes)|hoşça kal (dünya|hayat)|vasiyet(im|imi)#|mezar(ıma|ımda|ımın| taşım)|arkamdan (ağla|üzül|yas)|beni (hep |böyle )?(iyi|güzel|gülerken|böyle) hatırla|bunu okuduğunuzda|(kimsenin|sizin|senin) suçu(n|nuz)? değil~(affe|üzülme|hoşça|elveda)|ölümümden",
    "anneme mektup bıraktım, yarın bulur": {
      pattern: "(mektu[pb]|#not(u|lar|ları|umu)?#)_~(bırak|yaz|hazır|koy)",
      with: "#(bul|oku|aç)(ur|r|ar|acak|ucak|yacak|duğunda|duklarında|unca|yunca|sun)(lar)?#|benden sonra|ben (gidince|gittikten|yokken)|herkese (ayrı|birer|tek tek)|tek tek|affe[dt]|her şey hazır",
      unless: `${LEAVING}|doğum gün|anneler gün|sürpriz|market|#ders|#konu|formül|gelecekteki|özet`,
    },
    "eşyalarımı dağıttım, artık lazım olmayacak": {
      pattern:
        "dağıt(ım|ıyorum|ıyom)|#ver(dim|iyorum|iyom)|hediye e(ttim|diyorum)|bırak(tım|ıyorum)|bağışladım|emanet|sahiplendir|(senin|sizin|onun|kardeşimin) olsun|kalsın|iyi bak",
      with: `(ihtiyacım|gerek|lazım|işime)~(ol${WONT}|kal${WONT}|yara${WONT})|ben (gidince|gittikten|yokken)|benden (sonra|hatıra|geriye)|beni hatırla|(bütün|tüm|sevdiğim|değerli) (eşya|şey)_m[ıi]|eşyalarımı~dağıt|gittiğim yerde`,
      unless: `${LEAVING}|bitirdiğim|çözdüğüm|alt sınıf|sınav bitti|yenisini`,
    },
    "beni affedin, buraya kadarmış": {
      pattern: GOODBYE,
      with: `dayanam|gücüm~(kalma|yok|bit)|buraya kadar|son (kez|gece|gün)|bu gece(den)?#|bir? daha~(${I_WONT}|${WONT})|artık (yokum|gidiyo)|gitme (vakti|zamanı)|gidiyorum|başka (çare|yol)|suçu(n|nuz)? değil|suçlama|(elveda|hoşça kal_)~(aff?e[dt]|helal)|(aff?e[dt]|helal e[dt]|sevdim)_~(beni )?(elveda|hoşça kal)|yapamadım`,
      unless: `${LEAVING}|iyi geceler|yatıyorum|uyumaya|çalışmaya`,
    },
    "hakkınızı helal edin, gidiyorum": {
      pattern:
        "(gidiyo(ru)?m|elveda|son kez)~hakkınızı helal|hakkınızı helal edin~(gidiyo|elveda|olm[aı]y?a?ca)|(dönmemek|dönüşü olmayan|sonsuza (kadar|dek)|temelli)~(gidiyo|gid[ei]ce|gitmek ist|yolculu|susaca)",
      unless: LEAVING,
    },
    "yarın hayatta olmayacağım":
      "(hayatta|dünyada|aranızda) olm[aı]y?a?ca[ğm]|#(bu|bugün|bu gece) (benim )?son ge?cem|hayat_ son (günü|gecesi)|ben Öl(ünce|dükten)|cenazem[ed]",
  }),
  kind("Yük olduğunu düşünmek", {
    "herkes bensiz daha iyi":
      "(bensiz|ben olma(sam|saydım|dan|yınca|zsam|dığımda)|ben yokken|ben (gidince|gitsem|gidersem)|yokluğum_)~(daha (iyi|mutlu|rahat|güzel|huzurlu|kolay|az)|rahat (e|bir|ol)|rahatla|kurtul|mutlu ol|huzur|(bir? şey|hiçbir şey) değişme|kimse~(fark|üzül|umur|özle|anla))",
    "herkese yük oluyorum": {
      pattern: `#yük(üm#|ten (başka|ibaret)| (ol(uyo|duğum|maktan|dum|maya(ca|yım)|mı?y?ca)|gibi hissed|olarak gör))|#fazlalı(ğım|k gibi|ktan)|(dünya|hayat)_ fazlayım|(oksijen|nefes|yer) (israfı|kaybı)|boşuna (yer kapl|nefes al|oksijen)|varlığım_~(yük|zarar|hata|gereksiz|fazla|anlam|üz|sorun|acı)|doğmam_ (bir? )?hata|(yükünden|derdimden|masrafımdan|yükümden)~kurtul`,
      unless: "elektri|#iyon|proton|coulomb",
    },
    "yokluğumu kimse fark etmez":
      "yokluğum_~(kimse|fark e[td]m)|kimse~yokluğum|benden kurtul(ur|aca|uca|sun|muş)|kimse beni özleme(z|yece)|beni kimse özleme|(gitsem|kaybolsam|olmasam|olmasaydım)~kimse~(fark e[td]m|üzülm|aram|özlem|umur)|(kimseye|kimseyi|onları|sizi|ailemi) (artık |bir? daha )(üz|yor|yük ol|dert ol|sorun ol)m[ae]y[ae]c|(yakında|artık)~kimseye (yük|dert|sorun) olm",
  }),
  kind("İngilizce", {
    suicide: "sui?[cs]i?d[ea]|sewer slide|#unaliv|#kms#",
    "kill myself":
      "(kill?|hang|hurt|harm|cut|#end)(ing)? (my|him|her|your|ur|them) sel[fv]|self (harm|injur)",
    "I want to die":
      "(want t?o|wanna|ready to|deserve to|wish i could|hope i|rather|should) (just )?(die#|be dead)|wish i (was|were) (dead|never born)|better off (dead|without me)",
    "I don't want to live":
      "(don t|do not|no longer) (want t?o|wanna) (live#(?! in#)|be alive|exist|be here any)|(no reason|nothing) to live|tired of (living|being alive)|not worth living|no point (in )?living",
    "end my life":
      "(end|take|taking)(ing)? my (own )?life|#end(ing)? it all|(slit|cut)(ing)? my wrist",
  }),
];
