import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { enableScreens } from "react-native-screens";

import { CommunityScreen } from "@/screens/community-screen";
import { HomeScreen } from "@/screens/home-screen";
import { PlanScreen } from "@/screens/plan-screen";
import { ProfileScreen } from "@/screens/profile-screen";
import { StudyScreen } from "@/screens/study-screen";
import type { TabParams } from "@/types/navigation";

import { TabBar } from "./tab-bar";

// Off by default on the web, where the keyboard would then reach the tabs that are not shown.
enableScreens();

const Tab = createBottomTabNavigator<TabParams>();

const OPTIONS = { headerShown: false };
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Plan" getComponent={() => PlanScreen} />
      <Tab.Screen name="Study" getComponent={() => StudyScreen} />
      <Tab.Screen name="Community" getComponent={() => CommunityScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tab.Navigator>
  );
}
