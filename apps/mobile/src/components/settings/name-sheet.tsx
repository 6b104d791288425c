import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/app/form-sheet";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { useNameForm } from "@/hooks/account/use-name-form";

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { name, type, error, submit, isPending, isDirty } = useNameForm(onClose);
  return (
    <FormSheet
      title={t("account.entry.onboarding.name")}
      onClose={onClose}
      isDirty={isDirty}
      error={null}
      buttons={
        <Button label={t("common.save")} busy={isPending} onPress={submit} className="grow" />
      }
    >
      <Field
        hideLabel
        label={t("account.entry.onboarding.name")}
        value={name}
        onChangeText={type}
        onSubmitEditing={submit}
        limit={TEXT_LIMITS.displayName}
        error={error}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
      <Text variant="detail" color="quiet">
        {t("account.entry.onboarding.nameHint")}
      </Text>
    </FormSheet>
  );
}
