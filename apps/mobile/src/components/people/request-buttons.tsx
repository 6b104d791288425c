import type { Person } from "@gunbegun/domain/api/fields";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useFriendship } from "@/hooks/people/use-friends";

type Props = { person: Person; requestId: string; isReceived: boolean };

/** What can be done about a pending friend request. */
export function RequestButtons({ person, requestId, isReceived }: Props) {
  const { t } = useTranslation();
  const { accept, decline, end, isPending } = useFriendship(person.id);
  const named = (label: string) => ({
    label,
    "aria-label": t("people.friends.named", { label, name: person.displayName }),
    small: true,
    disabled: isPending,
  });
  return (
    <View className="flex-row flex-wrap gap-2">
      {isReceived ? (
        <>
          <Button {...named(t("people.friends.accept"))} onPress={() => accept(requestId)} />
          <Button
            {...named(t("people.friends.decline"))}
            variant="outline"
            onPress={() => decline(requestId)}
          />
        </>
      ) : (
        <Button {...named(t("people.friends.withdraw"))} variant="outline" onPress={end} />
      )}
    </View>
  );
}
