import type { DatedQuote } from "@gunbegun/domain/quote/quote";
import { isStepAhead } from "@gunbegun/domain/quote/step";
import { THEME_NAMES } from "@gunbegun/domain/quote/theme-names";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useStep } from "@/hooks/quote/use-step";

import { QuoteHead } from "./quote-head";
import { StepText } from "./step-text";

/** A past or saved quote, which lends its step to today. */
export function QuoteCard({ day, quote }: DatedQuote) {
  const { t } = useTranslation();
  const { state, needsTick, start, tick } = useStep(quote);
  const action = needsTick
    ? ({ icon: "checkmark", label: t("quote.step.didIt"), onPress: tick } as const)
    : ({ icon: "play", label: t("quote.step.borrow"), onPress: start } as const);
  return (
    <Card tone="amber" className="gap-3">
      <QuoteHead day={day} quote={quote} label={THEME_NAMES[quote.theme]} />
      <Text variant="section">{quote.text}</Text>
      {quote.author ? <Text color="quiet">{quote.author}</Text> : null}
      <StepText step={quote.step} state={state} />
      {isStepAhead(state) && <Button small variant="outline" className="self-start" {...action} />}
    </Card>
  );
}
