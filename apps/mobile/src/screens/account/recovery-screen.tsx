import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SupportButton } from "@/components/support/support-button";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ErrorText } from "@/components/ui/error-text";
import { IconChip } from "@/components/ui/icon-chip";
import { Body, Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useRecovery } from "@/hooks/account/use-recovery";
import { signOut } from "@/session/session";

export function RecoveryScreen() {
  const { t } = useTranslation();
  const { email, canChoose, isPending, isError, takeBack, erase } = useRecovery();
  const [isAsking, setAsking] = useState(false);
  return (
    <Page>
      <Body className="pt-12">
        <IconChip icon="shield-checkmark-outline" tone="green" size={56} />
        <Text role="heading" variant="title">
          {t("account.recovery.title")}
        </Text>
        <Text>{t("account.recovery.body", { email })}</Text>
        <Text color="quiet" className="mb-3">
          {t("account.recovery.why")}
        </Text>
        {isError && <ErrorText message={t("account.recovery.failed")} />}
        <Button label={t("account.recovery.take")} busy={isPending} onPress={takeBack} />
        {canChoose && (
          <Button
            variant="ghost"
            label={t("account.recovery.erase")}
            onPress={() => setAsking(true)}
          />
        )}
        <View className="mt-auto flex-row flex-wrap items-center justify-between pt-6">
          <SupportButton />
          {canChoose && (
            <Button
              small
              variant="ghost"
              label={t("account.entry.onboarding.otherAccount")}
              onPress={signOut}
            />
          )}
        </View>
      </Body>
      {isAsking && (
        <ConfirmSheet
          title={t("account.recovery.eraseTitle")}
          body={t("account.recovery.eraseBody")}
          confirmLabel={t("account.recovery.eraseConfirm")}
          onConfirm={() => {
            setAsking(false);
            erase();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
