import { BADGES, DAILY_POINT_CAP, POINTS, RANKS, type Badge } from "@gunbegun/domain/people/points";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconChip } from "@/components/ui/icon-chip";
import { Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { BADGE_MARKS } from "@/constants/badges";

export function RanksSheet({ own, onClose }: { own: Badge; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("people.profile.ranks")} onClose={onClose}>
      {BADGES.map((badge) => (
        <View key={badge} className="flex-row flex-wrap items-center gap-x-3">
          <IconChip {...BADGE_MARKS[badge]} size={40} />
          <View className="shrink grow basis-[8rem]">
            <Text variant="strong">{t(`people.badges.${badge}`)}</Text>
            <Text variant="detail" color="quiet">
              {RANKS[badge] > 0
                ? t("people.profile.points", { value: RANKS[badge] })
                : t("people.profile.start")}
            </Text>
          </View>
          {badge === own && (
            <Pill tone={BADGE_MARKS[badge].tone} label={t("people.profile.yours")} />
          )}
        </View>
      ))}
      <Text variant="detail" color="quiet">
        {t("people.profile.earning", { ...POINTS, cap: DAILY_POINT_CAP })}
      </Text>
      <Button variant="outline" label={t("common.ok")} onPress={onClose} />
    </Sheet>
  );
}
