import { cleanText, fold } from "../text";

/** The server's page that deletes an account without the app. */
export const DELETION_PATH = "/delete-account";

/** The word that confirms a deletion, however a keyboard or a caps lock spells it. */
export const confirmsDeletion = (typed: string): boolean => fold(cleanText(typed)) === "sil";
