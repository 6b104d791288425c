import { examOf } from "@gunbegun/domain/countdown";
import { addDays, dayAt, type Day } from "@gunbegun/domain/days";
import { EMPTY_HISTORY, reminderChanges, type Reminder } from "@gunbegun/domain/reminders/history";
import { occasions, type Occasion, type ReminderFacts } from "@gunbegun/domain/reminders/reminders";
import { isClosed } from "@gunbegun/domain/road/closing";
import { replaceEqualDeep } from "@tanstack/react-query";

import { t } from "@/locales";
import {
  cancelNotification,
  dismissNotifications,
  makeChannels,
  notificationAccess,
  pendingNotifications,
  scheduleNotification,
} from "@/services/notifications";
import { createQueue } from "@/services/queue";
import { wallClock } from "@/services/wall-clock";
import { currentUser, sessionShelf } from "@/stores/account/session-store";
import { configShelf, withBundled } from "@/stores/config-store";
import { reminderHistoryShelf } from "@/stores/reminders-store";
import { settingsShelf } from "@/stores/settings/settings-store";
import {
  closingShelf,
  loadStudy,
  peekStudy,
  roundShelf,
  routineShelf,
  taskShelf,
} from "@/stores/study-store";
import { timerShelf } from "@/stores/timer-store";

type Options = {
  /**
   * Schedules everything again. Android drops its alarms on a force stop and still lists them,
   * and keeps them inexact after exact ones are allowed. iOS counts seconds, blind to a clock change.
   */
  renew?: boolean;
};

/** Others can read a locked screen, so no reminder names a task. */
function wordsFor(occasion: Occasion, isLastMorning: boolean): Pick<Reminder, "title" | "body"> {
  if (occasion.kind === "quote") {
    const { note, quote } = occasion;
    const text = note?.body ?? quote.text;
    // The last one is shown only when nothing has topped them up, as iOS may never let the app do.
    const body = isLastMorning ? t("reminders.last", { text }) : text;
    return { title: note?.title ?? t("reminders.quote"), body };
  }
  const key = occasion.kind === "round" ? occasion.ends : occasion.kind;
  return { title: t(`reminders.${key}.title`), body: t(`reminders.${key}.body`) };
}

function closableDays(): Day[] {
  const today = dayAt(Date.now());
  return [addDays(today, -1), today];
}

/** All that the reminders take from the records, or `undefined` while any of it is unread. */
function peekFacts(): Omit<ReminderFacts, "now" | "wallClock"> | undefined {
  const days = closableDays();
  const [user, settings, timer] = [currentUser(), settingsShelf.peek(), timerShelf.peek()];
  const study = peekStudy(days);
  if (!user || !settings || !timer || !study) return undefined;
  const config = withBundled(configShelf.peek());
  return {
    settings: { quoteTime: settings.quoteTime, eveningTime: settings.eveningTime },
    quotes: config.quotes,
    notes: config.notes,
    exam: user.role === "teacher" ? null : examOf(user, config),
    closedDays: days.filter((day) => isClosed(study, day)),
    timer,
  };
}

/** Rejects when a record cannot be read, so that what is scheduled then stays as it is. */
async function wantedReminders(): Promise<Reminder[]> {
  const session = await sessionShelf.load();
  if (!session) throw new Error("The session could not be read");
  if (session.status !== "signed-in" || (await notificationAccess()) !== "granted") return [];

  await Promise.all([
    settingsShelf.load(),
    timerShelf.load(),
    configShelf.load(),
    loadStudy(closableDays()),
  ]);
  const facts = peekFacts();
  if (!facts) throw new Error("The reminders' records could not be read");
  const all = occasions({ ...facts, now: Date.now(), wallClock });
  const lastMorning = all.findLast(({ kind }) => kind === "quote");
  return all.map((occasion) => ({
    id: occasion.id,
    kind: occasion.kind,
    at: occasion.at,
    ...wordsFor(occasion, occasion === lastMorning),
  }));
}

async function reconcile({ renew = false }: Options): Promise<void> {
  const wanted = await wantedReminders();
  const history = (await reminderHistoryShelf.load()) ?? EMPTY_HISTORY;
  const pending = await pendingNotifications();
  const { cancel, schedule, spent } = reminderChanges({
    now: Date.now(),
    wanted,
    pending,
    history,
    renew,
  });

  const armed = new Set(pending.map(({ id }) => id));
  try {
    // Cancelling comes first, to make room under the limit of iOS.
    for (const id of cancel) await cancelNotification(id).then(() => armed.delete(id));
    if (schedule.length > 0) await makeChannels();
    for (const one of schedule) await scheduleNotification(one).then(() => armed.add(one.id));
  } finally {
    await reminderHistoryShelf.update((old) =>
      replaceEqualDeep(old, { armed: [...armed].sort(), spent }),
    );
  }
}

const inTurn = createQueue();

/** Makes the system's notifications agree with the phone's records. Calls take turns. */
export const reconcileReminders = (options: Options = {}): Promise<void> =>
  inTurn(() => reconcile(options));

/** For callers that cannot act on a failure: the next start, change or background run tries again. */
export const keepReminders = (options?: Options): Promise<void> =>
  reconcileReminders(options).catch(() => undefined);

/** After the account has left: nothing stays scheduled, and nothing in the tray. */
export async function clearReminders(): Promise<void> {
  await reconcileReminders();
  await dismissNotifications();
}

/** Reconciles after each change of what reminders depend on. Returns the way to stop. */
export function followRecords(): () => void {
  let known = peekFacts();
  function look() {
    const facts = replaceEqualDeep(known, peekFacts());
    if (facts === known) return;
    known = facts;
    void keepReminders();
  }
  const closingDependsOn = [closingShelf, taskShelf, routineShelf, roundShelf];
  const shelves = [sessionShelf, settingsShelf, timerShelf, configShelf, ...closingDependsOn];
  const stops = shelves.map(({ store }) => store.subscribe(look));
  return () => stops.forEach((stop) => stop());
}
