export const plan = {
  leftovers: {
    title: "Önceki günlerden kalanlar",
    body: "İstersen bugüne al, istersen bırak. İkisi de olur.",
    take: "Bugüne al",
    takeOne: "Bugüne al: {{title}}",
    letGoOne: "Bırak: {{title}}",
    takeAll: "Hepsini bugüne al",
    letGoAll: "Hepsini bırak",
    more: "{{value}} görev daha göster",
    wasLetGo: "Tamam, bunu bir daha sormayacağız.",
    wereLetGo: "Tamam, bunları bir daha sormayacağız.",
  },
} as const;
