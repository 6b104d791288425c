import type { Today } from "@gunbegun/domain/api/circle";
import { liveliest, type Liveliest } from "@gunbegun/domain/circle/liveliest";
import type { Company } from "@gunbegun/domain/circle/table";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { IconChip } from "@/components/ui/icon-chip";
import { useUser } from "@/hooks/account/use-user";
import { useUnread } from "@/hooks/activity/use-unread";
import { useOwnCircle } from "@/hooks/circle/use-circle";
import { useCompany } from "@/hooks/circle/use-table";
import { useIsResting } from "@/hooks/home/use-exam";
import { useIsSeated } from "@/queries/circle";

import { CheckIn } from "./check-in";
import { CheerRow } from "./circle-friends";
import { CircleRow } from "./circle-row";
import { CircleSheet } from "./circle-sheet";
import { DayQuestion } from "./day-question";
import { SayButton } from "./say-button";
import { FriendAtTable, OthersAtTable, OwnSeat } from "./table-rows";

type Props = { circle: Today; company: Company; shown: Liveliest; unreadMessages: number };

function LiveliestRow({ onPress, ...props }: Props & { onPress: () => void }) {
  const { circle, company, shown, unreadMessages } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isResting = useIsResting();
  const checkIn = !circle.checkedIn && !isResting && <SayButton what="check-in" isSaid={false} />;
  switch (shown.kind) {
    case "seated":
      return <OwnSeat company={company} onPress={onPress} />;
    case "friend":
      return (
        <FriendAtTable
          circle={circle}
          friend={shown.friend}
          more={company.others - 1}
          onPress={onPress}
        />
      );
    // The bell does not count messages, so a teacher's reply would go unnoticed without this.
    case "messages":
      return (
        <CircleRow
          mark={<IconChip icon="mail-unread" tone="blue" size={36} />}
          title={t("chat.waiting.messages", { value: unreadMessages })}
          onPress={() => navigation.navigate("Inbox")}
        >
          {checkIn}
        </CircleRow>
      );
    case "cheer":
      return (
        <CheerRow cheer={shown.cheer} onPress={onPress}>
          {checkIn}
        </CheerRow>
      );
    case "table":
      return <OthersAtTable others={company.others} onPress={onPress} />;
    case "check-in":
      return <CheckIn circle={circle} onPress={onPress} />;
  }
}

/** The sheet goes with the card, so that it does not come back by itself with the connection. */
function CircleCard(props: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Card bare tone="violet" className="px-4 py-3">
      <LiveliestRow {...props} onPress={() => setOpen(true)} />
      {isOpen && <CircleSheet circle={props.circle} onClose={() => setOpen(false)} />}
    </Card>
  );
}

function StudentCircle({ circle }: { circle: Today }) {
  const company = useCompany(circle.table);
  const isSeated = useIsSeated(useUser().track);
  const isResting = useIsResting();
  const unreadMessages = useUnread().messages;
  const shown = liveliest({ ...circle, ...company, isSeated, isResting, unreadMessages });
  return shown && <CircleCard {...{ circle, company, shown, unreadMessages }} />;
}

/**
 * Home's one community card, which opens the rest in a sheet. A teacher gets the day's question.
 * It draws nothing offline, with the community off, and until the server has answered.
 */
export function HomeCircle() {
  const circle = useOwnCircle();
  if (useUser().role === "teacher") return <DayQuestion />;
  return circle ? <StudentCircle circle={circle} /> : null;
}
