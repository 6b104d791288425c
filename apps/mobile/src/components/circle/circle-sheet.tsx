import type { Today } from "@gunbegun/domain/api/circle";
import type { Friend } from "@gunbegun/domain/api/people";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { InboxRow } from "@/components/chat/inbox-row";
import { RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useUnread } from "@/hooks/activity/use-unread";

import { CheerChoices } from "./cheer-sheet";
import { CircleFriends } from "./circle-friends";
import { DayQuestion } from "./day-question";
import { TableCard } from "./table-card";

/** All that Home's one card has no room for. It closes when something in it opens a screen. */
export function CircleSheet({ circle, onClose }: { circle: Today; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { messages } = useUnread();
  const [cheering, setCheering] = useState<Friend | null>(null);
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);
  if (cheering) {
    const back = () => setCheering(null);
    return (
      <Sheet title={t("circle.cheer.send")} onClose={back}>
        <CheerChoices friend={cheering} onClose={back} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("circle.title")} onClose={onClose}>
      {messages > 0 && (
        <RowGroup tone="blue">
          <InboxRow />
        </RowGroup>
      )}
      <TableCard />
      <CircleFriends circle={circle} onCheer={setCheering} />
      <DayQuestion />
    </Sheet>
  );
}
