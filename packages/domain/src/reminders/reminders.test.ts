import { describe, expect, test } from "vitest";

import { HOUR, MINUTE } from "../days";
import { DEFAULT_SETTINGS } from "../settings";
import { advance, IDLE_TIMER } from "../timer/timer";

import { EMPTY_HISTORY, reminderChanges } from "./history";
import { occasions } from "./reminders";

const istanbul = (time) => Date.parse(`${time.replace(" ", "T")}+03:00`);
const zone = (offset) => (date, time) => Date.parse(`${date}T${time}${offset}`);
const NOW = istanbul("2027-01-06 07:00");

// 6 January 2027 is day 20824, and 20824 mod 7 is 6.
const quotes = Array.from({ length: 7 }, (_, id) => ({ id, text: `Söz ${id}` }));

const planned = (kind, facts = {}) =>
  occasions({
    now: NOW,
    wallClock: zone("+03:00"),
    settings: DEFAULT_SETTINGS,
    quotes,
    exam: null,
    closedDays: [],
    timer: IDLE_TIMER,
    ...facts,
  }).filter((occasion) => occasion.kind === kind);

describe("the morning quote", () => {
  test("is planned for thirty days, each with its own quote", () => {
    const mornings = planned("quote");
    expect(mornings).toHaveLength(30);
    expect(mornings.slice(0, 2)).toMatchObject([
      { id: "quote/2027-01-06", at: istanbul("2027-01-06 08:00"), quote: { id: 6 } },
      { id: "quote/2027-01-07", at: istanbul("2027-01-07 08:00"), quote: { id: 0 } },
    ]);
  });

  test.each([
    ["-11:00", "23:30", "2027-01-06 13:30"],
    ["-08:00", "20:00", "2027-01-06 07:00"],
    ["+14:00", "08:00", "2027-01-06 21:00"],
  ])("at %s and %s carries the quote of Istanbul's day, at %s", (offset, quoteTime, there) => {
    const mornings = planned("quote", {
      wallClock: zone(offset),
      settings: { ...DEFAULT_SETTINGS, quoteTime },
    });
    expect(mornings).toHaveLength(30);
    expect(mornings[0]).toMatchObject({ at: istanbul(there), quote: { id: 6 } });
  });

  test("comes once on a day into which summer time puts the hour twice", () => {
    const wallClock = (date, time) => zone(date < "2027-01-10" ? "+01:00" : "+02:00")(date, time);
    const settings = { ...DEFAULT_SETTINGS, quoteTime: "22:30" };
    const ids = planned("quote", { wallClock, settings }).map(({ id }) => id);
    expect(ids.filter((id) => id === "quote/2027-01-10")).toHaveLength(1);
  });
});

describe("around the exam", () => {
  const [eve, morning] = [{ title: "Yarın" }, { title: "Bugün" }];
  const notes = { LGS: { days: { eve, morning } } };
  const exam = { track: "LGS", date: "2027-01-08", lastDay: "2027-01-08", papers: [{}] };
  const around = (kind, settings, facts) =>
    planned(kind, { notes, exam, settings: { ...DEFAULT_SETTINGS, ...settings }, ...facts });

  test.each([
    ["08:00", "07:00"],
    ["22:30", "07:00"],
    ["06:15", "06:15"],
    ["00:30", "07:00"],
  ])("with the quote at %s, the exam morning's note comes at %s", (quoteTime, early) => {
    expect(around("quote", { quoteTime }).slice(1, 4)).toMatchObject([
      { at: istanbul(`2027-01-07 ${quoteTime}`), note: eve },
      { at: istanbul(`2027-01-08 ${early}`), note: morning },
      { at: istanbul(`2027-01-09 ${quoteTime}`), note: null },
    ]);
  });

  test("07:00 is Istanbul's, wherever the phone is", () => {
    const mornings = around("quote", { quoteTime: "06:30" }, { wallClock: zone("+01:00") });
    expect(mornings[2].at).toBe(istanbul("2027-01-08 07:00"));
  });

  test("an estimated date leaves the morning as it is", () => {
    const mornings = around("quote", {}, { exam: { ...exam, estimated: true } });
    expect(mornings[2]).toMatchObject({ at: istanbul("2027-01-08 08:00"), note: null });
  });

  test("the evenings are left alone from the eve to a week after", () => {
    const ids = around("evening", { eveningTime: "21:00" }).map(({ id }) => id);
    expect(ids.slice(0, 2)).toEqual(["evening/2027-01-06", "evening/2027-01-16"]);
  });
});

