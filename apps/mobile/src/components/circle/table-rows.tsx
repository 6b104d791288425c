import type { Today } from "@gunbegun/domain/api/circle";
import type { Company, SeatedFriend } from "@gunbegun/domain/circle/table";
import { isFocusing } from "@gunbegun/domain/timer/timer";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/people/avatar";
import { Button } from "@/components/ui/button";
import { IconChip } from "@/components/ui/icon-chip";
import { useSitting } from "@/hooks/circle/use-table";
import { useStored } from "@/hooks/use-stored";
import { useLeaveSeat } from "@/queries/circle";
import { timerShelf } from "@/stores/timer-store";

import { CircleRow } from "./circle-row";

type RowProps = { onPress?: () => void };

const TableMark = () => <IconChip icon="people" tone="violet" size={36} />;

/** "Katıl". It is not offered while the student's own round is under way. */
function JoinButton({ friend }: { friend?: SeatedFriend }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timer = useStored(timerShelf);
  const { canSit, join } = useSitting();
  if (!canSit || !timer || isFocusing(timer)) return null;
  return (
    <Button
      small
      variant="outline"
      label={t("circle.table.join")}
      onPress={() => {
        void join(friend?.endsAt);
        navigation.navigate("Pomodoro");
      }}
    />
  );
}

type FriendProps = RowProps & {
  circle: Today;
  friend: SeatedFriend;
  /** How many more are seated, where this row has to speak for the whole table. */
  more?: number;
};

export function FriendAtTable({ circle, friend, more = 0, onPress }: FriendProps) {
  const { t } = useTranslation();
  const isSample = circle.friends.some(({ id, isSample }) => isSample && id === friend.id);
  const details = [
    t("circle.table.left", { value: friend.minutesLeft }),
    more > 0 && t("circle.table.more", { value: more }),
    isSample && t("people.sample"),
  ];
  return (
    <CircleRow
      mark={<Avatar person={friend} />}
      title={t("circle.table.friend", { name: friend.displayName })}
      detail={details.filter(Boolean).join(" · ")}
      onPress={onPress}
    >
      <JoinButton friend={friend} />
    </CircleRow>
  );
}

type OthersProps = RowProps & { others: number; hasJoin?: boolean };

/** A table at which the student knows nobody. */
export function OthersAtTable({ others, hasJoin = true, onPress }: OthersProps) {
  const { t } = useTranslation();
  return (
    <CircleRow
      mark={<TableMark />}
      title={t("circle.table.others", { value: others })}
      detail={t("circle.table.about")}
      onPress={onPress}
    >
      {hasJoin && <JoinButton />}
    </CircleRow>
  );
}

export function OwnSeat({ company: { others }, onPress }: RowProps & { company: Company }) {
  const { t } = useTranslation();
  const leave = useLeaveSeat();
  return (
    <CircleRow
      title={t("circle.table.seated")}
      detail={others > 0 ? t("circle.table.withYou", { value: others }) : t("circle.table.first")}
      onPress={onPress}
    >
      <Button
        small
        variant="ghost"
        label={t("circle.table.leave")}
        onPress={() => leave()}
        className="-mx-4"
      />
    </CircleRow>
  );
}
