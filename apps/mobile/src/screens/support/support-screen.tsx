import type { GuidanceCard as Guidance } from "@gunbegun/domain/content";
import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { GuidanceCard } from "@/components/support/guidance-card";
import { HelpNumbers } from "@/components/support/help-numbers";
import { Card } from "@/components/ui/card";
import { Body, StackScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useConfig } from "@/hooks/use-config";
import { formatFullDate } from "@/locales/format";

/** `needsSupport` opens with a word to someone whose text matched the self-harm list. */
type Params = { card?: Guidance["id"]; needsSupport?: boolean };

export function SupportScreen({ route }: StaticScreenProps<Params | undefined>) {
  const { t } = useTranslation();
  const { guidance, review } = useConfig();
  const asked = guidance.find(({ id }) => id === route.params?.card);
  return (
    <StackScreen title={t("support.title")}>
      <Body>
        {route.params?.needsSupport && (
          <Card tone="blue" washed className="gap-2">
            <Text variant="section">{t("support.concern.title")}</Text>
            <Text>{t("support.concern.body")}</Text>
          </Card>
        )}
        {asked && <GuidanceCard card={asked} startsOpen />}
        <Section title={t("support.helpNow")}>
          <HelpNumbers />
          <Text color="quiet">{t("support.trustedAdult")}</Text>
          <Text variant="detail" color="quiet">
            {t("support.notWatched")}
          </Text>
        </Section>
        <Section title={t("support.guidance")}>
          {guidance.map((card) => card !== asked && <GuidanceCard key={card.id} card={card} />)}
          <Text variant="detail" color="quiet">
            {t("support.notCare")}
            {review &&
              ` ${t("support.reviewed", { ...review, date: formatFullDate(review.date) })}`}
          </Text>
        </Section>
      </Body>
    </StackScreen>
  );
}
