import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAddByCode, useOwnCode } from "@/hooks/people/use-friend-code";

export function OwnCode() {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { code, share, renew, isPending } = useOwnCode(() => setAsking(false));
  return (
    <Card tone="violet" washed className="gap-1">
      <Text variant="label" color="quiet">
        {t("people.friends.code")}
      </Text>
      <View className="-mr-2.5 flex-row flex-wrap items-center">
        <Text selectable variant="quote" className="max-w-full grow tracking-widest">
          {code}
        </Text>
        <IconButton
          icon="refresh"
          label={t("people.friends.renew")}
          onPress={() => setAsking(true)}
        />
        <IconButton icon="share-outline" label={t("people.friends.share")} onPress={share} />
      </View>
      <Text variant="detail" color="quiet">
        {t("people.friends.codeHint")}
      </Text>
      {isAsking && (
        <ConfirmSheet
          title={t("people.friends.renew")}
          body={t("people.friends.renewBody")}
          confirmLabel={t("people.friends.renew")}
          busy={isPending}
          onConfirm={renew}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

export function AddByCode() {
  const { t } = useTranslation();
  const { field, send, isPending } = useAddByCode();
  return (
    <View className="gap-2">
      <Field
        label={t("people.friends.field")}
        placeholder={t("people.friends.example")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
        {...field}
      />
      <Button variant="outline" label={t("people.friends.send")} busy={isPending} onPress={send} />
    </View>
  );
}
