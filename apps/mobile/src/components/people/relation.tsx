import type { PersonCard } from "@gunbegun/domain/api/people";
import { mayAskToBeFriends } from "@gunbegun/domain/community";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";
import { useFriendship } from "@/hooks/people/use-friends";

import { RequestButtons } from "./request-buttons";

/** How the user stands with a person, and the next step from there. */
export function Relation({ person }: { person: PersonCard }) {
  const { t } = useTranslation();
  const user = useUser();
  const { ask, end, isPending } = useFriendship(person.id);
  const [isEnding, setEnding] = useState(false);
  const { relation, friendRequestId } = person;
  if (relation === "none") {
    if (!mayAskToBeFriends(user, person)) return null;
    return (
      <Button
        icon="person-add-outline"
        label={t("people.person.add")}
        busy={isPending}
        onPress={ask}
      />
    );
  }
  return (
    <View className="items-start gap-3">
      <Text color="quiet">{t(`people.person.${relation}`)}</Text>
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
          label={t("people.person.remove")}
          busy={isPending}
          onPress={() => setEnding(true)}
        />
      )}
      {isEnding && (
        <ConfirmSheet
          title={t("people.person.remove")}
          body={t("people.person.removeBody", { name: person.displayName })}
          confirmLabel={t("people.person.remove")}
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
