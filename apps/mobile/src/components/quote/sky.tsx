import type { PartOfDay } from "@gunbegun/domain/days";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Later } from "@/components/ui/later";
import { Path, Svg } from "@/components/ui/svg";
import { SKIES } from "@/constants/skies";
import type { ColorRole } from "@/constants/theme";
import { useColors, useScheme } from "@/hooks/use-theme";

import { RisingSun, type SunPlace } from "./rising-sun";

/** The strip under the words that is kept for the sun and the hills, at a scale of 1. */
const HORIZON = 72;
const HILLS = 30;
const FAR_HILL = "M0 12C40 1 90 0 150 7S250 12 300 9 345 6 360 7V31H0Z";
const NEAR_HILL = "M0 27C50 19 110 20 170 25S290 27 360 21V31H0Z";

type Props = SunPlace & {
  part: PartOfDay;
  /** The colour of whatever lies under the sky, which the near hill runs into. */
  ground: ColorRole;
  /** Enlarges the sun and the hills. */
  scale?: number;
  style?: ViewProps["style"];
  children?: ReactNode;
};

function Hills({ far, near, scale }: { far: string; near: string; scale: number }) {
  return (
    <Svg width="100%" height={HILLS * scale} viewBox="0 0 360 30" preserveAspectRatio="none">
      <Path d={FAR_HILL} fill={far} />
      <Path d={NEAR_HILL} fill={near} />
    </Svg>
  );
}

/** The app's one picture: words on the hour's sky, over two hills and the student's sun. */
export function Sky({ part, ground, scale = 1, style, children, ...sun }: Props) {
  const { top, horizon, hill } = SKIES[useScheme()][part];
  const colors = useColors();
  return (
    <View className="overflow-hidden" style={[{ backgroundColor: top }, style]}>
      <LinearGradient colors={[top, horizon]} style={StyleSheet.absoluteFill} />
      <View aria-hidden className="pointer-events-none absolute inset-0 justify-end">
        <Later>
          <RisingSun {...sun} scale={scale} />
          <View className="-mb-px">
            <Hills far={hill} near={colors[ground]} scale={scale} />
          </View>
        </Later>
      </View>
      <View className="grow" style={{ paddingBottom: HORIZON * scale }}>
        {children}
      </View>
    </View>
  );
}
