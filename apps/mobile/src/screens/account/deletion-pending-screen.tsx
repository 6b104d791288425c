import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SignInForm } from "@/components/account/sign-in-form";
import { SupportButton } from "@/components/support/support-button";
import { Button } from "@/components/ui/button";
import { ErrorText } from "@/components/ui/error-text";
import { IconChip } from "@/components/ui/icon-chip";
import { Spinner } from "@/components/ui/notice";
import { Body, Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { usePendingDeletion } from "@/hooks/account/use-deletion";

export function DeletionPendingScreen() {
  const { t } = useTranslation();
  const { problem, signInAs, retry, isRetrying } = usePendingDeletion();
  const isWaiting = Boolean(problem ?? signInAs);
  return (
    <Page>
      <Body className="pt-12">
        <IconChip icon="hourglass-outline" tone="grey" size={56} />
        <Text role="heading" aria-live="polite" variant="title">
          {t(isWaiting ? "account.deletion.pending" : "account.deletion.working")}
        </Text>
        {!isWaiting && <Spinner />}
        {signInAs && (
          <>
            <Text>{t("account.deletion.signInToFinish", { email: signInAs })}</Text>
            <Text color="quiet">{t("account.deletion.othersAreSafe")}</Text>
            <SignInForm />
          </>
        )}
        {problem && !signInAs && (
          <>
            <Text>{t("account.deletion.pendingBody")}</Text>
            <ErrorText message={problem} />
            <Button label={t("common.retry")} busy={isRetrying} onPress={retry} />
          </>
        )}
        <View className="mt-auto items-start pt-6">
          <SupportButton />
        </View>
      </Body>
    </Page>
  );
}
