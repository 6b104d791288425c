import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconChip } from "@/components/ui/icon-chip";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useNewMilestones } from "@/hooks/road/use-new-milestones";
import { putMilestonesAway } from "@/stores/road/road-store";

import { formatCount } from "./describe";

/** Tells of a milestone once, for the rest of that day. Otherwise it draws nothing. */
export function MilestoneCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const milestones = useNewMilestones();
  if (milestones.length === 0) return null;
  return (
    <Card bare washed tone="amber" className="flex-row items-start">
      <Touchable
        onPress={() => navigation.navigate("Road")}
        className="flex-1 flex-row items-start gap-3 py-3.5 pl-4"
      >
        <IconChip icon="flag" tone="amber" size={40} />
        <View className="flex-1">
          <Text variant="detail" color="quiet">
            {t("road.milestone.title")}
          </Text>
          {milestones.map(({ kind, value }) => (
            <Text key={kind} variant="strong">
              {t(`road.milestone.said.${kind}`, { value: formatCount(value) })}
            </Text>
          ))}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="quiet"
        label={t("road.milestone.dismiss")}
        onPress={putMilestonesAway}
      />
    </Card>
  );
}
