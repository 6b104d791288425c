import { partOfDay } from "@gunbegun/domain/days";
import type { Sunrise } from "@gunbegun/domain/home/sunrise";
import type { Sun } from "@gunbegun/domain/road/sun";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Sky } from "@/components/quote/sky";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useRoadTotal } from "@/hooks/road/use-totals";
import { useClock } from "@/stores/clock-store";

type Props = { sun: Sun | undefined; sunrise: Sunrise | null | undefined };

/** Takes whatever height the cards below leave, so the screen is full offline too. */
export function SunriseSky({ sun, sunrise }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const part = useClock(({ hour }) => partOfDay(hour));
  const suns = useRoadTotal()?.suns;
  // The sun grows with the sky, which a tall phone and a missing count each leave more room for.
  const isTall = useWindowDimensions().height >= 760;
  const hasCount = sunrise?.task?.questionTarget !== undefined;
  const lines = [
    sunrise && t(sunrise.isStep ? "home.sunrise.step" : "home.sunrise.round"),
    suns && (suns === 1 ? t("home.sunrise.first") : t("home.sunrise.count", { suns })),
  ];
  return (
    <Sky
      part={part}
      ground="page"
      scale={(isTall ? 1.6 : 1.2) * (hasCount ? 1 : 1.5)}
      sun={sun}
      risesFrom={0}
      style={{ flexGrow: 1, paddingTop: useSafeAreaInsets().top }}
    >
      <View className="flex-row items-start pl-4 pr-1.5 pt-2">
        <View className="flex-1 gap-1 pt-6">
          <Text role="heading" variant="title">
            {t("home.sunrise.title")}
          </Text>
          <Text color="quiet">{lines.filter(Boolean).join(" ")}</Text>
        </View>
        <IconButton icon="close" label={t("common.close")} onPress={() => navigation.goBack()} />
      </View>
    </Sky>
  );
}
