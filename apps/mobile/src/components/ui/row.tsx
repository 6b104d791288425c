import { Children, type ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";
import { haptics } from "@/services/haptics";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { IconChip } from "./icon-chip";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Content = { label: string; detail?: string; icon?: IconName; tone?: Tone; danger?: boolean };

const ROW = "min-h-14 flex-row items-center gap-3 px-4 py-3";

function RowContent({ label, detail, icon, tone = "grey", danger }: Content) {
  return (
    <>
      {icon && <IconChip icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="strong" color={danger ? "danger" : "ink"}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" color="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** A row that leads somewhere. */
export function Row({ onPress, ...content }: Content & { onPress: () => void }) {
  return (
    <Touchable onPress={onPress} className={ROW}>
      <RowContent {...content} />
      <Icon name="chevron-forward" size={18} color="quiet" />
    </Touchable>
  );
}

type SwitchProps = Content & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, so that it is large enough for a thumb. */
export function SwitchRow({ value, onChange, ...content }: SwitchProps) {
  const toggle = () => {
    haptics.select();
    onChange(!value);
  };
  return (
    <Touchable role="switch" aria-checked={value} onPress={toggle} className={ROW}>
      <RowContent {...content} />
      <View
        className={`h-7 w-12 rounded-full p-1 ${value ? "items-end bg-ink" : "items-start bg-outline"}`}
      >
        <View className="h-5 w-5 rounded-full bg-inverse" />
      </View>
    </Touchable>
  );
}

/** Rows in one card, with a line between them. */
export function RowGroup({ children, tone }: { children: ReactNode; tone?: Tone }) {
  return (
    <Card bare tone={tone}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? "border-t border-line" : ""}>
          {row}
        </View>
      ))}
    </Card>
  );
}
