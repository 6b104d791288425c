import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { dismissNotices, retryStorage, useStorageHealth } from "@/stores/storage-health";

/** Stays under every screen for as long as something could not be read or written. */
export function StorageBanner() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const problem = useStorageHealth((problems) => problems.write ?? Object.values(problems)[0]);
  if (!problem) return null;
  return (
    <View className="border-t border-danger bg-card" style={{ paddingBottom: bottom }}>
      <View className="items-start gap-2 p-4">
        <Text role="alert" aria-live="polite" variant="detail">
          {t(`common.storage.${problem.trouble}`)}
        </Text>
        <Button
          small
          variant="outline"
          label={t(problem.retry ? "common.retry" : "common.ok")}
          onPress={problem.retry ? retryStorage : dismissNotices}
        />
      </View>
    </View>
  );
}
