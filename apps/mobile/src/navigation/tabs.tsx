import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";

import { renderScene } from "./scene";
import { TABS, type Declaration } from "./screens";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator();

const OPTIONS = { headerShown: false };
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={OPTIONS} tabBar={renderTabBar} screenLayout={renderScene}>
      {Object.entries<Declaration>(TABS).map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}
