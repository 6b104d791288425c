import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconChip } from "@/components/ui/icon-chip";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";

type Props = { icon: IconName; tone: Tone; title?: string; body?: string; children?: ReactNode };

/** A few words from Home, and what can be done about them. */
export function PromptCard({ icon, tone, title, body, children }: Props) {
  return (
    <Card tone={tone} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconChip icon={icon} tone={tone} />
        <View className="flex-1">
          {title ? <Text variant="strong">{title}</Text> : null}
          {body ? (
            <Text variant="detail" color="quiet">
              {body}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

/** How a button looks as Home's one main action, and how it looks otherwise. */
export const emphasised = (isMain: boolean) =>
  isMain ? {} : ({ variant: "outline", small: true, className: "self-start" } as const);
