import type { DatedQuote } from "@gunbegun/domain/quote/quote";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Later } from "@/components/ui/later";
import { Pill } from "@/components/ui/pill";

import { SaveButton } from "./save-button";
import { ShareSheet } from "./share-sheet";

type Props = DatedQuote & { label: string; canSave?: boolean };

/** The line above a quote: what it is, and the ways to keep it. */
export function QuoteHead({ day, quote, label, canSave = true }: Props) {
  const { t } = useTranslation();
  const [isSharing, setSharing] = useState(false);
  return (
    <View className="-my-2 -mr-2.5 min-h-11 flex-row items-center">
      <View className="flex-1 flex-row py-2">
        <Pill tone="amber" label={label} />
      </View>
      <Later>
        {canSave && <SaveButton day={day} quote={quote} />}
        <IconButton
          icon="share-outline"
          label={t("quote.share.open")}
          onPress={() => setSharing(true)}
        />
      </Later>
      {isSharing && <ShareSheet quote={quote} onClose={() => setSharing(false)} />}
    </View>
  );
}
