import type { Quote } from "@gunbegun/domain/quote/quote";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";

import { SaveButton } from "./save-button";
import { ShareSheet } from "./share-sheet";

type Props = {
  quote: Quote;
  /** Today's quote on Home, which is the card that matters most. */
  featured?: boolean;
  /** Its step. */
  children?: ReactNode;
};

export function QuoteCard({ quote, featured, children }: Props) {
  const { t } = useTranslation();
  const [isSharing, setSharing] = useState(false);
  const theme = t(`quote.themes.${quote.theme}`);
  return (
    <Card tone="amber" washed={featured} className="gap-3">
      <View className="-my-2 -mr-2.5 flex-row items-center">
        <View className="flex-1 flex-row py-2">
          <Pill tone="amber" label={featured ? t("quote.today", { theme }) : theme} />
        </View>
        <SaveButton quote={quote} />
        <IconButton
          icon="share-outline"
          label={t("quote.share.open")}
          onPress={() => setSharing(true)}
        />
      </View>
      <Text variant={featured ? "quote" : "section"}>{quote.text}</Text>
      {quote.author ? <Text color="quiet">{quote.author}</Text> : null}
      {children}
      {isSharing && <ShareSheet quote={quote} onClose={() => setSharing(false)} />}
    </Card>
  );
}
