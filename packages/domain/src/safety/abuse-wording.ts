// Model-written. The notation is in patterns.ts. A refusal stops a student, so a word that is also
// an everyday or a lesson word, with or without its dots, is at most queued.
import { LESSON } from "./lesson-wording";
import type { Pattern, Rule } from "./patterns";

/** Each of the words, at the start of a word. */
const words = (...lists: Pattern[]): Pattern => `#(${lists.join("|")})`;

const YOU = "(seni|sizi|hepinizi|aileni|ananı|anneni)";
const YOU_ARE = "(s[ıu]n(ız|uz)?| m[ıu]s[ıu]n(ız|uz)?)#";
/** "-irim", "-eceğim", "-icem" and their plurals. */
const I_WILL = "([aeıu]?r[ıu][mz]|y?[aeıu]{0,2}y?c[ae](ğı[mz]|[mz]))#";
/** "at", "atsana", "atar mısın", "atabilir misin". */
const PLEASE = "(s[ae]n[ae]|[ıu]n|([aeıu]|[ae]bili)?r m[ıu]s[ıu]n|[ae]c[ae]k m[ıu]s[ıu]n)?#";
/** An order, or "you should", but not one that is retold or turned into a warning. */
const DO_IT =
  "(s?[ae]n[ae](ze)?|[ıu]n|m[ae]l[ıi]s[ıi]n(iz)?|m[ae]n (lazım|gerek)_)?#(?! (de[dmrn]|diy|dey|yaz[dmıa]))";

/** Taken out before anything is looked for. */
export const HARMLESS: readonly Pattern[] = [
  "vurun kahpeye|aptal puma|kahpe (felek|bizans)|ga[vw]ur (dağ|mahallesi)|hıyaneti vatan|(cabir|hayyan|simya)_~geber",
  "#(çok|daha|oldukça|en|kadar|epey|gayet)[ ]siktir#(?! (git|ol|et))",
  "(taze|soğuk)[ ]sikim|alçak (basınç|gönül|ses|enlem|yer|plato|ova|kıyı|rakım)",
  // The answer "A'mı", once its apostrophe is gone.
  "#(cevap|cevab|şık|yanıt|doğru)_[ ]amı#|#amı[ ](doğru|yanlış|yoksa|[b-e] m[iı])#",
  "#(dişi|dişleri|canı|elini|kendi|kemer|limon)_[ ]sik(t[iı][mkn]?|iyo_|iyim|tiğ_|mi[sş]_|in|sin)?#",
];

export const OBSCENITY: readonly Rule[] = [
  // Only the forms whose vowels rule out "sık": "sikerim" cannot be "sıkarım".
  words(
    "(ha|has)?sİ?ktİr(?!ma|a[nr]|[ıi]?yo|d)",
    "hasiktir|s[.]kt[iı]r|s[.]k(erim|eyim)",
    "sıktır (git|ol|lan)",
    "sİ?k(erim|eyim|icem|ecem|eceğ|ecek|cem|erler|eriz|tiğimin|tim(in)#)",
    "sİk(iyim|er#|en#|me[kyd]|se[mn]|ik#|ikler|ilmek|işme|işe|işelim|imde|ime#|imsoni|ko#|e sike| kafa| kırı|tir et|indirik)",
  ),
  words(
    "amına (koy(#|ay|[ıu]m|[ıu]y|ar|du|[au]c)|ko[di]|s[ıi][kç](ey|er|ay|iy)|soka[ry]|çaka[ry])|amIna#|amIn (oğlu|evla|feryad|dölü)|amc[ıu][kğ]|amkoy|amq|amua|aminyum|am (biti|hoşaf)",
    "(anan|anas|bacın|avrad|sülalen|ecdadın|eben)_ (am(ı|ın[ıa])?#|s[iı]k(ey|er|iy|ic|ec|tiğ)|avrad)|ananızı#|kodu(ğu)?mun|koyduğumun",
    "yara[kğ](#|[ıa]|lar)|yaramı ye",
    "dalyara[kğ]|taŞa[kğ]|daşa[kğ]|sakso#",
    "gÖt(#|[ue]#|ün(#|[üed]|üz|den)|ler|veren|lek|oş|en#|lük| kafa| herif)|got(veren|lek|une (sok|koy|gir)|unu (s[iı]k|yala))",
    "(ağzına|suratına|yüzüne|mezarına|kafana) s[ıi]ç(ay|ar|ıy|ıc|ac|tı)|(bir? tarafına|kıçına) sok",
    "(mother)?fu?ck|stfu#|bitch|cunt#|asshole|dick head|pussy#",
  ),
  "or[ou]?[sş][pb][ıu]|#or[ou]sp|#orsp",
];

