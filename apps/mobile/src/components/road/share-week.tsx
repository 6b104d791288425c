import type { Day } from "@gunbegun/domain/days";
import { hasAnswers } from "@gunbegun/domain/practice-exams/exam";
import type { WeekSummary } from "@gunbegun/domain/road/week";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { RowGroup, SwitchRow } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { shareText } from "@/services/share";
import { showToast } from "@/services/toast";
import { useToday } from "@/stores/clock-store";

import { weekText } from "./week-text";
import { weekTitle } from "./week-title";

type Props = { monday: Day; week: WeekSummary };

/** Shows every word before it goes. The nets are left out anew each time. */
function ShareSheet({ monday, week, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const [withNets, setWithNets] = useState(false);
  const text = weekText(weekTitle(monday, useToday()), week, withNets);
  const share = () => shareText(text).catch(() => showToast(t("road.share.failed")));
  return (
    <Sheet
      title={t("road.share.title")}
      onClose={onClose}
      footer={<Button icon="share-outline" label={t("road.share.send")} onPress={share} />}
    >
      <Text variant="detail" color="quiet">
        {t("road.share.hint")}
      </Text>
      {week.exams.some(hasAnswers) && (
        <RowGroup>
          <SwitchRow label={t("road.share.withNets")} value={withNets} onChange={setWithNets} />
        </RowGroup>
      )}
      <Card>
        <Text variant="detail">{text}</Text>
      </Card>
    </Sheet>
  );
}

export function ShareWeek(props: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon="share-outline"
        label={t("road.share.title")}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ShareSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
