import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconChip } from "@/components/ui/icon-chip";
import { RowGroup } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useConfig } from "@/hooks/use-config";
import { dial } from "@/services/dialer";

export function HelpNumbers() {
  const { t } = useTranslation();
  return (
    <RowGroup tone="blue">
      {useConfig().supportContacts.map(({ label, number, note }) => (
        <Touchable
          key={number}
          aria-label={t("support.call", { label, number })}
          accessibilityHint={note}
          onPress={() => dial(number)}
          className="flex-row items-center gap-3 p-4"
        >
          <View className="flex-1">
            <Text variant="quote" selectable className="self-start">
              {number}
            </Text>
            <Text variant="strong">{label}</Text>
            <Text variant="detail" color="quiet">
              {note}
            </Text>
          </View>
          <IconChip icon="call" tone="blue" size={44} />
        </Touchable>
      ))}
    </RowGroup>
  );
}