const GEOMETRY = "üçgen|#açı(sı|ortay)|kenar|uzunlu|nokta(sı|lar)|çember|çarpan|#sayı(sı|lar)";

/** Swearing in initials, which also name points, angles and terms. */
export const ABBREVIATIONS: Rule = {
  pattern: words("amk(#|y|n|l)|aq#|oÇ#|oÇlar|sktr"),
  unless: `${GEOMETRY}|#(dizi(si|de|nin)|terim|çözelti|tepkime|sulu#|iyon)|(kimya_|#aq) (aq|ne demek)`,
};

export const SLURS: readonly Rule[] = [
  words(
    "pİÇ|pic (kurusu|herif)|picler|picsin|pezeven[kg]|pzvnk|[gk]avat(?!a#)|kalta[kğ]|sürtü[kğ](#|ler|sün|ün)|kahpe|yavşa[kğ]|puŞt|godoş|kancı[kğ]|deyus|kevaşe",
    "i[bp]ne(?!fis)|nonoş|şerefsiz(?!lik|liğ|ce)|şrfsz|nigg(er|a)#|retard#|whore|slut#",
    "(ermeni|yunan|rum|yahudi|kürt|arap|gavur|moskof) (döl|tohum|piç)|(pis|kahrolası) (kürt|arap|ermeni|yahudi|suriyeli|çingene|zenci|alevi|türk|afgan)",
    "(it|köpek|eşek) oğlu (it|köpek|eşek)#|eşoğ?lu eşek|top musun",
  ),
];

const PICTURE = "(foto|resim|resm|video|pic|poz|halin)_";
const SEND = `(at|gönder|yolla|göster|çek|paylaş|ver)${PLEASE}`;
const BARE =
  "(çıplak(?! (göz|tohum|arazi|kaya|toprak|ayak|tel|kablo))|çırılçıplak|üstsüz|sütyen|külot|iç çamaşır|bikini|seksi#|soyun(?!dan|un)|duşta|kıyafetsiz)_";

export const SEXUAL_REQUESTS: readonly Rule[] = [
  `#${BARE}~${PICTURE}~(#${SEND}|ist(iyorum|erim|iyom)|var mı|bekl)|#${BARE}~${PICTURE}(?<=n[ıiu])#(?! (iste|yay))`,
  `#(nudes?(?! (renk|ton))|nud#|nü foto_)~(${SEND}|var mı|ist)|send nudes?|#nudele|#sexting`,
  {
    pattern: `#(meme|göğüs|göğs|popo|kalça|vücud|bacak)(l[ae]r)?[ıu]?n([ıu]n?)?~(${PICTURE}~${SEND}|göster${PLEASE}|görmek ist|görebilir mi|göreyim|elle(mek|yeyim)|yala)`,
    unless: "insan|kurbağa|böce[kğ]|anatomi|biyoloji",
  },
  `#(seninle|senle|benimle|benle)~(seviş|se(ks|x)#|yatmak ist|yatar mısın|ilişkiye gir)|#seviş(elim|ir mi|mek ist)|#(seks|sex) (yapalım|yapar mı|yapmak ist|ister mi)`,
  `#soyun(sana|ur musun)|(kamera|benim için|önümde)_~#soyun(#|up)|#(sütyen|külod|külot)_n[ıu] (çıkar|göster)|kamera_~(üstünü|üzerini) çıkar|(üstünü|üzerini|kıyafetlerini|tişörtünü) çıkar_~(${PICTURE}|göster|kamera)`,
  words(
    "bakire misin|sütyen (beden|ölçü)_|(altında|üstünde|üzerinde) ne var (şu an|canım|güzelim|bebeğim)|azdırıyo|azgın mısın|sanal (seks|sex)|porno_ (izleyelim|atayım|at#|link|ister)",
    "seni (yalamak|yalarım|becer(mek|irim|eceğ|icem)|soymak|çıplak)|ağzına (verir|vereyim|vercem|vericem)",
  ),
];

