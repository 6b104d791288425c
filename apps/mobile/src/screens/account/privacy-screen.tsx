import { DELETION_PATH } from "@gunbegun/domain/account/deletion";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Body, StackScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useConfig } from "@/hooks/use-config";
import { API_URL } from "@/services/api/address";

const TOPICS = ["phone", "server", "audience", "outside", "choices", "afterDeletion"] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { operator } = useConfig();
  return (
    <StackScreen title={t("account.privacy.title")}>
      <Body>
        <Card tone="green" washed className="gap-2">
          <Text variant="section">{t("account.privacy.headline")}</Text>
          <Text>{t("account.privacy.summary")}</Text>
        </Card>
        {TOPICS.map((topic) => (
          <Section key={topic} title={t(`account.privacy.${topic}.title`)}>
            {t(`account.privacy.${topic}.points`, { returnObjects: true }).map((point) => (
              <Text key={point} color="quiet">
                {point}
              </Text>
            ))}
          </Section>
        ))}
        <Section title={t("account.privacy.operator.title")}>
          <Text selectable color="quiet">
            {operator
              ? t("account.privacy.operator.named", operator)
              : t("account.privacy.operator.unnamed")}
          </Text>
          <Text selectable color="quiet">
            {t("account.privacy.withoutApp", { address: `${API_URL}${DELETION_PATH}` })}
          </Text>
        </Section>
      </Body>
    </StackScreen>
  );
}
