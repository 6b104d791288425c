import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TimerBar } from "@/components/timer/timer-bar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

import { TABS } from "./screens";

const NAMES = Object.keys(TABS) as (keyof typeof TABS)[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const current = state.routes[state.index]?.name;
  return (
    <View className="bg-page" style={{ paddingBottom: insets.bottom }}>
      <TimerBar />
      <View role="tablist" className="flex-row border-t border-line">
        {NAMES.map((name) => {
          const [icon, chosenIcon] = TABS[name].icons;
          const isChosen = name === current;
          const color = isChosen ? "ink" : "quiet";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isChosen}
              onPress={() => navigation.navigate(name)}
              className="min-h-14 flex-1 items-center justify-center gap-0.5"
            >
              <Icon name={isChosen ? chosenIcon : icon} color={color} />
              <Text variant="fixed" color={color}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
