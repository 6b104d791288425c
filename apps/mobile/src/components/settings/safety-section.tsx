import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { useCommunityIsOn } from "@/hooks/account/use-user";

export function SafetySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCommunity = useCommunityIsOn();
  return (
    <Section title={t("settings.safety.title")}>
      <RowGroup>
        <Row
          icon="heart-outline"
          tone="blue"
          label={t("settings.safety.support")}
          onPress={() => navigation.navigate("Support")}
        />
        {hasCommunity && (
          <Row
            icon="reader-outline"
            label={t("settings.safety.rules")}
            onPress={() => navigation.navigate("Rules")}
          />
        )}
        {hasCommunity && (
          <Row
            icon="ban-outline"
            label={t("settings.safety.blocked")}
            onPress={() => navigation.navigate("Blocked")}
          />
        )}
        <Row
          icon="lock-closed-outline"
          label={t("account.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </RowGroup>
    </Section>
  );
}
