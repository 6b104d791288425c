import { addDays, daysFrom } from "@gunbegun/domain/days";

import { BUNDLED_CONFIG } from "@/constants/bundled-config";
import { istanbul, live, phone, restartModules, server, signInAs, wait } from "@test/app";

// A process cannot change its own zone under Jest, so the phone's zone is read through Intl.
let mockZone = "Europe/Istanbul";
const mockFormats = new Map();

function mockShownAt(at) {
  const style = { timeZone: mockZone, dateStyle: "short", timeStyle: "short" };
  if (!mockFormats.has(mockZone)) mockFormats.set(mockZone, new Intl.DateTimeFormat("sv", style));
  return mockFormats.get(mockZone).format(at);
}

jest.mock("@/services/wall-clock", () => ({
  wallClock(date, time) {
    const offsetAt = (at) => Date.parse(`${mockShownAt(at).replace(" ", "T")}Z`) - at;
    const asUtc = Date.parse(`${date}T${time}Z`);
    return asUtc - offsetAt(asUtc - offsetAt(asUtc));
  },
}));

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const ZONES = ["Europe/Istanbul", "Europe/Berlin", "America/Los_Angeles", "Pacific/Kiritimati"];
const TIMES = ["00:00", "06:30", "08:00", "12:15", "22:30", "23:55"];

const FAR_FROM_EXAM = { examDate: "2029-06-16", examDateIsOfficial: false };

const istanbulDay = (at) => new Date(at + 3 * HOUR).toISOString().slice(0, 10);

const reminders = live("@/background/reminders");
const settings = live("@/stores/settings/settings-store");
const config = live("@/stores/config-store");

/** The product's rule, written out again: the day's number modulo the quotes in effect. */
async function quoteOnHome(day) {
  const { quotes } = config.withBundled(await config.configShelf.load());
  const rotation = quotes.filter(({ from = day, until = day }) => from <= day && day <= until);
  return rotation[(Date.parse(day) / DAY) % rotation.length].text;
}

