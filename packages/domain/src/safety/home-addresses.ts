const DISTRICT = /\b(?:mahallesi|mah\b|mh\b)/;
const STREET = /\w\.? (?:sokak\b|sokag|sokakta|sok\b|sk\b|cadde(?:si|de)?|cad\b|cd\b|bulvar|blv\b)/;
const BUILDING = /\w (?:apartman|apt\b|ap\b|sitesi|evleri|konutlari|rezidans|blok(?:ta)?\b)/;
const DOOR =
  /\b(?:no|nu|numara|daire|kat|d)\b ?[:.]? ?\d|\d\.? ?(?:numara|nolu|kat\b|daire\b)|\b\d{1,3}\/\d{1,2}\b/;
const PARTS = [DISTRICT, STREET, BUILDING, DOOR];

const NUMBERED_DOOR = new RegExp(
  `(?:${STREET.source}|${BUILDING.source}|${DISTRICT.source})[a-z]{0,5}[ .,]{1,3}(?:no|numara|daire)\\b ?[:.]? ?\\d`,
);
const HOME =
  /\b(?:adres(?:im|imiz|\b)|evim|bizim ev|bize gel|oturuyo(?:rum|ruz|m)|kaliyorum|yasiyorum|beklerim|gelin\b|gel\b)/;
/** Streets and flats also fill maths problems. */
const PROBLEM = /\b(?:kac|hangi|buna gore|olasilig|paralel)/;

/** Whether folded text says where someone lives, closely enough to find the door. */
export function hasHomeAddress(folded: string): boolean {
  if (NUMBERED_DOOR.test(folded)) return true;
  const parts = PARTS.filter((part) => part.test(folded)).length;
  return HOME.test(folded) ? parts >= 2 : parts >= 3 && !PROBLEM.test(folded);
}
