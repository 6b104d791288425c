import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Chip } from "@/components/ui/chip";

type Props<Item> = {
  items: readonly Item[];
  labelOf: (item: Item) => string;
  isChosen: (item: Item) => boolean;
  onChoose: (item: Item) => void;
};

/** One line of papers to choose from, which is left out when there is no choice. */
export function PaperChips<Item>({ items, labelOf, isChosen, onChoose }: Props<Item>) {
  const { t } = useTranslation();
  if (items.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("practiceExams.paper")}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4"
    >
      {items.map((item) => (
        <Chip
          key={labelOf(item)}
          label={labelOf(item)}
          chosen={isChosen(item)}
          onPress={() => onChoose(item)}
        />
      ))}
    </ScrollView>
  );
}
