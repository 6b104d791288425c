import type { DatedQuote } from "@gunbegun/domain/quote/quote";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useStored } from "@/hooks/use-stored";
import { haptics } from "@/services/haptics";
import { offerUndo } from "@/services/undo";
import { savedQuoteShelf, saveQuote, unsaveQuote } from "@/stores/quote-store";

export function SaveButton({ day, quote }: DatedQuote) {
  const { t } = useTranslation();
  const saved = useStored(savedQuoteShelf)?.find((entry) => entry.quote.id === quote.id);

  async function toggle() {
    haptics.select();
    if (!saved) await saveQuote({ day, quote });
    else if (await unsaveQuote(quote)) offerUndo(t("quote.unsaved"), () => saveQuote(saved));
  }

  return (
    <IconButton
      icon={saved ? "heart" : "heart-outline"}
      label={t(saved ? "quote.unsave" : "quote.save")}
      onPress={toggle}
    />
  );
}
