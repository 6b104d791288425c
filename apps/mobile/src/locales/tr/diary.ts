export const diary = {
  mood: "Ruh hâli",
  moods: { bad: "Kötü", low: "Keyifsiz", ok: "İdare eder", good: "İyi", great: "Harika" },
} as const;
