import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CommunityScreen } from "@/screens/feed/community-screen";
import { HomeScreen } from "@/screens/home/home-screen";
import { PlanScreen } from "@/screens/plan/plan-screen";
import { ProfileScreen } from "@/screens/road/profile-screen";
import { StudyScreen } from "@/screens/timer/study-screen";
import type { TabParams } from "@/types/navigation";

import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabParams>();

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
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Plan" getComponent={() => PlanScreen} />
      <Tab.Screen name="Study" getComponent={() => StudyScreen} />
      <Tab.Screen name="Community" getComponent={() => CommunityScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tab.Navigator>
  );
}