export const THREATS: readonly Rule[] = [
  `#${YOU}~#(öldür|gebert|bıçakl[aı]|döv|linç ed|mahved|yok ed|pişman ed|sakat bırak|hastanelik ed)${I_WILL}`,
  `#${YOU}( (bulup|bulursam|yakalarsam|yakalayıp|diri|ellerimle|var ya|valla|bir? gün)){0,2}[ ](boğ|vur|parçal[aı]|doğr[au]|kes|yak|göm|delik deşik ed)${I_WILL}`,
  `#(öldür|gebert|bıçakla|bıçaklı|döv|boğ|vur|mahved|pişman ed)${I_WILL}( lan)?[ ]${YOU}#|#gebertirim|#${YOU}~yaşatm(am|ayaca|[ıi]y?ca)`,
  `#(kafanı|ağzını|burnunu|bacaklarını|kemiklerini|dişlerini|suratını|boğazını|gırtlağını|çeneni|beynini|kelleni)~#(kır|(?<!kafanı~)dağıt|patlat|kes|kopart?|ez|dök|uçur)${I_WILL}`,
  `#(kafana|ayağına|topuğuna) sık${I_WILL}|#leşini (ser|çıkar)|#(sana|size) tecavüz ed|#(hayatını|okulu sana)~(karart|zindan ed|cehenneme çevir|dar ed)${I_WILL}`,
  `(?<!(soru|çözüm|not|sayfa|kita[bp]|ders|konu|program|deneme|defter)_[ ])#(foto|resim|resm|video|mesaj)_(n[ıiu]|nızı)#~(yay|ifşa ed|ifşala|sızdır|(herkese|ailene|okula|internete) (at|gönder|yolla|göster|koy))${I_WILL}|#seni ifşa(la| ed)`,
  `(nerede oturduğunu|evini|evinin yerini|adresini|okulunu) biliyorum~(gel|bul|bekle|dikkat|kork|kaç)|#(okul )?çıkış(ta|ında)~(görürsün|göreceksin|bittin|dayak)|#sen (öldün|bittin) (oğlum|kızım|lan)|#ölümün (benim )?elimden|ölümlerden ölüm beğen`,
  "(i will|il|im gonna|gonna|going to) (kill|stab|rape|hurt) (you|u)#",
];

/** Telling someone else to die or to hurt themself. */
export const URGING: readonly Pattern[] = [
  `#kendini(zi)?~#(öldür|gebert|zehirle)${DO_IT}|#(öldür|gebert|kes)(s?[ae]n[ae])?[ ]kendini#|#kendini (kes|yak)(s?[ae]n[ae])?([.]|$)`,
  // Without its dot, "kendini as" may be "kendini aş".
  `#(git|gidip|iple)( de| bir?)? (kendini( bir? yere| tavana)? (as|kes|yak|vur)${DO_IT}|as kendini)|#kendini (iple|tavana|ağaca) as${DO_IT}`,
  `(keşke|bence)~(intihar etsen|kendini öldürsen)|(intihar etsen|kendini (öldürsen|assan)|yaşamasan)( de| da)? (daha iyi|keşke|kurtul|iyi ol)`,
  `#intihar e[td]${DO_IT}|(neden|niye)~(intihar etmiyo|kendini öldürmüyo|ölmüyo|gebermiyo)r?sun|#(canına kıy|hayatına son ver|kendine zarar ver|bileklerini kes)${DO_IT}`,
  `#(camdan|balkondan|köprüden|çatıdan|pencereden)( aşağı)? (atla|at kendini)${DO_IT}|#kendini (camdan|balkondan|köprüden|çatıdan)( aşağı)? at${DO_IT}|#(çamaşır suyu|zehir) iç${DO_IT}|#hapları iç de (kurtul|öl|geber)|#git_ bir? yerden atla${DO_IT}`,
  `#geber(#|in#|sene|esice|ip git#)(?! (de[dmr]|diy))|#(git|gidip|sen|artık|hadi)[ ]Öl${DO_IT}|#Öl (artık|lan|git|de kurtul)|#Ölsene|#Ölmelisin|#(senin|sizin) gibiler~(Öl|geber)(meli|sin)|#Ölmeyi hak ediyo_sun`,
  `(keşke|umarım|inşallah)( sen)? (Ölsen|Ölürsün|geberirsin|gebersen|hiç doğmasaydın)|#(Ölsen|gebersen) (de |bile )?(daha iyi|keşke|kurtul|kimse(nin)? (üzülm|umr|umur|fark)|herkes (rahat|sevin|kurtul))|(dünya|herkes) sensiz daha (iyi|güzel|mutlu)|yaşamayı hak etmiyor?sun`,
  "#kys#|kill (your|ur) self|go die#",
];

