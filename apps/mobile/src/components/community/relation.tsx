import type { PersonCard } from "@gunbegun/domain/api/people";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Text } from "@/components/ui/text";
import { useFriendship } from "@/hooks/community/use-friends";

import { RequestButtons } from "./request-buttons";

/** How the user stands with a person, and the next step from there. */
export function Relation({ person }: { person: PersonCard }) {
  const { t } = useTranslation();
  const { ask, end, isPending } = useFriendship(person.id);
  const [isEnding, setEnding] = useState(false);
  const { relation, friendRequestId } = person;
  if (relation === "none") {
    return (
      <Button
        icon="person-add-outline"
        label={t("community.person.add")}
        busy={isPending}
        onPress={ask}
      />
    );
  }
  return (
    <View className="items-start gap-3">
      <Text color="quiet">{t(`community.person.${relation}`)}</Text>
      {friendRequestId && (
        <RequestButtons
          person={person}
          requestId={friendRequestId}
          isReceived={relation === "received"}
        />
      )}
      {relation === "friend" && (
        <Button
          small
          variant="outline"
          label={t("community.person.remove")}
          busy={isPending}
          onPress={() => setEnding(true)}
        />
      )}
      {isEnding && (
        <ConfirmSheet
          title={t("community.person.remove")}
          body={t("community.person.removeBody", { name: person.displayName })}
          confirmLabel={t("community.person.remove")}
          onConfirm={() => {
            setEnding(false);
            end();
          }}
          onClose={() => setEnding(false)}
        />
      )}
    </View>
  );
}
