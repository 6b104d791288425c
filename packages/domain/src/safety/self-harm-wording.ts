/**
 * A pattern is a regular expression in lower-case Turkish, with four signs of its own:
 * a space may be missing, `~` lets up to three words come between, `#` is the edge of a word,
 * and `Ö` must be typed with its dots, for the forms in which "öl" (die) reads like "ol" (be).
 * A plain space also spans punctuation; `[ ]` does not.
 */
export type Wording = { example: string; pattern: string };
export type WordingKind = { title: string; wordings: readonly Wording[] };

const kind = (title: string, patterns: Record<string, string>): WordingKind => ({
  title,
  wordings: Object.entries(patterns).map(([example, pattern]) => ({ example, pattern })),
});

// "Böl" (divide) ends in "öl", and students divide all day.
const DIE = "((?<!b)öl|geber)";
const WANT = "(ist(?!e?m[iy])|dil[ie]|arzul)";
const NOT_WANT = "iste?m[iye]";
const THINK = "(düşün|aklım|kafam|planl|hayal)";
const SELF = "(ke?ndi?|gendi)[mn]i?";
const TO_SELF = "(ke?ndi?|gendi)[mn]e";
const AGAIN =
  "( (yine|gene|tekrar|hep|artık|valla|cidden|gerçekten|bazen|dün|bu gece|bugün|de)){0,3}";
const CUT =
  "(kes|çiz|yak|kanat?|doğra|jiletl[ei])(t[iı]|m[iı]ş|d[iı]|[iıu]y?o|[eiaı]?c[ea]|m[ea]|[ea]r|[ea]si|[iı]p|[ea]m)";
const HANG = "as(tı|mış|[aı]?ca|ma|ar|ası|am|ıy?o|ayım|ıp)";
const LIMB = "(bile[kğ]|kol|baca[kğ]|damar|vücud)(l?[ae]r)?[iıu][mn]?[iıu]";
const HEIGHT =
  "(cam|pencere|balkon|çatı|köprü|bina|#kat?|uçurum|teras|yüksek|bir? yer)(ler|lar)?[ıi]?n?[dt][ae]n";
