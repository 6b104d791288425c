import { useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BreathingCircle } from "@/components/support/breathing-circle";
import { Button } from "@/components/ui/button";
import { Body, StackScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

export function BreathingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Nothing is touched for minutes. A browser may refuse the lock, and then has none to give back.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <StackScreen title={t("support.breathing.title")}>
      <Body>
        <View className="grow items-center justify-center gap-8">
          <BreathingCircle />
          <Text color="quiet" className="text-center">
            {t("support.breathing.hint")}
          </Text>
        </View>
        <Button
          variant="outline"
          label={t("support.breathing.done")}
          onPress={() => navigation.goBack()}
        />
      </Body>
    </StackScreen>
  );
}
