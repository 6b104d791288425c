import { NavigationContext } from "@react-navigation/native";
import { Children, use, useEffect, useRef } from "react";
import { Text, type TextProps } from "react-native";

import { announce } from "@/services/announce";

/** A phone ignores `aria-live` on text, so this reads out each change, and an alert's arrival. */
export function LiveText(props: TextProps) {
  const screen = use(NavigationContext);
  const words = Children.toArray(props.children).join("");
  const said = useRef(props.role === "alert" || props.role === "status" ? "" : words);
  useEffect(() => {
    // The tabs and screens that are out of sight stay mounted.
    if (words !== said.current && screen?.isFocused() !== false) announce(words);
    said.current = words;
  }, [words, screen]);
  return <Text {...props} />;
}
