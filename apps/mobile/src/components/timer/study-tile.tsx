import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconChip } from "@/components/ui/icon-chip";
import { Text } from "@/components/ui/text";

const LOOKS = {
  Pomodoro: { icon: "timer", tone: "orange" },
  Music: { icon: "musical-notes", tone: "cyan" },
  Library: { icon: "library", tone: "green" },
  Diary: { icon: "journal", tone: "violet" },
} as const;

/** Two share a line, until large text makes one too wide for that. */
export function StudyTile({ screen }: { screen: keyof typeof LOOKS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = LOOKS[screen];
  const basis = useWindowDimensions().fontScale > 1.2 ? "basis-full" : "basis-[8rem]";
  return (
    <Card
      tone={tone}
      washed={screen === "Pomodoro"}
      onPress={() => navigation.navigate(screen)}
      className={`grow gap-4 ${basis}`}
    >
      <IconChip icon={icon} tone={tone} size={44} />
      <View className="gap-1">
        <Text variant="section">{t(`library.hub.${screen}.title`)}</Text>
        <Text variant="detail" color="quiet">
          {t(`library.hub.${screen}.detail`)}
        </Text>
      </View>
    </Card>
  );
}
