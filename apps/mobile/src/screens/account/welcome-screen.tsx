import { APP_NAME } from "@gunbegun/domain/brand";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SignInForm } from "@/components/account/sign-in-form";
import { Prompt } from "@/components/home/prompt";
import { TodaysQuote } from "@/components/quote/todays-quote";
import { SupportButton } from "@/components/support/support-button";
import { Button } from "@/components/ui/button";
import { Body, Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <Body className="pt-4">
        <Text role="heading" variant="title">
          {APP_NAME}
        </Text>
        <TodaysQuote sun={1} canSave={false}>
          <Prompt title={t("account.entry.tagline")} body={t("account.entry.pitch")} />
        </TodaysQuote>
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
