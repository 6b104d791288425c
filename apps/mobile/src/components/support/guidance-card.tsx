import type { GuidanceCard as Guidance } from "@gunbegun/domain/content";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconChip } from "@/components/ui/icon-chip";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Tone } from "@/constants/theme";

const LOOKS: Record<Guidance["id"], { icon: IconName; tone: Tone }> = {
  breathing: { icon: "leaf-outline", tone: "green" },
  sleep: { icon: "moon-outline", tone: "violet" },
  "day-before": { icon: "today-outline", tone: "cyan" },
  thoughts: { icon: "chatbubble-ellipses-outline", tone: "pink" },
};

type Props = { card: Guidance; startsOpen?: boolean };

export function GuidanceCard({ card, startsOpen = false }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(startsOpen);
  const { icon, tone } = LOOKS[card.id];
  return (
    <Card bare tone={tone}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} className="gap-2 p-4">
        <View className="flex-row items-center gap-3">
          <IconChip icon={icon} tone={tone} />
          <Text variant="strong" className="flex-1">
            {card.title}
          </Text>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="quiet" />
        </View>
        <Text color="quiet">{card.summary}</Text>
      </Touchable>
      {isOpen && (
        <View className="gap-3 px-4 pb-4">
          {card.tips.map((tip) => (
            <Text key={tip} className="border-l-2 border-line pl-3">
              {tip}
            </Text>
          ))}
        </View>
      )}
      {card.id === "breathing" && (
        <Button
          variant="outline"
          label={t("support.breathing.open")}
          onPress={() => navigation.navigate("Breathing")}
          className="mx-4 mb-4"
        />
      )}
    </Card>
  );
}
