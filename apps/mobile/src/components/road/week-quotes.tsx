import { mondayOf, type Day } from "@gunbegun/domain/days";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useStored } from "@/hooks/use-stored";
import { savedQuoteShelf } from "@/stores/quote-store";

export function WeekQuotes({ monday }: { monday: Day }) {
  const { t } = useTranslation();
  const saved = useStored(savedQuoteShelf)?.filter(({ day }) => mondayOf(day) === monday);
  if (!saved?.length) return null;
  return (
    <Section title={t("road.week.quotes")}>
      {saved.map(({ quote }) => (
        <Card key={quote.id} tone="amber" className="gap-1">
          <Text variant="strong">{quote.text}</Text>
          {quote.author ? (
            <Text variant="detail" color="quiet">
              {quote.author}
            </Text>
          ) : null}
        </Card>
      ))}
    </Section>
  );
}