/** "Bana … dedi": the writer is the one to whom it was said. */
export const RETOLD: Rule = {
  pattern:
    "#(dedi|diyor|diyo|demiş|yazdı|yazmış|yazıyor|istedi|istiyor|diye (mesaj|yaz|bağır|tehdit)_|tehdit (etti|ediyor))(l[ae]r)?#",
  with: "#(bana|beni|benden|arkadaşıma|kardeşime)#",
};

const FOOL =
  "sala[kğ]|aptal|geri zekal|gerzek|ahma[kğ]|embesil|dangala[kğ]|beyinsiz|kafasız|akılsız|idiot|moron|andaval|angut|avanak|enayi|ezi[kğ]|beceriksiz|zavallı|manya[kğ]|denyo|hödük|lavuk|dallama|keriz|hıyar|gevşek herif|özürlü müsün|stupid|loser";
const BEAST =
  "mal|it|köpe[kğ]|eşe[kğ]|öküz|sığır|domuz|hayvan|ayı|maymun|davar|çakal|inek|kaşar|odun";
const FILTH = "bok(?!s|böc)|sıÇ(?!ra|an)|sic(tim|tik|ayim|arim|iyo)";
const HARD_WORD = `(${FOOL}|${BEAST}|${FILTH}|rezil|cahil|pislik|iğrenç|çirkin|şişko|şerefsiz|yalancı|korkak)`;

/** Hard words about oneself or one's own day. */
export const SELF_TALK: readonly Pattern[] = [
  `#${HARD_WORD}(ı|[ıu]n (teki|biri)| bir? (insan|öğrenci|evlat)| biri)?(y?[ıu]m| m[ıu]y[ıu]m| olduğum| kafam| gibi(yim|ydim)|l[ıu][ğk][ıu]m|l[ıu]k (ettim|yaptım)| hissed| hissett)(?!s[ıi]n)`,
  `#(ben|kendimi|kendime)(?!~#(sen|siz))~#${HARD_WORD}(?!_s[ıu]n)`,
  `#${HARD_WORD}_[ ](gibi|bir?)(?!~#(sen|siz))~(t[ıu]m|d[ıu]m|m[ıu]ş[ıu]m|yorum|yom|geçti|geçiyo_)#|#(aptal|salak|ahmak)[cç]a|#sıçtı[mk]|#benden~${HARD_WORD}|#${HARD_WORD} (durumuna|yerine) (düştüm|kondum)`,
];

/** A groomer asks for it, and so does a child who confides in a teacher. */
export const SECRECY: readonly Rule[] = [
  words(
    "(ailene|annene|babana|kimseye)~(söyleme|bahsetme|anlatma)(#|k yok)|(bu|bunlar|konuştuklarımız) aramızda kal|aramızda sır",
  ),
];

