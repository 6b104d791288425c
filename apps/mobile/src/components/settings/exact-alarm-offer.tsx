import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useExactAlarmOffer } from "@/hooks/reminders/use-exact-alarm-offer";

/** Shown only on an Android phone that would delay the round's alert. */
export function ExactAlarmOffer() {
  const { t } = useTranslation();
  const { isOffered, accept, decline } = useExactAlarmOffer();
  if (!isOffered) return null;
  return (
    <Card tone="blue" className="gap-2">
      <Text variant="strong">{t("reminders.exact.title")}</Text>
      <Text variant="detail" color="quiet">
        {t("reminders.exact.body")}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button small variant="outline" label={t("reminders.exact.accept")} onPress={accept} />
        <Button small variant="ghost" label={t("reminders.exact.decline")} onPress={decline} />
      </View>
    </Card>
  );
}
