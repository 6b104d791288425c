import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import { View } from "react-native";

import { SupportButton } from "@/components/support/support-button";
import { Text } from "@/components/ui/text";

type Props = { reason: string; text: string };

/** Says why `text` cannot be sent. Sending is what opens Support, so help is offered here instead. */
export function CannotSendNote({ reason, text }: Props) {
  return (
    <View className="items-start">
      <Text role="status" variant="detail" color="quiet">
        {reason}
      </Text>
      {mentionsSelfHarm(text) && <SupportButton />}
    </View>
  );
}
