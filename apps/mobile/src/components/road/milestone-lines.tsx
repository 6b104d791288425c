import type { DatedMilestone } from "@gunbegun/domain/road/milestones";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatDay } from "@/locales/format";

import { formatCount } from "./describe";

function MilestoneLine({ kind, value, day }: DatedMilestone) {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name="flag" size={12} tone="amber" />
      <Text variant="detail" color="quiet" className="shrink">
        {t(`road.milestone.name.${kind}`, { value: formatCount(value), day: formatDay(day) })}
      </Text>
    </View>
  );
}

export function MilestoneLines({ milestones }: { milestones: readonly DatedMilestone[] }) {
  if (milestones.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {milestones.map((milestone) => (
        <MilestoneLine key={milestone.kind + milestone.value} {...milestone} />
      ))}
    </View>
  );
}
