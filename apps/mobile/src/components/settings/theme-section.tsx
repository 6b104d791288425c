import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/section";
import { Segmented } from "@/components/ui/segmented";
import { useStored } from "@/hooks/use-stored";
import { chooseTheme, THEME_CHOICES, themeShelf } from "@/stores/settings/theme-store";

export function ThemeSection() {
  const { t } = useTranslation();
  const choice = useStored(themeShelf) ?? "system";
  return (
    <Section title={t("settings.theme.title")}>
      <Segmented
        label={t("settings.theme.title")}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={choice}
        onChange={chooseTheme}
      />
    </Section>
  );
}
