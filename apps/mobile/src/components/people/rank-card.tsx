import { nextRank, POINTS } from "@gunbegun/domain/people/points";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconChip } from "@/components/ui/icon-chip";
import { Text } from "@/components/ui/text";
import { BADGE_MARKS } from "@/constants/badges";
import { useUser } from "@/hooks/account/use-user";
import { useTone } from "@/hooks/use-theme";

import { RanksSheet } from "./ranks-sheet";

export function RankCard() {
  const { t } = useTranslation();
  const { badge, points } = useUser();
  const [isOpen, setOpen] = useState(false);
  const mark = BADGE_MARKS[badge];
  const { fill } = useTone(mark.tone);
  const next = nextRank(points);
  return (
    <>
      <Card tone={mark.tone} washed onPress={() => setOpen(true)} className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconChip {...mark} size={48} />
          <View className="flex-1">
            <Text variant="quote">{t(`people.badges.${badge}`)}</Text>
            <Text variant="label" color="quiet">
              {points > 0
                ? t("people.profile.points", { value: points })
                : t("people.profile.noPoints", { value: POINTS.post })}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="quiet" />
        </View>
        <View aria-hidden className="h-2 overflow-hidden rounded-full bg-line">
          <View
            className="h-2 rounded-full"
            style={{ width: `${(next?.progress ?? 1) * 100}%`, backgroundColor: fill }}
          />
        </View>
        <Text variant="detail" color="quiet">
          {next
            ? t("people.profile.next", {
                badge: t(`people.badges.${next.badge}`),
                value: next.pointsLeft,
              })
            : t("people.profile.top")}
        </Text>
      </Card>
      {isOpen && <RanksSheet own={badge} onClose={() => setOpen(false)} />}
    </>
  );
}
