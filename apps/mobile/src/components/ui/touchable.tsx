import { Pressable, type PressableProps } from "react-native";

import { shieldTap } from "./tap-shield";

export type TouchableProps = PressableProps & {
  className?: string;
  /** Is meant to be tapped many times in a row, as a stepper is. */
  rapid?: boolean;
};

/**
 * Whatever can be pressed: a button by default, which shows that it is pressed or disabled. A
 * double tap on it is one press.
 */
export function Touchable({ className = "", disabled, rapid, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        if (!rapid) shieldTap(event);
        onPress?.(event);
      }}
      className={`active:opacity-70 ${disabled ? "opacity-40" : ""} ${className}`}
      {...props}
    />
  );
}
