// A number keeps what makes it a time, a range or an ordinal: 09:00, 20-30, 12.
const WORD = /\d+(?:(?:[.,:/]|\s?[-–x×]\s?)\d+)*(?:\.|['’]?[iu]?nc[iu]\b)?|[a-z]+/g;

export const wordsOf = (folded: string): string[] => folded.match(WORD) ?? [];
