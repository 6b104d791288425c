import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useColors } from "@/hooks/use-theme";

import type { IconName } from "./icon";
import { IconChip } from "./icon-chip";
import { Text } from "./text";

type Props = { icon: IconName; title: string; body?: string; children?: ReactNode };

/** Stands where there is nothing to show, and says what to do next. */
export function Notice({ icon, title, body, children }: Props) {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <IconChip icon={icon} tone="grey" size={48} />
      <Text variant="strong" className="text-center">
        {title}
      </Text>
      {body ? (
        <Text variant="detail" color="quiet" className="text-center">
          {body}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      // Only a View, Text or TextInput turns `aria-label` into a phone's own prop.
      accessibilityLabel={t("common.loading")}
      color={useColors().quiet}
      className="py-8"
    />
  );
}
