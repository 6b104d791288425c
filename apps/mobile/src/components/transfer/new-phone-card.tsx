import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useMonthTotals } from "@/hooks/road/use-totals";
import { useStored } from "@/hooks/use-stored";
import { dismissOffer, transferShelf } from "@/stores/transfer/transfer-store";

function Offer() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (useStored(transferShelf)?.isOfferAnswered !== false) return null;
  return (
    <Card tone="blue" className="gap-2">
      <Text variant="strong">{t("transfer.offer.title")}</Text>
      <Text variant="detail" color="quiet">
        {t("transfer.offer.body")}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="outline"
          label={t("transfer.offer.accept")}
          onPress={() => navigate("Transfer")}
        />
        <Button small variant="ghost" label={t("transfer.offer.decline")} onPress={dismissOffer} />
      </View>
    </Card>
  );
}

/** Says why an app that holds no study is empty, and offers the old phone's file. */
export function NewPhoneCard() {
  const months = useMonthTotals();
  return months && Object.keys(months).length === 0 ? <Offer /> : null;
}
