import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

type Props = { text: string; action: string; onPress: () => void; isFault?: boolean };

/** A message that stays under every screen until it is answered. */
export function Banner({ text, action, onPress, isFault }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={`border-t bg-card ${isFault ? "border-danger" : "border-line"}`}
      style={{ paddingBottom: bottom }}
    >
      <View className="items-start gap-2 p-4">
        <Text role="alert" aria-live="polite" variant="detail">
          {text}
        </Text>
        <Button small variant="outline" label={action} onPress={onPress} />
      </View>
    </View>
  );
}
