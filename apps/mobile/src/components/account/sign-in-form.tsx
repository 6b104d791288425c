import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { useSignIn } from "@/hooks/account/use-sign-in";

type StepProps = { form: ReturnType<typeof useSignIn> };

function EmailStep({ form }: StepProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <Field
        label={t("account.entry.email")}
        value={form.email}
        onChangeText={form.setEmail}
        onSubmitEditing={form.sendCode}
        error={form.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Text variant="detail" color="quiet">
        {t("account.entry.emailHint")}
      </Text>
      <Button label={t("account.entry.sendCode")} busy={form.isSending} onPress={form.sendCode} />
    </View>
  );
}

function CodeStep({ form }: StepProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <Text color="quiet">{t("account.entry.codeSent", { email: form.sentTo ?? "" })}</Text>
      <Field
        label={t("account.entry.code")}
        value={form.code}
        onChangeText={form.typeCode}
        onSubmitEditing={() => form.verify()}
        error={form.error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="font-bold tracking-[8px]"
      />
      <Button
        label={t("account.entry.verify")}
        busy={form.isChecking}
        onPress={() => form.verify()}
      />
      <View className="flex-row flex-wrap justify-center">
        <Button
          small
          variant="ghost"
          label={t("account.entry.resend")}
          busy={form.isSending}
          onPress={form.sendCode}
        />
        <Button
          small
          variant="ghost"
          label={t("account.entry.changeEmail")}
          onPress={form.changeEmail}
        />
      </View>
    </View>
  );
}

export function SignInForm() {
  const form = useSignIn();
  return form.sentTo ? <CodeStep form={form} /> : <EmailStep form={form} />;
}
