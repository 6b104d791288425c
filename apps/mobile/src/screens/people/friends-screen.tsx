import type { Friend } from "@gunbegun/domain/api/people";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfflinePill } from "@/components/app/offline-pill";
import { PagedList } from "@/components/app/paged-list";
import { CheerButton } from "@/components/circle/cheer-button";
import { CheerSheet } from "@/components/circle/cheer-sheet";
import { AddByCode, OwnCode } from "@/components/people/friend-code";
import { FriendRequests } from "@/components/people/friend-requests";
import { PersonLink } from "@/components/people/person-line";
import { PersonRow } from "@/components/people/person-row";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useFriends } from "@/queries/people";

export function FriendsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const friends = useFriends();
  const [cheering, setCheering] = useState<Friend | null>(null);
  // The requests will have failed too, and one notice is enough.
  const hasFailed = Boolean(friends.error) && !friends.items;
  const blocked = (
    <IconButton
      icon="ban-outline"
      label={t("people.block.title")}
      onPress={() => navigation.navigate("Blocked")}
    />
  );
  return (
    <StackScreen title={t("people.friends.title")} actions={blocked}>
      <PagedList
        list={friends}
        renderItem={({ item }) => (
          <PersonRow action={<CheerButton friend={item} onCheer={setCheering} />}>
            <PersonLink person={item} detail={item.checkedIn && t("people.friends.isIn")} />
          </PersonRow>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <OwnCode />
            <AddByCode />
            {!hasFailed && <FriendRequests />}
            <Section title={t("people.friends.list")} />
          </View>
        }
        empty={
          <Notice
            icon="people-outline"
            title={t("people.friends.empty.title")}
            body={t("people.friends.empty.body")}
          />
        }
      />
      <OfflinePill />
      {cheering && <CheerSheet friend={cheering} onClose={() => setCheering(null)} />}
    </StackScreen>
  );
}
