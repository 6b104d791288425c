import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { tr } from "./tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

const i18n = createInstance();

// A Turkish noun stays singular after a number, so no string needs the plural rules that Hermes lacks.
void i18n.use(initReactI18next).init({
  lng: "tr",
  resources: { tr: { translation: tr } },
  initAsync: false,
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components use `useTranslation`. */
export const { t } = i18n;
