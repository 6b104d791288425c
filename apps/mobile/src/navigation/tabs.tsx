import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TABS, type Declaration } from "./screens";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator();

const OPTIONS = { headerShown: false };
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** On the web, the other tabs keep their layout but are out of the keyboard's reach. */
function TabPage({ children }: { children: ReactNode }) {
  return <View className={useIsFocused() ? "flex-1" : "flex-1 web:invisible"}>{children}</View>;
}

const renderTabPage = ({ children }: { children: ReactNode }) => <TabPage>{children}</TabPage>;

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={OPTIONS} tabBar={renderTabBar} screenLayout={renderTabPage}>
      {Object.entries<Declaration>(TABS).map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}
