import { ActivityIndicator } from "react-native";

import { useColors } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const VARIANTS = {
  primary: { box: "bg-ink", color: "inverse" },
  outline: { box: "border border-outline", color: "ink" },
  ghost: { box: "", color: "quiet" },
  danger: { box: "border border-danger", color: "danger" },
} as const;

type Props = Omit<TouchableProps, "children"> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** A pill, for an action inside a card or a row. */
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
};

export function Button(props: Props) {
  const {
    label,
    variant = "primary",
    small,
    icon,
    busy,
    disabled,
    className = "",
    ...rest
  } = props;
  const { box, color } = VARIANTS[variant];
  const colors = useColors();
  const shape = small ? "min-h-11 max-w-full rounded-full" : "min-h-13 rounded-xl";
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 px-4 py-2 ${shape} ${box} ${className}`}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon name={icon} size={small ? 16 : 18} color={color} />}
      <Text variant={small ? "label" : "strong"} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
