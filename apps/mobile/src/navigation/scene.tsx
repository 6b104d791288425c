import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

type Props = { children: ReactNode };

/** On the web, other tabs and covered screens keep their layout but are out of the keyboard's reach. */
function Scene({ children }: Props) {
  return <View className={useIsFocused() ? "flex-1" : "flex-1 web:invisible"}>{children}</View>;
}

export const renderScene = ({ children }: Props) => <Scene>{children}</Scene>;
