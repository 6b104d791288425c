import type { Today } from "@gunbegun/domain/api/circle";
import { canHaveSeat } from "@gunbegun/domain/circle/table";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";
import { useOwnCircle } from "@/hooks/circle/use-circle";
import { useCompany, useSitting } from "@/hooks/circle/use-table";
import { useStored } from "@/hooks/use-stored";
import { useIsSeated } from "@/queries/circle";
import { timerShelf } from "@/stores/timer-store";

import { FriendAtTable, OthersAtTable, OwnSeat } from "./table-rows";

/** On the timer, "Birlikte başla" is already the way to join strangers. */
type Props = { onTimer?: boolean };

const FRIENDS_SHOWN = 3;
const EMPTY = { count: 0, seated: false, friends: [] };

/** For a round that was started alone, or resumed after a pause. */
function SitDownButton() {
  const { t } = useTranslation();
  const timer = useStored(timerShelf);
  const { canSit, sit } = useSitting();
  if (!canSit || !timer || !canHaveSeat(timer)) return null;
  return <Button small variant="outline" label={t("circle.table.sit")} onPress={sit} />;
}

function Seats({ circle, onTimer }: Props & { circle: Today | undefined }) {
  const { t } = useTranslation();
  const company = useCompany(circle?.table ?? EMPTY);
  const isSeated = useIsSeated(useUser().track);
  const { friends, others } = company;
  if (!isSeated && others === 0) return null;
  const shown = friends.slice(0, FRIENDS_SHOWN);
  return (
    <Card bare tone="violet" className="gap-2 px-4 py-3">
      {isSeated && <OwnSeat company={company} />}
      {!isSeated && shown.length === 0 && <OthersAtTable others={others} hasJoin={!onTimer} />}
      {circle && shown.map((one) => <FriendAtTable key={one.id} circle={circle} friend={one} />)}
      {!isSeated && shown.length > 0 && others > shown.length && (
        <Text variant="detail" color="quiet">
          {t("circle.table.rest", { value: others - shown.length })}
        </Text>
      )}
      {!isSeated && <SitDownButton />}
    </Card>
  );
}

/** Who is studying right now. With nobody there, offline or with the community off it draws nothing. */
export function TableCard(props: Props) {
  const circle = useOwnCircle();
  return useSitting().canSit || circle ? <Seats circle={circle} {...props} /> : null;
}
