import type { Quote } from "@gunbegun/domain/quote/quote";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useStored } from "@/hooks/use-stored";
import { haptics } from "@/services/haptics";
import { useToday } from "@/stores/clock-store";
import { savedQuoteShelf, toggleSavedQuote } from "@/stores/quote-store";

export function SaveButton({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const today = useToday();
  const isSaved = useStored(savedQuoteShelf)?.some((saved) => saved.quote.id === quote.id);
  return (
    <IconButton
      icon={isSaved ? "heart" : "heart-outline"}
      color={isSaved ? "accent" : "ink"}
      label={t(isSaved ? "quote.unsave" : "quote.save")}
      onPress={() => {
        haptics.select();
        void toggleSavedQuote(quote, today);
      }}
    />
  );
}
