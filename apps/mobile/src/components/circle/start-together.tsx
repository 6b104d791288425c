import { isTicking, type Timer } from "@gunbegun/domain/timer/timer";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useSitting } from "@/hooks/circle/use-table";

/** "Birlikte başla": the same round as "Başlat", with a seat at the table. */
export function StartTogether({ timer }: { timer: Timer }) {
  const { t } = useTranslation();
  const { canSit, sit } = useSitting();
  const isRoundDue = timer.mode.kind === "rounds" && timer.phase === "focus" && !isTicking(timer);
  if (!canSit || !isRoundDue) return null;
  return (
    <Button variant="outline" icon="people-outline" label={t("circle.table.start")} onPress={sit} />
  );
}
