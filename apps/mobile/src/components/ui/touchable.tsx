import { Pressable, type PressableProps } from "react-native";

export type TouchableProps = PressableProps & { className?: string };

/** Whatever can be pressed: a button by default, which shows that it is pressed or disabled. */
export function Touchable({ className = "", disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-70 ${disabled ? "opacity-40" : ""} ${className}`}
      {...props}
    />
  );
}
