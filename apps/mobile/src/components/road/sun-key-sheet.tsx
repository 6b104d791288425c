import { SUNS } from "@gunbegun/domain/road/sun";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

import { SUN_NAMES } from "./describe";
import { SunMark } from "./sun-mark";

export function SunKeySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("road.key.title")} onClose={onClose}>
      <View className="flex-row">
        {SUNS.map((sun) => (
          <View key={sun} className="flex-1 items-center gap-1">
            <SunMark sun={sun} size={56} />
            <Text variant="fixed">{t(`road.key.${SUN_NAMES[sun]}`)}</Text>
          </View>
        ))}
      </View>
      <Text>{t("road.key.body")}</Text>
      <Text color="quiet">{t("road.key.calm")}</Text>
    </Sheet>
  );
}
