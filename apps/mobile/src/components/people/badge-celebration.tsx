import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconChip } from "@/components/ui/icon-chip";
import { UnaskedSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { BADGE_MARKS } from "@/constants/badges";
import { useNewBadge } from "@/hooks/people/use-new-badge";

export function BadgeCelebration() {
  const { t } = useTranslation();
  const { badge, dismiss } = useNewBadge();
  if (!badge) return null;
  return (
    <UnaskedSheet title={t("people.celebration.title")} onClose={dismiss}>
      <View className="items-center gap-3 py-4">
        <IconChip {...BADGE_MARKS[badge]} size={96} />
        <Text variant="title" className="text-center">
          {t(`people.badges.${badge}`)}
        </Text>
        <Text color="quiet" className="text-center">
          {t("people.celebration.body")}
        </Text>
      </View>
      <Button label={t("common.ok")} onPress={dismiss} />
    </UnaskedSheet>
  );
}
