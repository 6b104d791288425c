import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = { icon: IconName; label: string; onPress: () => void };

/** Floats over a screen, whose content needs `pb-24` to stay clear of it. */
export function Fab({ icon, label, onPress }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-2xl bg-accent"
    >
      <Icon name={icon} size={26} color="on-accent" />
    </Touchable>
  );
}
