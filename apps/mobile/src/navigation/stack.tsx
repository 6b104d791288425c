import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { screensFor, type Status } from "./linking";
import { Tabs } from "./tabs";

const { Navigator, Screen } = createNativeStackNavigator();

const OPTIONS = { headerShown: false };

export function Stack({ status }: { status: Status }) {
  return (
    <Navigator screenOptions={OPTIONS}>
      {status === "signed-in" && <Screen name="Tabs" component={Tabs} />}
      {Object.entries(screensFor(status)).map(([name, { screen, options }]) => (
        <Screen key={name} name={name} getComponent={screen} options={options} />
      ))}
    </Navigator>
  );
}
