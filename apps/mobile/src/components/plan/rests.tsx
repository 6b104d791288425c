import { addDays, monthOf, type Day } from "@gunbegun/domain/days";
import type { Rest } from "@gunbegun/domain/plan/routine";
import { useState } from "react";
import { View } from "react-native";

import { FormSheet } from "@/components/app/form-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconChip } from "@/components/ui/icon-chip";
import { MonthCalendar } from "@/components/ui/month-calendar";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { t } from "@/locales";
import { formatDay } from "@/locales/format";
import { offerUndo } from "@/services/undo";
import { useToday } from "@/stores/clock-store";
import { endRest, restRoutines } from "@/stores/plan-store";

const formatRest = ({ from, until }: Rest) =>
  from === until ? formatDay(from) : `${formatDay(from)} – ${formatDay(until)}`;

/** Says that the routines rest, and lets the student call that off. */
export function RestCard({ rest }: { rest: Rest }) {
  const today = useToday();
  async function end() {
    const undo = await endRest(rest, today);
    if (undo) offerUndo(t("plan.rest.ended"), undo);
  }
  return (
    <Card tone="green" className="flex-row flex-wrap items-center gap-3">
      <IconChip icon="cafe-outline" tone="green" />
      <View className="grow basis-[8rem]">
        <Text variant="strong">{t("plan.rest.title")}</Text>
        <Text variant="detail" color="quiet">
          {formatRest(rest)}
        </Text>
      </View>
      <Button small variant="outline" label={t("plan.rest.end")} onPress={end} />
    </Card>
  );
}

/** Two taps on one calendar: the holiday's first day, then its last. */
export function RestSheet({ onClose }: { onClose: () => void }) {
  const today = useToday();
  const [rest, setRest] = useState<Rest>({ from: today, until: addDays(today, 6) });
  const [side, setSide] = useState<keyof Rest>("from");
  const [month, setMonth] = useState(monthOf(today));
  const [hasFailed, setFailed] = useState(false);

  function choose(day: Day) {
    setRest(
      side === "from"
        ? { from: day, until: day > rest.until ? day : rest.until }
        : { ...rest, until: day },
    );
    setSide("until");
  }
  async function save() {
    const undo = await restRoutines(rest);
    if (!undo) return setFailed(true);
    offerUndo(t("plan.rest.saved", { days: formatRest(rest) }), undo);
    onClose();
  }

  return (
    <FormSheet
      title={t("plan.rest.title")}
      isDirty={false}
      error={hasFailed ? t("plan.form.notSaved") : null}
      buttons={<Button label={t("plan.rest.save")} onPress={save} className="grow" />}
      onClose={onClose}
    >
      <Text variant="detail" color="quiet">
        {t("plan.rest.body")}
      </Text>
      <Segmented
        label={t("plan.rest.title")}
        options={(["from", "until"] as const).map((value) => ({
          value,
          label: t(`plan.rest.${value}`, { date: formatDay(rest[value]) }),
        }))}
        value={side}
        onChange={setSide}
      />
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        chosen={rest[side]}
        earliest={side === "from" ? today : rest.from}
        onChoose={choose}
      />
    </FormSheet>
  );
}
