import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";
import { signOut } from "@/session/session";

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useUser();
  return (
    <Section title={t("settings.account.title")}>
      <Text variant="detail" color="quiet" className="-mt-2">
        {email}
      </Text>
      <RowGroup>
        <Row
          icon="log-out-outline"
          label={t("settings.account.signOut")}
          detail={t("settings.account.signOutHint")}
          onPress={signOut}
        />
        <Row
          danger
          icon="trash-outline"
          label={t("account.deletion.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
    </Section>
  );
}
