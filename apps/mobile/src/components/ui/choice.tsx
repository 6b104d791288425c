import type { ComponentProps } from "react";
import { View } from "react-native";

import { Segmented } from "./segmented";
import { Text } from "./text";

type Props<Value> = ComponentProps<typeof Segmented<Value>> & { hint?: string };

/** A segmented control as a form field, with its label above and a hint below. */
export function Choice<Value>({ hint, ...props }: Props<Value>) {
  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <Segmented {...props} />
      {hint ? (
        <Text variant="detail" color="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
