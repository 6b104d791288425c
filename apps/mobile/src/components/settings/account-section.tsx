import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";
import { useOnline } from "@/queries/use-server";
import { signOut } from "@/session/session";

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useUser();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  return (
    <Section title={t("settings.account.title")}>
      <Text variant="detail" color="quiet" className="-mt-2">
        {email}
      </Text>
      <RowGroup>
        <Row
          icon="phone-portrait-outline"
          label={t("transfer.title")}
          detail={t("transfer.hint")}
          onPress={() => navigation.navigate("Transfer")}
        />
        <Row
          icon="log-out-outline"
          label={t("settings.account.signOut")}
          detail={t("settings.account.signOutHint")}
          onPress={() => setAsking(true)}
        />
        <Row
          danger
          icon="trash-outline"
          label={t("account.deletion.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
      {isAsking && (
        <ConfirmSheet
          title={t("settings.account.signOutTitle")}
          body={
            isOnline
              ? t("settings.account.signOutBody", { email })
              : t("settings.account.signOutOffline")
          }
          confirmLabel={t("settings.account.signOut")}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
