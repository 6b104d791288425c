import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { Platform } from "react-native";

import { screensFor, type Status } from "./linking";
import { renderScene } from "./scene";
import { Tabs } from "./tabs";

const { Navigator, Screen } = createNativeStackNavigator();

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // Under any other screen a browser takes the layout away. A list then measures its rows as
  // having no height, and mounts them all.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
};

export function Stack({ status }: { status: Status }) {
  return (
    <Navigator screenOptions={OPTIONS} screenLayout={renderScene}>
      {status === "signed-in" && <Screen name="Tabs" component={Tabs} />}
      {Object.entries(screensFor(status)).map(([name, { screen, options }]) => (
        <Screen key={name} name={name} getComponent={screen} options={options} />
      ))}
    </Navigator>
  );
}
