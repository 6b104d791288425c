import { APP_NAME } from "@gunbegun/domain/brand";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useNeedsUpdate } from "@/hooks/settings/use-needs-update";
import { APP_VERSION } from "@/services/app-version";

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsUpdate = useNeedsUpdate();
  return (
    <Section title={t("settings.about.title")}>
      <Text selectable variant="detail" color="quiet" className="-mt-2">
        {t("settings.about.version", { name: APP_NAME, version: APP_VERSION })}
      </Text>
      {needsUpdate && <Text variant="detail">{t("settings.update.body")}</Text>}
      <RowGroup>
        <Row
          icon="bug-outline"
          label={t("settings.errorLog.title")}
          onPress={() => navigation.navigate("ErrorLog")}
        />
      </RowGroup>
    </Section>
  );
}
