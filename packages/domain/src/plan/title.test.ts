import { expect, test } from "vitest";

import { readTitle, retitle } from "./title";

test.for([
  ["40 paragraf sorusu", "Türkçe", 40],
  ["40 PARAGRAF SORUSU", "Türkçe", 40],
  ["Paragraf, 20 soru", "Türkçe", 20],
  ["paragraf 20", "Türkçe", 20],
  ["30 problem", "Matematik", 30],
  ["20 tane paragraf çöz", "Türkçe", 20],
  ["TÜRKÇE 40SORU", "Türkçe", 40],
  ["turkce dil bilgisi 25 soru", "Türkçe", 25],
  ["Dil bilgisi tekrarı", "Türkçe", undefined],
  ["MATEMATİK 50 SORU", "Matematik", 50],
  ["MATEMATIK 50 SORU", "Matematik", 50],
  ["mat'tan 60 soru çöz", "Matematik", 60],
  ["matematikten elli soru", "Matematik", 50],
  ["yirmi beş fizik sorusu", "Fizik", 25],
  ["Yüz yirmi soru", null, 120],
  ["üç soru çöz", null, 3],
  ["mat 50", "Matematik", 50],
  ["40 mat", "Matematik", 40],
  ["geo 15 soru", "Geometri", 15],
  ["cografya 20 soru", "Coğrafya", 20],
  ["İNGİLİZCE 80 soruluk test", "İngilizce", 80],
  ["40 yeni nesil matematik sorusu", "Matematik", 40],
  ["30 adet türev soru", "Matematik", 30],
  ["Fiziği tekrar et", "Fizik", undefined],
  ["kimya 20-30 soru", "Kimya", 20],
  ["Biyo 3x20 soru", "Biyoloji", 60],
  ["Türev test 20 soru", "Matematik", 20],
  ["Tarih soru sayısı: 32", "Tarih", 32],
  ["20 paragraf + 20 problem", null, 40],
  ["Mat 30 soru, fizik 20 soru", null, 50],
  ["Edebiyat tarihi", "Edebiyat", undefined],
  ["Kimya: elektrik ve enerji", "Kimya", undefined],
  ["09:00-10:30 Fizik 40 soru", "Fizik", 40],
  ["45 dk 30 soru", null, 30],
  ["3 sayfa 20 soru", null, 20],
  ["Test 3 20 soru", null, 20],
  ["2023 TYT 40 soru", null, 40],
  ["12. sınıf fizik 25 soru", "Fizik", 25],
  ["345 TYT matematik 30 soru", "Matematik", 30],
  ["Dershane", "Dershane", undefined],
  ["dersane 14.00-18.00", "Dershane", undefined],
  ["Dershane kimya ödevi", "Kimya", undefined],
  ["ETÜT", "Etüt", undefined],
  ["TYT denemesi", "Deneme", undefined],
  ["Matematik branş denemesi", "Matematik", undefined],
] as const)("%j is %s with a target of %s", ([title, subject, questionTarget]) => {
  expect(readTitle(title, "YKS")).toEqual({ subject, questionTarget });
});

test.for([
  ["Test 3 - 40 soru", 40],
  ["Test 3-40 soru", 40],
  ["Deneme 5 - 40 soru", 40],
  ["Mat 2 - 40 soru", 40],
  ["Sayfa 45 - 20 soru", 20],
  ["Sayfa 12 - 20 soru", 20],
  ["09:00 - 40 soru mat", 40],
  ["09:00 - 10:30 - 40 soru", 40],
  ["Test 15 - 20 soru", 20],
  ["Fizik 11 - 20 soru", 20],
  ["Test 3 - 20 paragraf", 20],
  ["Test 3 - 20-30 soru", 20],
  ["kimya 20 - 30 soru", 20],
  ["8-10 soru", 8],
  ["100 soru: 50 mat, 50 türkçe", 100],
  ["100 soru - 50 mat, 50 türkçe", 100],
  ["100 soru: 50 mat, 30 türkçe", 100],
  ["40 soru (20 mat 20 geo)", 40],
  ["40 soru mat (20 problem, 20 geo)", 40],
  ["40 soru (20 mat 20 geo) + 20 paragraf", 60],
  ["20 mat 20 geo toplam 40 soru", 40],
  ["20 paragraf + 20 problem = 40 soru", 40],
  ["40 mat, 20 fizik, 20 kimya", 80],
  ["Mat: 40 soru, fizik: 20 soru, kimya: 20 soru", 80],
  ["Mat (40 soru) fizik (20 soru)", 60],
  ["40 soru (+20 paragraf)", 60],
] as const)("%j has a target of %s", ([title, target]) => {
  expect(readTitle(title, "YKS").questionTarget).toBe(target);
});

test.for([
  "sayfa 112 - 135 problem",
  "Sayfa 12-35 soru çözümü",
  "Test 1 - 5 soru çözümü",
  "Test 1-10 paragraf",
  "2023 TYT soruları",
  "2024 çıkmış soru",
  "2022 AYT matematik sorusu",
  "Son 10 yılın çıkmış soruları",
  "Sayfa 40 soruları",
  "sayfa 45 soru 3",
  "s. 120 soru çözümü",
  "40 sayfa kitap oku",
  "20 sayfa paragraf",
  "sayfa 120-135 problem",
  "11. sınıf fizik sorusu",
  "12 sınıf matematik sorusu",
  "10 fizik",
  "Fizik 10",
  "5. soru",
  "15'inci soru",
  "Test 5 soru çözümü",
  "Test 12 paragraf",
  "Paragraf test 15",
  "3 test paragraf",
  "Mat 2 soru çözümü",
  "4 işlem soru çözümü",
  "345 soru bankası",
  "345 matematik soru bankası",
  "345 mat",
  "8 soru tipi",
  "1-20 arası sorular",
  "2 saat soru çözümü",
  "30 dk paragraf",
  "30 dakikalık problem",
  "50 kelime ezberle",
  "Bir paragraf yaz",
  "14:30 soru çözümü",
  "5000 soru",
])("%j has no target", (title) => {
  expect(readTitle(title, "YKS").questionTarget).toBeUndefined();
});

test.for(["Sınav tarihini öğren", "Fiziksel aktivite", "Dinlen", "Dinleme yap", "Matara al"])(
  "%j has no subject",
  (title) => expect(readTitle(title, "YKS").subject).toBeNull(),
);

test.for([
  ["fen 20 soru", "Fen Bilimleri"],
  ["Basınç testi", "Fen Bilimleri"],
  ["inkilap tekrar", "İnkılap Tarihi"],
  ["Tarih 10 soru", "İnkılap Tarihi"],
  ["Üçgenler", "Matematik"],
  ["Felsefe", null],
] as const)("for the LGS, %j is %s", ([title, subject]) => {
  expect(readTitle(title, "LGS").subject).toBe(subject);
});

test("what was read follows a new title, and what was chosen or never read stays", () => {
  const read = { title: "20 paragraf", subject: "Türkçe", questionTarget: 20, pomodoroTarget: 0 };
  expect(retitle(read, "30 problem", "YKS")).toMatchObject({
    subject: "Matematik",
    questionTarget: 30,
  });
  const old = { title: "20 paragraf", subject: null, pomodoroTarget: 0 };
  expect(retitle(old, "20 paragraf!", "YKS")).toEqual({ ...old, title: "20 paragraf!" });
});
