import type { Theme } from "./quote";

/** As the app and the review sheet show them. */
export const THEME_NAMES: Record<Theme, string> = {
  starting: "Başlamak",
  focus: "Odak",
  mistakes: "Hatalar",
  patience: "Sabır",
  rest: "Dinlenmek",
  anxiety: "Kaygı",
  "self-trust": "Kendine güven",
  friendship: "Arkadaşlık",
};
