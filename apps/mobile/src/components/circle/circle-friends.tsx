import type { Today } from "@gunbegun/domain/api/circle";
import type { Friend } from "@gunbegun/domain/api/people";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/people/avatar";
import { Button } from "@/components/ui/button";
import { IconChip } from "@/components/ui/icon-chip";
import { Text } from "@/components/ui/text";

import { CheerButton } from "./cheer-button";
import { CheerSheet } from "./cheer-sheet";

/** Home is no list: the rest are one tap away. */
const SHOWN = 3;

/** The cheers that came today, and the friends who are in. */
export function CircleFriends({ circle: { cheers, friends } }: { circle: Today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [cheering, setCheering] = useState<Friend | null>(null);
  if (cheers.length + friends.length === 0) return null;
  return (
    <View className="gap-2 border-t border-line pt-3">
      {cheers.slice(0, SHOWN).map(({ id, from, kind }) => (
        <View key={id} className="min-h-11 flex-row items-center gap-2.5">
          <IconChip icon="sparkles" tone="violet" />
          <View className="flex-1">
            <Text variant="strong">
              {t("circle.quoted", { line: t(`circle.cheer.kinds.${kind}`) })}
            </Text>
            <Text variant="detail" color="quiet">
              {t("circle.cheer.from", { name: from.displayName })}
            </Text>
          </View>
        </View>
      ))}
      {friends.slice(0, SHOWN).map((friend) => (
        <View key={friend.id} className="min-h-11 flex-row flex-wrap items-center gap-2.5">
          <Avatar person={friend} size={32} />
          <View className="shrink grow basis-[6rem]">
            <Text variant="strong">{friend.displayName}</Text>
            <Text variant="detail" color="quiet">
              {t(friend.isSample ? "people.sample" : "people.friends.isIn")}
            </Text>
          </View>
          <CheerButton friend={friend} onCheer={setCheering} />
        </View>
      ))}
      {friends.length > SHOWN && (
        <Button
          small
          variant="ghost"
          label={t("circle.allFriends")}
          onPress={() => navigation.navigate("Friends")}
        />
      )}
      {cheering && <CheerSheet friend={cheering} onClose={() => setCheering(null)} />}
    </View>
  );
}
