import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/queries/use-server";

/** Floats at the bottom of its parent, on the screens that need the server. */
export function OfflinePill() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-6 items-center">
      <View role="alert" className="flex-row items-center gap-2 rounded-full bg-ink px-4 py-2">
        <Icon name="cloud-offline-outline" size={16} color="inverse" />
        <Text variant="label" color="inverse" maxFontSizeMultiplier={1.4}>
          {t("common.offline")}
        </Text>
      </View>
    </View>
  );
}
