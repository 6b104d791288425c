import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { Body, StackScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useDeletionForm } from "@/hooks/account/use-deletion";
import { useUser } from "@/hooks/account/use-user";

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email } = useUser();
  const { word, type, error, submit } = useDeletionForm();
  return (
    <StackScreen title={t("account.deletion.title")}>
      <Body>
        <Card className="gap-3">
          <View>
            <Text variant="section">{t("account.deletion.warning")}</Text>
            <Text variant="detail" color="quiet">
              {email}
            </Text>
          </View>
          <View>
            <Text variant="strong">{t("account.deletion.fromPhone")}</Text>
            <Text color="quiet">{t("account.deletion.phoneList")}</Text>
          </View>
          <View>
            <Text variant="strong">{t("account.deletion.fromServer")}</Text>
            <Text color="quiet">{t("account.deletion.serverList")}</Text>
          </View>
          <View className="gap-1">
            <Text variant="strong">{t("account.privacy.afterDeletion.title")}</Text>
            {t("account.privacy.afterDeletion.points", { returnObjects: true }).map((point) => (
              <Text key={point} variant="detail" color="quiet">
                {point}
              </Text>
            ))}
          </View>
        </Card>
        <Text color="quiet">{t("account.deletion.justABreak")}</Text>
        <Field
          label={t("account.deletion.word")}
          value={word}
          onChangeText={type}
          error={error}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <Button variant="danger" label={t("account.deletion.submit")} onPress={submit} />
      </Body>
    </StackScreen>
  );
}
