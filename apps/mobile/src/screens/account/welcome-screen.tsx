import { APP_NAME } from "@gunbegun/domain/brand";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SignInForm } from "@/components/account/sign-in-form";
import { SupportButton } from "@/components/support/support-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconChip } from "@/components/ui/icon-chip";
import { Body, Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <Body className="pt-12">
        <IconChip icon="sunny" tone="amber" size={56} />
        <Text role="heading" variant="title">
          {APP_NAME}
        </Text>
        <Card tone="amber" washed className="mb-3 gap-2">
          <Text variant="quote">{t("account.entry.tagline")}</Text>
          <Text color="quiet">{t("account.entry.pitch")}</Text>
        </Card>
        <SignInForm />
        <View className="mt-auto flex-row flex-wrap items-center justify-between pt-6">
          <SupportButton />
          <Button
            small
            variant="ghost"
            label={t("account.entry.privacy")}
            onPress={() => navigation.navigate("Privacy")}
          />
        </View>
      </Body>
    </Page>
  );
}
