import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconChip } from "@/components/ui/icon-chip";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";

type Words = { title: string; body?: string };

/** A few words from Home. */
export function Prompt({ title, body }: Words) {
  return (
    <View>
      <Text variant="strong">{title}</Text>
      {body ? (
        <Text variant="detail" color="quiet">
          {body}
        </Text>
      ) : null}
    </View>
  );
}

type Props = Words & { icon: IconName; tone: Tone; children: ReactNode };

/** The same on a card of its own, above a row of small buttons. */
export function PromptCard({ icon, tone, children, ...words }: Props) {
  return (
    <Card tone={tone} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconChip icon={icon} tone={tone} />
        <View className="flex-1">
          <Prompt {...words} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </Card>
  );
}
