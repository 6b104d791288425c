import type { Today } from "@gunbegun/domain/api/circle";
import { othersCheckedIn } from "@gunbegun/domain/circle/others";
import { useTranslation } from "react-i18next";

import { CircleRow } from "./circle-row";
import { SayButton } from "./say-button";

/** "Ben de varım", with how many have said it. */
export function CheckIn({ circle, onPress }: { circle: Today; onPress?: () => void }) {
  const { t } = useTranslation();
  const { checkedIn, friendCount } = circle;
  const value = othersCheckedIn(circle);
  const alone = t(checkedIn ? "circle.checkIn.onlyYou" : "circle.checkIn.nobody");
  const together = t(`circle.checkIn.${checkedIn ? "youAndOthers" : "others"}`, { value });
  const hint = t(checkedIn ? "circle.checkIn.joined" : "circle.checkIn.whatIsSent");
  return (
    <CircleRow
      title={value === 0 ? alone : together}
      detail={friendCount > 0 ? t("circle.checkIn.friends", { value: friendCount }) : hint}
      onPress={onPress}
    >
      <SayButton what="check-in" isSaid={checkedIn} />
    </CircleRow>
  );
}