/** Mulberry32, so that a failure can be replayed. */
function seeded(seed) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let x = Math.imul(seed ^ (seed >>> 15), seed | 1);
    x ^= x + Math.imul(x ^ (x >>> 7), x | 61);
    return ((x ^ (x >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** A phone whose system shows each notification when the clock reaches it. */
function simulation() {
  const { scheduled } = phone.notifications;
  const shown = [];
  let mostPending = 0;
  const add = scheduled.set.bind(scheduled);
  scheduled.set = (id, request) => {
    expect(request.trigger.date).toBeGreaterThan(Date.now() + 1000);
    mostPending = Math.max(mostPending, add(id, request).size);
  };

  async function passTo(time) {
    for (const { identifier, content, trigger } of [...scheduled.values()]) {
      if (trigger.date > time) continue;
      scheduled.delete(identifier);
      const day = istanbulDay(trigger.date);
      const clock = mockShownAt(trigger.date).slice(11);
      const onHome = await quoteOnHome(day);
      shown.push({
        kind: trigger.channelId,
        day,
        clock,
        title: content.title,
        text: content.body,
        onHome,
      });
    }
    jest.setSystemTime(time);
  }

  const quotes = () => shown.filter(({ kind }) => kind === "quote");
  const evenings = () => shown.filter(({ kind }) => kind === "evening");
  return { passTo, quotes, evenings, mostPending: () => mostPending };
}

const comeToFront = () => reminders.keepReminders({ renew: true });

const restart = () => restartModules(new Date(Date.now() + 3 * HOUR).toISOString().slice(0, -1));

async function runInBackground() {
  jest.requireActual("@/background/upkeep").defineUpkeep();
  expect(await phone.tasks.get("upkeep")()).toBe(1);
}

/** As an operator does it: one quote leaves and one joins, both from a day still to come. */
function changeList(round) {
  const { quotes } = server.accounts.config;
  const [until, from] = [2, 3].map((days) => istanbulDay(Date.now() + days * DAY));
  const added = {
    ...quotes[0],
    id: 9000 + round,
    text: `Yeni söz ${round}`,
    from,
    until: undefined,
  };
  const kept = quotes.map((quote, index) => (index === round ? { ...quote, until } : quote));
  server.accounts.config = { ...BUNDLED_CONFIG, quotes: [...kept, added] };
}

beforeEach(() => (mockZone = "Europe/Istanbul"));

test("400 days of restarts and changes bring at most one quote a day, always Home's", async () => {
  const random = seeded(2027);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const { passTo, quotes, mostPending } = simulation();
  await signInAs(FAR_FROM_EXAM);
  await settings.changeSettings({ eveningTime: "21:00" });
  const done = { restart: 0, time: 0, zone: 0, back: 0, ahead: 0, list: 0, background: 0 };
  const events = {
    restart,
    time: () => settings.changeSettings({ quoteTime: pick(TIMES) }),
    zone: () => (mockZone = pick(ZONES)),
    back: () => jest.setSystemTime(Date.now() - random() * 20 * HOUR),
    ahead: () => passTo(Date.now() + random() * 3 * HOUR),
    list: () => (changeList(done.list), runInBackground()),
    background: runInBackground,
  };

  const end = Date.now() + 400 * DAY;
  for (let step = 0; step < 2000 && Date.now() < end; step++) {
    // Twice at once, as when a return to the app meets a changed setting.
    await Promise.all([comeToFront(), reminders.keepReminders()]);
    const isAway = random() < 0.01;
    await passTo(Date.now() + (isAway ? 20 * DAY : random() * 30 * HOUR));
    if (random() < 0.4) continue;
    const name = pick(Object.keys(events));
    await events[name]();
    done[name] += 1;
  }

  const days = quotes().map(({ day }) => day);
  expect(days.filter((day, index) => days.indexOf(day) !== index)).toEqual([]);
  expect(quotes().filter(({ text, onHome }) => text !== onHome)).toEqual([]);
  // A day goes without only when a change of time or zone moves its moment into the past.
  expect(days.length).toBeGreaterThanOrEqual(385);
  expect(Math.min(...Object.values(done))).toBeGreaterThan(15);
  expect(mostPending()).toBeLessThanOrEqual(64);
});

test("four weeks without the app bring a quote every morning", async () => {
  const { passTo, quotes } = simulation();
  await signInAs({}, "2027-01-06 09:00");
  await passTo(Date.now() + 28 * DAY);
  expect(quotes()).toHaveLength(28);
  expect(
    quotes().filter(({ clock, text, onHome }) => clock !== "08:00" || text !== onHome),
  ).toEqual([]);
});

test("only the morning after which nothing is scheduled asks to open the app", async () => {
  const { passTo, quotes } = simulation();
  await signInAs(FAR_FROM_EXAM, "2027-01-06 09:00");
  await passTo(Date.now() + 10 * DAY);
  await reminders.keepReminders();
  await passTo(Date.now() + 60 * DAY);
  const last = quotes().at(-1);
  expect(quotes().filter(({ text, onHome }) => text !== onHome)).toEqual([last]);
  expect(last).toMatchObject({ day: "2027-02-14", text: expect.stringMatching(/bir kez aç/) });
  expect(last.text).toContain(last.onHome);
});

test("the background task alone keeps them at 08:00 for a year, through summer time and with the server down", async () => {
  mockZone = "Europe/Berlin";
  const { passTo, quotes } = simulation();
  await signInAs(FAR_FROM_EXAM, "2027-01-06 12:00");
  server.fail("internal");
  for (let run = 0; run < 15; run++) {
    await passTo(Date.now() + 25 * DAY);
    await restart();
    await runInBackground();
  }
  expect(new Set(quotes().map(({ day }) => day)).size).toBe(375);
  expect(quotes().map(({ clock }) => clock)).toEqual(Array(375).fill("08:00"));
});

test.each([
  ["a later time", () => settings.changeSettings({ quoteTime: "10:00" })],
  ["a clock set back", () => jest.setSystemTime(Date.now() - 2 * HOUR)],
  ["a flight west", () => (mockZone = "Europe/Berlin")],
  [
    "another account",
    () =>
      signInAs({}, "2027-01-06 08:45").then(() => settings.changeSettings({ quoteTime: "10:00" })),
  ],
])("once today's has come, %s brings no second", async (_, change) => {
  const { passTo, quotes } = simulation();
  await signInAs({}, "2027-01-06 07:00");
  await passTo(Date.now() + 90 * MINUTE);
  await change();
  await comeToFront();
  await passTo(Date.parse("2027-01-07T23:00+03:00"));
  expect(quotes().map(({ day }) => day)).toEqual(["2027-01-06", "2027-01-07"]);
});

describe("from 110 days before the exam to 30 days after", () => {
  const countdown = (date, ...days) => days.map((left) => [addDays(date, -left), `${left}-days`]);
  const lastWeek = (date) => [...countdown(date, 7, 6, 5, 4, 3, 2), [addDays(date, -1), "eve"]];
  const yksDays = (date) => [
    ...lastWeek(date),
    [date, "morning"],
    [addDays(date, 1), "second-morning"],
    [addDays(date, 2), "day-after"],
    [addDays(date, 8), "week-after"],
  ];

  test.each([
    {
      name: "a YKS student",
      track: "YKS",
      notes: [...countdown("2027-06-19", 100, 50, 30), ...yksDays("2027-06-19")],
      restfulEvenings: daysFrom("2027-06-18", 10),
    },
    {
      name: "a YKS student whose exam is put off by a week",
      track: "YKS",
      correction: { on: "2027-05-10", date: "2027-06-26" },
      notes: [
        ...countdown("2027-06-19", 100, 50),
        ...countdown("2027-06-26", 30),
        ...yksDays("2027-06-26"),
      ],
      restfulEvenings: daysFrom("2027-06-25", 10),
    },
    {
      name: "an LGS student whose estimate is announced as a day earlier",
      track: "LGS",
      correction: { on: "2027-04-10", date: "2027-06-12" },
      notes: [
        ...countdown("2027-06-13", 100),
        ...countdown("2027-06-12", 50, 30),
        ...lastWeek("2027-06-12"),
        ["2027-06-12", "morning"],
        ["2027-06-13", "day-after"],
        ["2027-06-19", "week-after"],
      ],
      restfulEvenings: daysFrom("2027-06-11", 9),
    },
  ])("$name gets one right notification a morning", async (student) => {
    const { track, correction } = student;
    const { examDates, notes } = BUNDLED_CONFIG;
    const days = daysFrom(addDays(examDates[track].date, -110), 148);
    const { passTo, quotes, evenings } = simulation();
    await signInAs({ track }, `${days[0]} 05:00`);
    await settings.changeSettings({ eveningTime: "21:00" });

    for (const day of days) {
      if (day === correction?.on) {
        const corrected = { ...examDates, [track]: { date: correction.date, estimated: false } };
        server.accounts.config = { ...BUNDLED_CONFIG, examDates: corrected };
      }
      // The student never opens the app, and the system lets it work every fifth day.
      if (days.indexOf(day) % 5 === 0) await runInBackground();
      await passTo(istanbul(`${day} 23:00`));
    }

    const noteIds = new Map(student.notes);
    expect(quotes()).toMatchObject(
      days.map((day, index) => {
        const id = noteIds.get(day);
        const { title, body } = notes[track].days[id] ?? {
          title: "Günün sözü",
          body: quotes()[index].onHome,
        };
        return { day, title, text: body, clock: id?.endsWith("morning") ? "07:00" : "08:00" };
      }),
    );
    const reminded = evenings().map(({ day }) => day);
    expect(days.filter((day) => !reminded.includes(day))).toEqual(student.restfulEvenings);
  });

  test("a date that the student changes is followed at once, and a teacher gets no note", async () => {
    const titleOn = (day) => phone.notifications.scheduled.get(`quote/${day}`).content.title;
    const date = { examDate: "2027-01-20", examDateIsOfficial: false };
    const user = await signInAs();
    reminders.followRecords();
    await live("@/stores/account/session-store").rememberUser({ ...user, ...date });
    await wait();
    expect(titleOn("2027-01-20")).toBe("Sınavın bugün");

    await signInAs({ ...date, role: "teacher" });
    expect(titleOn("2027-01-20")).toBe("Günün sözü");
  });
});
