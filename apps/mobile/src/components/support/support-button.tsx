import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

export function SupportButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("Support")}
      className="min-h-11 max-w-full justify-center"
    >
      <View className="flex-row items-center gap-1.5 rounded-2xl bg-card px-3 py-1.5">
        <Icon name="heart-circle-outline" size={16} tone="blue" />
        <Text variant="detail" className="shrink font-semibold">
          {t("support.need")}
        </Text>
      </View>
    </Touchable>
  );
}
