import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row, RowGroup, SwitchRow } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useNotificationAccess } from "@/hooks/reminders/use-notification-access";
import { useStored } from "@/hooks/use-stored";
import {
  changeSettings,
  setEveningReminder,
  settingsShelf,
} from "@/stores/settings/settings-store";

import { TimeSheet } from "./time-sheet";

type TimeRowProps = { setting: "quoteTime" | "eveningTime"; time: string };

function TimeRow({ setting, time }: TimeRowProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t(`settings.reminders.${setting}`);
  const look =
    setting === "quoteTime"
      ? ({ icon: "sunny-outline", tone: "amber" } as const)
      : ({ icon: "time-outline", tone: "violet" } as const);
  const save = (chosen: string) => changeSettings({ [setting]: chosen }).then(() => setOpen(false));
  return (
    <>
      <Row {...look} label={label} detail={time} onPress={() => setOpen(true)} />
      {isOpen && (
        <TimeSheet title={label} time={time} onSave={save} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

export function ReminderSection() {
  const { t } = useTranslation();
  const settings = useStored(settingsShelf);
  const { access, mayBeLate, allow, allowExact, openSystemPage } = useNotificationAccess();
  if (!settings) return null;
  const { quoteTime, eveningTime } = settings;
  return (
    <Section title={t("settings.reminders.title")}>
      {(access === "askable" || access === "refused") && (
        <Card tone="blue" className="items-start gap-2">
          <Text variant="strong">{t("settings.reminders.off")}</Text>
          <Text variant="detail" color="quiet">
            {t("settings.reminders.offBody")}
          </Text>
          <Button
            small
            variant="outline"
            label={t(`settings.reminders.${access}`)}
            onPress={allow}
          />
        </Card>
      )}
      <RowGroup>
        <TimeRow setting="quoteTime" time={quoteTime} />
        <SwitchRow
          icon="moon-outline"
          tone="violet"
          label={t("settings.reminders.evening")}
          detail={t("settings.reminders.eveningHint")}
          value={eveningTime !== null}
          onChange={setEveningReminder}
        />
        {eveningTime !== null && <TimeRow setting="eveningTime" time={eveningTime} />}
        {mayBeLate && (
          <Row
            icon="alarm-outline"
            tone="blue"
            label={t("settings.reminders.exact")}
            detail={t("settings.reminders.exactHint")}
            onPress={allowExact}
          />
        )}
        {access === "granted" && (
          <Row
            icon="notifications-outline"
            tone="green"
            label={t("settings.reminders.throughFocus")}
            detail={t(
              `settings.reminders.throughFocusHint.${Platform.OS === "ios" ? "ios" : "android"}`,
            )}
            onPress={openSystemPage}
          />
        )}
      </RowGroup>
      {access === "unsupported" && (
        <Text variant="detail" color="quiet">
          {t("settings.reminders.unsupported")}
        </Text>
      )}
    </Section>
  );
}
