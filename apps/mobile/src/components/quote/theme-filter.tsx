import { THEMES, type Theme } from "@gunbegun/domain/quote/quote";
import { THEME_NAMES } from "@gunbegun/domain/quote/theme-names";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Chip } from "@/components/ui/chip";

type Props = { theme: Theme | null; onChange: (theme: Theme | null) => void };

export function ThemeFilter({ theme, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {[null, ...THEMES].map((each) => (
        <Chip
          key={each ?? "all"}
          label={each ? THEME_NAMES[each] : t("quote.archive.allThemes")}
          chosen={each === theme}
          onPress={() => onChange(each)}
        />
      ))}
    </ScrollView>
  );
}
