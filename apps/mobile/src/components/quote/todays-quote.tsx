import { partOfDay } from "@gunbegun/domain/days";
import { THEME_NAMES } from "@gunbegun/domain/quote/theme-names";
import type { Sun } from "@gunbegun/domain/road/sun";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useTodaysQuote } from "@/hooks/use-config";
import { useClock, useToday } from "@/stores/clock-store";

import { QuoteHead } from "./quote-head";
import { Sky } from "./sky";

/** On a display lower than this, smaller type keeps the main button in view. */
const LOW_DISPLAY = 760;

type Props = { sun: Sun | undefined; canSave?: boolean; children?: ReactNode };

/** The day's quote on the hour's sky. Its children stand on the ground below. */
export function TodaysQuote({ sun, canSave, children }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const part = useClock(({ hour }) => partOfDay(hour));
  const quote = useTodaysQuote();
  const isLow = useWindowDimensions().height < LOW_DISPLAY;
  const label = t("quote.today", { theme: THEME_NAMES[quote.theme] });
  return (
    <Card bare>
      <Sky part={part} ground="card" sun={sun}>
        <View className="gap-3 px-4 pt-3.5">
          <QuoteHead day={today} quote={quote} label={label} canSave={canSave} />
          <Text variant={isLow ? "section" : "quote"}>{quote.text}</Text>
          {quote.author ? <Text color="quiet">{quote.author}</Text> : null}
        </View>
      </Sky>
      <View className="gap-3 px-4 pb-4 pt-1">{children}</View>
    </Card>
  );
}