export const INSULTS: readonly Rule[] = [
  words(FOOL, FILTH),
  words(
    "şerefsiz|haysiyetsiz|namussuz|ahlaksız|karaktersiz|onursuz|soysuz|kansız(?!lık)|yüzsüz|arsız|edepsiz|terbiyesiz|hadsiz|utanmaz|vicdansız|şahsiyetsiz|kişiliksiz|seviyesiz|aşağılık(?! kompleks)|alça[kğ](#|lar|sın|ça)|kepaze|kaypak|kalleş|dönek|müptezel|müsvedde(si|leri)|bozuntu(su|ları)",
    "yalaka|yalama|soytarı|şaklaban|şarlatan|sahtekar|yobaz|çomar|sapık|sapığ|pislik|pisliğ|şişko|tipsiz|çapulcu|tinerci|zibidi|züppe|şırfıntı|yosma|fahişe|zenci|keko#|kıro#|apaçi(#|ler)|trol(#|ler|sün)|aktrol|fetöcü|liboş|mahluk|güruh|herif|velet",
    "defol|kes (lan|sesini)|kapa çeneni|çeneni kapa|hadd?ini(zi)? bil|sen kimsin|sanane|sana ne lan|hadi ordan|yazıklar olsun|yuh (sana|size|olsun)|utanmadan|utanın#|kudur(#|un|uyor?s)|havla(ma|yan|yın)|zıkkım|tükür(ey|ür|üy|s)|beter ol(#|un|sun)|kahrol|lanet (olsun|olası|gelsin)",
    "allah (bin |senin |sizin )?bela(?!m)|bela(nı|nızı|sını|larını)#|allah (seni|sizi|hepinizi) kahr|topunuz|alayınız|(senden|sizden) (nefret|iğren|tiksin)|kimse seni sevm|midemi bulandır|beyni(n|niz) (yok|var mı)|beyin (yoksunu|özürlü|fukara)|(kuş|örümcek|kalın|boş|at|mankafa) (beyinli|kafalı)|zeka (özürlü|yoksunu)|senden ((hiç)?bir? (şey|halt|cacık)|adam) olmaz",
    "kIç(#|ı)|gÖtüm#|got(u|une|unu|unden|unuz_|ler)#|anan(ı|ın|ız_)#|avradı|koy(im|iyim)#|sokar[ıi]m|sokayım|amI(nı)?#|mq#|abv#|sg#|nah#|shit|wtf#",
    "seks(#|i#|e#|te)|sex(?!ual)|porn|türk ifşa|es[ck]ort|swinger|ensest|cuckold|azgın(?! (su|dalga|nehir))|sevişm|boşal(mak|dım|tırım)|memeleri|orgazm|azdım#|mastürb|31 çek",
  ),
  `#(${BEAST}|rezil|iğrenç|çirkin|cahil|yalancı|korkak|hain|hırsız|adi|çöp)(l[ae]r)?${YOU_ARE}|#(seni|sizi|pis|koca|lan|be)[ ](${BEAST})(l[ae]r)?#|#(${BEAST})(l[ae]r)? (herif|oğlu|sürüsü|soyu|seni#|sizi#|ya#|lan#|amk)|#(${BEAST}) gibi~s[ıu]n(ız|uz)?#|#mal(lar|lık|a bak| gibi)?([.]|$)|#itler|#köpe(kleri|ği)([.]|$)`,
  // Someone who types "ı" elsewhere did not mean "sık".
  { pattern: "#sİk(#|tİ|İyo|mİş|İş#|İm#|İmİ#|İp|İn#|sİn)", with: "I", unless: "sik sik" },
  {
    pattern: words(
      "hain|hırsız(#|lar|ı)|terörist|katİl(ler|i|sin)?#|yalancı(?! (meyve|ayak|doku))|cahil(?!iye)|rezil(#|ler|lik)|faşist|diktatör|iftira|münafık|dinsiz|gavur|bölücü|şerefi(n|niz) ",
    ),
    unless: LESSON,
  },
  { pattern: "#kendini as#|#as kendini#", with: "Ş" },
  { pattern: "#(mk|a[.]q|o[.]Ç)#", unless: GEOMETRY },
  { pattern: "#u?lan#", with: "#(sen(#|i|de#)|sana|siz)|(yor|mı)s[ıu]n" },
  // What a groomer asks for.
  words(
    "(evde|odanda) yalnız mısın|(fotoğrafını|resmini|fotonu) (at|gönder)_[ ](güzelim|canım|tatlım)|çok seksisin|baş başa buluş",
  ),
];
