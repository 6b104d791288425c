import type { Pattern } from "./patterns";

const LITERATURE =
  "roman(?!ti[kz]|ya)|öykü|hikayede|hikayenin|şiir(#|i#|ler|de|ind)|şair|yazar(ı|lar|#(?! m[ıi]))|eser(i|ler|de)|karakter(?!im|siz)|kahraman|edebiyat(ta|ın|çı)|tanzimat|fünun|divan|tiyatro|trage|trajedi|destan|mitoloji|kita[bp](ın|ta|ında)|film(de|in)|dizi(de|nin)|paragrafta|metinde|parçada";
const BOOKS =
  "bihter|behlül|memnu|dilber|sergüzeşt|beşir fua|werther|karenina|bovary|romeo|juliet|hamlet|ophelia|tutunamayan|selim ışık|martin eden|zweig|woolf|plath|marmara#|hemingway|zebercet|anayurt|ahmet cemil|fitnat|mahpeyker|raskolnikov|van gogh|gökalp";
const HISTORY =
  "tarihte|padişah|sultan|imparator|osmanlı|savaşı|cephe|isyanı#|antlaşma|yüzyıl|hitler|kleopatra|hanibal|abdülaziz|samuray|kamikaze";
const SCIENCE =
  "felsefe(de|si)|filozof|sokrates|seneca|camus|sisifos|sosyolo|durkheim|hücre|apoptoz|lizozom|otoliz|organel|bakteri|canlılar|balina|akrep";

/** Signs that a text is about a book or a lesson, where death and villains are subject matter. */
export const LESSON: Pattern = `#(${LITERATURE}|${BOOKS}|${HISTORY}|${SCIENCE})`;