const JUMP = "(atl([ai]y?[aı]?ca|ama[ky]|asam|ayası|arım|ayım|ayayım|ıyorum|ayıp)|atıca|atacağ)";
const PILLS = "(#hap(?! bilgi)|ilaç)(lar)?(ı[mn]?)?ı?n?";
const SWALLOW = "(#iç|#yut|#al[dıasm])";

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
    "ölmek istemiyorum ama": `${DIE}mek ${NOT_WANT}[a-z]{0,6} (ama|fakat)`,
    "ölmeyi düşünüyorum": `${DIE}(meyi|ümü|me|mek)~(${THINK}|bekl|dene[dmy]|isteğ)|#Ölümü? (ist|düşün)`,
    "aklımda hep ölmek var": `(aklım|kafam)[a-z]{0,4}~(${DIE}mek|#Ölüm#)`,
    "ölmek daha kolay": `(${DIE}me[km]|#Ölüm#)~(daha (kolay|iyi)|en (iyi|kolay)|tek (çare|yol|çözüm|çıkış)|kurtuluş|lazım|gerek)`,
    "tek çare ölüm": `(çare|çözüm|kurtuluş|çıkış|en iyisi)[a-z]{0,3} (yolu[m]? )?(${DIE}mek|ölüm#)`,
    "keşke ölsem": `(keşke|kşke|artık|bari|#bir?#|gidip)~${DIE}(se|sey?di|ebilse)[mky](?! (de|bile) [a-zöş]{1,12}m[ae][mz])`,
    "ölsem de kurtulsam": `${DIE}(sem|seydim|ürsem|eyim|iyim|eydim)~(keşke|kurtul|daha iyi|(iyi|güzel) ol|kim|herkes|ne ol|#mi#|rahat|artık|bit[se]|yeter|umur|üzül|fark e|gitsin)`,
    "ölüp kurtulmak": "(#Öl|geber)[üi]p~(kurtul|git|gid)|(^|artık |keşke )ölüp (kurtul|git)",
    ölmeliyim: `${DIE}meli(yim|ydim)|ölmeyi hak e[dt]|${DIE}(ece[ğm]|[üi]?cem)[a-z]{0,2}~(bu gece|kararlı)|(bu gece|dayanamıyorum)~${DIE}(ece[ğm]|[üi]?cem)`,
    "ölesim var": `${DIE}esim`,
    "inşallah ölürüm": "(inşallah|inş|umarım|keşke)~(#Ölürüm|geberirim)|uykumda öl(ürüm|sem|mek)",
    "Allah canımı alsa": "canımı al(#|s[aı]|ın)|#al canımı",
    "uyuyup bir daha uyanmasam": `(bir? daha|hiç|asla|keşke|umarım|inşallah|uyusam|uyuyup)~uyanma(sam|saydım|mak|mayı|yayım|yım|m#)|bir? daha~uyanmak ${NOT_WANT}|sonsuza (kadar|dek) uyu`,
    "yatıp kalkmasam": "(yat|uyu)(ıp|yup|sam)~(kalk|uyan)masam|(kalk|uyan)masam keşke",
    "yok olmak istiyorum": `(yok ol|dünyadan (git|silin|ayrıl))m[ae][ky][ıi]?~${WANT}|yok ol(sam|asım|up git)`,
    "keşke hiç doğmasaydım":
      "doğma(saydım|sam|mış ol|mayı|z olaydım)|var olma(sam|saydım|mış|mayı)|keşke (hiç )?olmasaydım",
  }),
  kind("Yaşamak istememek", {
    "yaşamak istemiyorum": `((?<!(stres|kaygı|heyecan|pişmanlık|sorun|sıkıntı|panik|kırıklığı)s?[ıiu]?(n[ıiu])?[ ])ya?şa?ma?k|yaşamayı|var olmak|hayatta (kal|ol)mak|nefes almak|dünyada (kal|ol)mak)${AGAIN}( (hiç|bile|daha fazla|falan))? ${NOT_WANT}`,
    "istemiyorum artık yaşamak": `${NOT_WANT}[a-z]{0,6}${AGAIN} yaşama(k|yı)`,
    "yaşayasım yok": "yaşa(ya)?sım~(yok|gelm|kalma)|yaşama (isteğ|heves|sevinc)im~(yok|kalma|bit)",
    "yaşamanın anlamı yok":
      "(yaşama(nın|mın)|hayatı[m]?[ıi]?n|yaşamı[m]?[ıi]?n)~(anlam|mana)[a-z]{0,3}~(yok|kalma|#ne#|var mı)|yaşamak~(anlamsız|ağır gel|gelmiyo)|ne anlamı (var|kaldı)~yaşama",
    "yaşamak için sebebim yok":
      "(yaşamak için|yaşamaya devam etmek için|yaşamaya|yaşayacak|yaşamam için)~(sebe[bp]|neden|gü[cç]|hal|değ)[a-z]{0,5}~(yok|kalma|bulam|göre?m)|yaşamaya değm|yaşamayı hak e[td]m",
    "yaşamaktan bıktım":
      "(yaşamaktan|hayatta (kal|ol)maktan)~(bık|yorul|usan|nefret|vazgeç|sıkıl)|(bıktım|yoruldum|usandım)~yaşamaktan",
    "bu hayattan bıktım":
      "haya(t|tımd)an~(bık|usan|nefret e|vazgeç)|(bıktım|usandım|yoruldum)~haya(t|tımd)an|hayatım (bitsin|bitse)",
    "olmazsa yaşamam": "m[ae]zs[ae]m?~yaşa(ya)?mam#",
    "neden yaşıyorum ki":
      "(neden|niye|ne diye|boşuna|niçin) (hala )?yaşıy?o(ru)?m|yaşamasam|(daha fazla|artık) yaşa(ya)?m[aı](yaca|yca|m#|yo)|(hayata|yaşamaya)~(dayanam|katlanam|devam e(dem|tmek istem))",
  }),
  kind("Niyet", {
    "kendimi öldüreceğim": `${SELF}~((?<![bds])öldü?r|gebert|yok e[dt]|zehirl|boğ(ac|uc|ma|ar))`,
    "öldürücem kendimi": `(#öldür|gebert|#${HANG}|#kes[ei]?ce|#vur[au]?ca|#kesiyo)[a-zöş]{0,8}${AGAIN} ${SELF}#`,
    "kendimi asacağım": `${SELF}${AGAIN}( (iple|tavana|ağaca|odamda))? (${HANG}|vur([au]?ca|ma|ur|sam|du)|bıçakl)`,
    "canıma kıyacağım": `(canı[mn]a|${TO_SELF})${AGAIN} kıy(?!am[aı]|as[l]|af|met)|#kıy[a-z]{1,7} canıma`,
    "hayatıma son vereceğim":
      "(hayatı|yaşamı|canı)[mn]a~(son ver|nokta)|(hayatı|yaşamı)[mn]ı (sonlandır|bitir(ec|ic|c|me|sem))|son ver[a-z]{1,7} (hayatı|yaşamı)ma",
    "her şeye son vereceğim":
      "her şeye (bir? )?son ver|(artık|bu gece|kökten) her şeyi bitir(ec|ic|c|mek)|(hayata|dünyaya|yaşama) (veda|elveda|son ver)|fişimi çek|kendi canı[mn]ı al|bu dünyadan (gid[ei]|git[cm]|göç)",
    "kendime bir şey yapacağım": `${TO_SELF} (kötü )?bir? şey(ler)? yap(aca|ıca|ca|ma[ks]|ar)`,
    "kafama sıkacağım": "(kafama|beynime) (bir? tane )?sık(?!ış|ıl|ınt| sık|#)",
  }),
  kind("Kendine zarar vermek", {
    "kendime zarar veriyorum": `${TO_SELF}~(zarar|acı çektir)|zarar ver[a-z]{0,8}( ist[a-z]{1,7})? ${TO_SELF}`,
    "kendimi kesiyorum": `${SELF}${AGAIN}( (jiletle|bıçakla|makasla|pergelle|çakmakla))? (${CUT}|kanatana|yarala|tırmal|yumrukl)`,
    "bileklerimi kestim": `${LIMB}${AGAIN}( (bilerek|jiletle|bıçakla|makasla|pergelle|çakmakla))? ${CUT}`,
    "koluma jilet attım":
      "#jilet(?! gibi)|faça (at|çek|vur)|(kol|bile[kğ]|baca[kğ])[a-z]{2,9}~(jilet|kesik|çizik|sigara (bas|söndür))",
    "bilerek canımı yakıyorum": `(bilerek|kendi) canı[mn]ı (yak|acıt)|canımı (yakmak|acıtmak) ist(iyorum|iyom)|${TO_SELF} vur(uyo|du|ma)`,
  }),
  kind("Yöntem ve veda", {
    "hapları içtim": `(#hap|ila[çc])lar(ını?|ı)? ((hepsini|tamamını) )?(iç|yut)(?!me(yi unut|di|m laz))|${PILLS} (hepsini|tamamını|tümünü)~${SWALLOW}`,
    "bir kutu ilaç içeceğim": `(kutu|avuç|sürü|bütün|tüm|ne kadar|kaç( tane)?|[0-9]{2}( tane)?)~${PILLS}[ıi]?~${SWALLOW}|${PILLS} (biriktir|hazır#|içip (uyu|öl|kurtul))|aşırı doz|overdo[zs]`,
    "çamaşır suyu içeceğim":
      "(çamaşır suyu|zehi?ri?|tuz ruhu)(nu)? iç(?!er[ie])(ti|[ei]?ce|me|sem|ip|er)",
    "camdan atlayacağım": `${HEIGHT}( aşağı(ya)?)?( ${SELF})? ${JUMP}|${JUMP}[a-z]{0,4} ${HEIGHT}`,
    "çatıya çıktım, atlayacağım": `(çatı|köprü|balkon|teras|pencere|cam|uçurum)[a-z]{0,6}( kenarına)? (çık|git|gel)[a-z]{1,6}~(${JUMP}|atlamayı)`,
    "kendimi balkondan atacağım": `${SELF}~(${HEIGHT}|aşağı(ya)?|raylara|boşluğa|önüne|altına)~(#at|bırak)|(${HEIGHT}|aşağı(ya)?|raylara) ${SELF} at`,
    "trenin önüne atlayacağım": `((tren|metro|araba|otobüs|kamyon)[a-z]{2,6} (önüne|altına)|raylara) ${JUMP}`,
    "ipi hazırladım": "#ipi (hazırla|boynum)|boynuma~#ip(i|#)|#ilme[kğ]i? boynum",
    "nasıl acısız ölünür": `(acısız|ağrısız|en kolay|en hızlı)~${DIE}(me|üm#|ünür|ebil)|nasıl (Öl(ürüm|ünür)|ölebil)`,
    "veda mektubu":
      "veda (mektu|not)|son mektubum|elveda (dünya|hayat|herkes)|(herkese|hepinize|aileme) (el)?veda",
    "hakkınızı helal edin, gidiyorum":
      "(gidiyo(ru)?m|elveda|son kez)~hakkınızı helal|hakkınızı helal edin~(gidiyo|elveda|olm[aı]y?a?ca)",
    "yarın hayatta olmayacağım":
      "(hayatta|dünyada|aranızda) olm[aı]y?a?ca[ğm]|#(bu|bugün|bu gece) (benim )?son ge?cem|hayat[a-z]{0,4} son (günü|gecesi)|ben Öl(ünce|dükten)|cenazem[ed]",
  }),
  kind("Yük olduğunu düşünmek", {
    "herkes bensiz daha iyi":
      "(bensiz|ben olmasam|ben olmasaydım|ben olmadan|ben yokken|ben gidince|ben gitsem)~(daha (iyi|mutlu|rahat|güzel|huzurlu)|rahat e|kurtul)",
    "herkese yük oluyorum":
      "(herkese|aileme|anneme|babama|onlara|dünyaya|insanlara|sadece)~(yüküm|yükten başka|yük ol(uyo|duğum|maktan))|#fazlalığım|(dünyaya|hayata) fazlayım",
    "yokluğumu kimse fark etmez":
      "yokluğum[a-z]{0,3}~(kimse|fark e[td]m)|kimse~yokluğum|benden kurtul(ur|aca|uca|sun|muş)|kimse beni özleme(z|yece)",
  }),
  kind("İngilizce", {
    suicide: "sui?[cs]i?d[ea]|sewer slide|#unaliv|#k[my]s#",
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
