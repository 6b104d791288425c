export const support = {
  need: "Desteğe ihtiyacın var mı?",
  title: "Destek",
  concern: {
    title: "Zor bir zamandan geçiyor olabilirsin",
    body: "Öyleyse bunu tek başına taşımak zorunda değilsin. Şimdi güvendiğin birine söyle ya da aşağıdaki numaralardan birini ara. Başkası için endişeleniyorsan da arayabilirsin.",
  },
  helpNow: "Şimdi yardım al",
  call: "{{label}}: {{number}} numarasını ara",
  dialFailed: "Arama başlatılamadı. Bir telefondan {{number}} numarasını arayabilirsin.",
  trustedAdult:
    "Acil değilse güvendiğin bir yetişkinle ya da okulundaki rehber öğretmenle konuşmak iyi bir ilk adım.",
  notWatched:
    "Toplulukta yazılanları kimse anlık olarak izlemiyor. Acil bir durumda oradan yanıt bekleme, ara.",
  guidance: "Kaygı bastırdığında",
  notCare: "Bu öneriler bir uzmanla konuşmanın yerini tutmaz.",
  reviewed: "İçerik, {{title}} {{name}} gözetiminde hazırlandı ({{date}}).",
  breathing: {
    open: "Birlikte nefes alalım",
    title: "Nefes",
    in: "Nefes al",
    out: "Yavaşça ver",
    hint: "Daire büyürken burnundan al, küçülürken ağzından ver. Başın dönerse bırak.",
    count: "{{value}}. nefes",
    done: "Bitirdim",
  },
} as const;