describe("the evening reminder", () => {
  const evenings = (eveningTime, closedDays) =>
    planned("evening", { settings: { ...DEFAULT_SETTINGS, eveningTime }, closedDays });

  test("is off by default", () => expect(planned("evening")).toEqual([]));

  test("skips a day that is closed", () => {
    expect(evenings("21:00", [])[0].at).toBe(istanbul("2027-01-06 21:00"));
    expect(evenings("21:00", ["2027-01-06"])[0].at).toBe(istanbul("2027-01-07 21:00"));
  });

  test("after midnight is about the day before", () => {
    expect(evenings("00:30", [])[0].at).toBe(istanbul("2027-01-07 00:30"));
    expect(evenings("00:30", ["2027-01-06"])[0].at).toBe(istanbul("2027-01-08 00:30"));
  });
});

describe("the round's alert", () => {
  const END = NOW + 25 * MINUTE;
  const after = (timer, type, now) =>
    advance(timer, { type }, DEFAULT_SETTINGS, { id: "run", now }).timer;
  const running = after(IDLE_TIMER, "start", NOW);
  const ended = after(running, "tick", END + 200);

  test("is the same just before and just after the timer notices the end", () => {
    const alert = [{ id: `round/${END}`, kind: "round", at: END, ends: "focus" }];
    expect(planned("round", { timer: running })).toEqual(alert);
    for (const timer of [ended, after(ended, "dismiss", END + 200)])
      expect(planned("round", { timer, now: END + 200 })).toEqual(alert);
  });

  test("does not come back with a clock that is set back", () => {
    expect(planned("round", { timer: ended, now: END - HOUR })).toEqual([]);
  });

  test("tells a break's end from a round's", () => {
    const timer = after(ended, "start", END + MINUTE);
    expect(planned("round", { timer })).toMatchObject([{ at: END + 6 * MINUTE, ends: "break" }]);
  });

  test("rings at a paper's end, also once its form has opened, and never for a stopwatch", () => {
    const startedIn = (mode) => after({ ...IDLE_TIMER, mode }, "start", NOW);
    const exam = startedIn({ kind: "exam", sitting: { minutes: 25 } });
    const opened = after(after(exam, "tick", END), "dismiss", END + 200);
    const alert = [{ id: `round/${END}`, kind: "round", at: END, ends: "exam" }];
    expect(planned("round", { timer: exam })).toEqual(alert);
    expect(planned("round", { timer: opened, now: END + 200 })).toEqual(alert);
    expect(planned("round", { timer: startedIn({ kind: "stopwatch" }) })).toEqual([]);
  });
});

describe("reminderChanges", () => {
  const id = "quote/2027-01-06";
  const at = (time, body = "Söz") => ({ id, at: istanbul(`2027-01-06 ${time}`), body });
  const changes = (state) =>
    reminderChanges({
      now: NOW,
      wanted: [],
      pending: [],
      history: EMPTY_HISTORY,
      renew: false,
      ...state,
    });
  const none = { cancel: [], schedule: [], spent: [] };

  test.each([
    ["leaves what is right", { wanted: [at("08:00")], pending: [at("08:00")] }, {}],
    [
      "renews what looks right, when asked",
      { wanted: [at("08:00")], pending: [at("08:00")], renew: true },
      { schedule: [at("08:00")] },
    ],
    [
      "follows a new time",
      { wanted: [at("09:00")], pending: [at("08:00")] },
      { schedule: [at("09:00")] },
    ],
    [
      "follows a new text",
      { wanted: [at("08:00", "Yeni")], pending: [at("08:00")] },
      { schedule: [at("08:00", "Yeni")] },
    ],
    ["schedules nothing in the past", { wanted: [at("06:00")] }, {}],
    ["schedules nothing that iOS would round into the past", { wanted: [at("07:00:01")] }, {}],
    [
      "drops today's when its new time has passed",
      { wanted: [at("06:00")], pending: [at("08:00")] },
      { cancel: [id] },
    ],
    [
      "does not repeat one that has fired",
      { wanted: [at("09:00")], history: { armed: [id], spent: [] } },
      { spent: [id] },
    ],
    [
      "lets a late one come, and adds no second",
      { wanted: [at("09:00")], pending: [at("06:58")], renew: true },
      { spent: [id] },
    ],
    [
      "withdraws a late one whose text is no longer right",
      { wanted: [at("06:58", "Yeni")], pending: [at("06:58")] },
      { cancel: [id], spent: [id] },
    ],
    [
      "forgets the days that a wrong clock used up",
      { history: { armed: ["quote/2027-01-20"], spent: ["quote/2027-01-21"] } },
      {},
    ],
  ])("%s", (_, state, expected) => expect(changes(state)).toEqual({ ...none, ...expected }));
});
