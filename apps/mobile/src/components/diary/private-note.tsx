import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

export function PrivateNote({ text }: { text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="lock-closed-outline" size={14} color="quiet" />
      <Text variant="detail" color="quiet" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
