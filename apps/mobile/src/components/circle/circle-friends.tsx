import type { Cheer, Today } from "@gunbegun/domain/api/circle";
import type { Friend } from "@gunbegun/domain/api/people";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/people/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconChip } from "@/components/ui/icon-chip";

import { CheckIn } from "./check-in";
import { CheerButton } from "./cheer-button";
import { CircleRow } from "./circle-row";

/** The rest are one tap away. */
const SHOWN = 5;

type CheerProps = { cheer: Cheer; onPress?: () => void; children?: ReactNode };

export function CheerRow({ cheer: { kind, from }, ...props }: CheerProps) {
  const { t } = useTranslation();
  return (
    <CircleRow
      mark={<IconChip icon="sparkles" tone="violet" size={36} />}
      title={t("circle.quoted", { line: t(`circle.cheer.kinds.${kind}`) })}
      detail={t("circle.cheer.from", { name: from.displayName })}
      {...props}
    />
  );
}

type Props = { circle: Today; onCheer: (friend: Friend) => void };

/** Who is in today, with the cheers that came and the friends to cheer. */
export function CircleFriends({ circle, onCheer }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card bare tone="violet" className="gap-2 px-4 py-3">
      <CheckIn circle={circle} />
      {circle.cheers.slice(0, SHOWN).map((cheer) => (
        <CheerRow key={cheer.id} cheer={cheer} />
      ))}
      {circle.friends.slice(0, SHOWN).map((friend) => (
        <CircleRow
          key={friend.id}
          mark={<Avatar person={friend} />}
          title={friend.displayName}
          detail={t(friend.isSample ? "people.sample" : "people.friends.isIn")}
        >
          <CheerButton friend={friend} onCheer={onCheer} />
        </CircleRow>
      ))}
      {circle.friendCount > SHOWN && (
        <Button
          small
          variant="ghost"
          label={t("circle.allFriends")}
          onPress={() => navigation.navigate("Friends")}
        />
      )}
    </Card>
  );
}
