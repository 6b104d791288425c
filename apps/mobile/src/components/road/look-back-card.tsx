import { mondayOf, type Day } from "@gunbegun/domain/days";
import { weekToLookBackOn } from "@gunbegun/domain/road/week";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useWeek } from "@/hooks/road/use-week";
import { useStored } from "@/hooks/use-stored";
import { useClock, useToday } from "@/stores/clock-store";
import { noteLookBack, roadShelf } from "@/stores/road/road-store";

import { describeWeek } from "./describe";
import { WeekSuns } from "./week-suns";

function LookBack({ monday }: { monday: Day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const week = useWeek(monday);
  // A week without a sun is not held up to the student.
  if (!week?.daysStudied) return null;

  function open() {
    navigation.navigate("Week", { day: monday });
    void noteLookBack(monday);
  }

  return (
    <Card washed tone="amber" className="gap-3">
      <View className="flex-row items-start">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="strong">
            {t("road.lookBack.title")}
          </Text>
          <Text variant="detail" color="quiet">
            {describeWeek(week)}
          </Text>
        </View>
        <IconButton
          icon="close"
          color="quiet"
          label={t("road.lookBack.dismiss")}
          onPress={() => noteLookBack(monday)}
          className="-mr-3 -mt-3"
        />
      </View>
      {/* On Sunday, Home already has these suns. */}
      {monday !== mondayOf(today) && <WeekSuns week={week} />}
      <Button small variant="outline" label={t("road.lookBack.open")} onPress={open} />
    </Card>
  );
}

/** Offers the week from Sunday evening through Monday, once. Otherwise it draws nothing. */
export function LookBackCard() {
  const monday = useClock(({ today, hour }) => weekToLookBackOn(today, hour));
  const road = useStored(roadShelf);
  return monday && road && road.lookedBackOn !== monday ? <LookBack monday={monday} /> : null;
}
