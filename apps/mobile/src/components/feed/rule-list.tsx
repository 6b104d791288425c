import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SupportButton } from "@/components/support/support-button";
import { IconChip } from "@/components/ui/icon-chip";
import { RowGroup } from "@/components/ui/row";
import { Text } from "@/components/ui/text";

const RULES = [
  { id: "kind", icon: "heart", tone: "pink" },
  { id: "private", icon: "lock-closed", tone: "green" },
  { id: "topic", icon: "book", tone: "violet" },
  { id: "report", icon: "flag", tone: "orange" },
  { id: "help", icon: "call", tone: "blue" },
] as const;

export function RuleList() {
  const { t } = useTranslation();
  return (
    <>
      <Text color="quiet">{t("feed.rules.intro")}</Text>
      <RowGroup>
        {RULES.map(({ id, ...mark }) => (
          <View key={id} className="flex-row gap-3 px-4 py-3">
            <IconChip {...mark} />
            <View className="flex-1 gap-0.5">
              <Text variant="strong">{t(`feed.rules.${id}.title`)}</Text>
              <Text variant="detail" color="quiet">
                {t(`feed.rules.${id}.body`)}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
      <View className="items-start">
        <SupportButton />
      </View>
    </>
  );
}
