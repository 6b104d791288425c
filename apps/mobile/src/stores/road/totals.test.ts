import { addMonths, daysOfMonth } from "@gunbegun/domain/days";
import { screen } from "@testing-library/react-native";

import { live, openLink, phone, press, restartApp, signInAs, wait } from "@test/app";
import { plan, restartStores, study, taskOn, totals } from "@test/study";

const recount = live("@/stores/road/recount");
const shelves = live("@/stores/shelf");

const store = (key, data) => phone.storage.data.set(key, JSON.stringify({ v: 1, data }));

/** As the first release kept them: a round of half an hour on every day up to 31 December 2026. */
function storeYears(years, owner = "ece") {
  const oldTotals = {};
  for (let back = 1; back <= 12 * years; back++) {
    const month = addMonths("2027-01", -back);
    const rounds = daysOfMonth(month).map((day) => ({
      id: day,
      taskId: null,
      startedAt: `${day}T09:00:00.000Z`,
      minutes: 30,
      completed: true,
      subject: null,
    }));
    store(`gunbegun/${owner}/rounds/${month}`, rounds);
    oldTotals[month] = { days: rounds.length, minutes: 30 * rounds.length };
  }
  store(`gunbegun/${owner}/totals/`, oldTotals);
}

async function complete() {
  void recount.completeTotals();
  await wait(1000);
}

async function storedSuns() {
  await wait();
  await restartStores();
  const { months, uncounted } = await totals.totalShelf.load();
  return { suns: Object.values(months).reduce((sum, { suns }) => sum + suns, 0), uncounted };
}

test("the first release's totals are counted again, and no year stays in memory", async () => {
  await restartStores();
  storeYears(2);
  await complete();
  expect(study.roundShelf.store.getState()).toEqual({});
  expect(await storedSuns()).toEqual({ suns: 730, uncounted: [] });
  expect((await totals.dayTotalShelf.load("2026-12")).at(-1)).toEqual({
    day: "2026-12-31",
    sun: 1,
    minutes: 30,
    questions: 0,
  });
});

test("a change does not wait for the count, and a count that is cut short goes on", async () => {
  await restartStores();
  storeYears(4);
  phone.storage.delayMs = 10;
  void recount.completeTotals();
  await wait(200);
  const planned = jest.fn();
  void plan.planTask({ ...taskOn("2027-01-06"), done: true }).then(planned);
  await wait(200);
  expect(planned).toHaveBeenCalledWith(true);
  phone.storage.delayMs = 0;
  await restartStores();
  expect((await totals.totalShelf.load()).uncounted.length).toBeGreaterThan(0);
  await complete();
  expect(await storedSuns()).toEqual({ suns: 1462, uncounted: [] });
});

test.each([
  ["make no sense", () => phone.storage.data.set("gunbegun/ece/totals/", '{"v":2,"da')],
  ["cannot be read", () => phone.storage.throwOnce("read", "/totals/")],
])("totals that %s stop no change, and are counted again", async (_, spoil) => {
  await restartStores();
  storeYears(1);
  await complete();
  await restartStores();
  spoil();
  expect(await plan.planTask({ ...taskOn("2027-01-06"), done: true })).toBe(true);
  expect((await storedSuns()).uncounted).toBeNull();
  await complete();
  expect(await storedSuns()).toEqual({ suns: 366, uncounted: [] });
});

test("a month that cannot be read is left to count later, not counted as empty", async () => {
  await restartStores();
  storeYears(1);
  for (let tries = 0; tries < 2; tries++) phone.storage.throwOnce("read", "rounds/2026-06");
  await complete();
  expect(await storedSuns()).toEqual({ suns: 335, uncounted: ["2026-06"] });
  await complete();
  expect(await storedSuns()).toEqual({ suns: 365, uncounted: [] });
});

test("a count that is under way gives nothing to the next student on the phone", async () => {
  await restartStores();
  storeYears(1);
  phone.storage.delayMs = 10;
  void recount.completeTotals();
  await wait(105);
  shelves.openAccount("ali");
  await wait(5000);
  expect([...phone.storage.data.keys()].filter((key) => key.includes("/ali/"))).toEqual([]);
});

test("Home, a tick, Profile and the road read the same records after ten years as after one", async () => {
  async function readsAfter(years, suns) {
    const { id } = await signInAs({ email: `${years}@example.org` }, "2027-01-06 09:00");
    storeYears(years, id);
    await plan.planTask(taskOn("2027-01-06"));
    await complete();
    const reads = jest.spyOn(phone.storage.data, "get");
    await restartApp();
    await press("Plan", "tab");
    await press("Paragraf", "checkbox");
    await press("Profil", "tab");
    expect(screen.getByLabelText(`${suns} güneş`)).toBeOnTheScreen();
    await openLink("road");
    expect(screen.getByText("Aralık 2026")).toBeOnTheScreen();
    const keys = reads.mock.calls.map(([key]) => key).filter((key) => key.includes(id));
    reads.mockRestore();
    return keys.map((key) => key.replace(id, "")).sort();
  }

  const reads = await readsAfter(10, "3.653");
  expect(reads).toEqual(await readsAfter(1, "366"));
  // Each month of the road that is mounted reads its days, so this bounds the rows too.
  const months = reads.filter((key) => key.includes("day-totals"));
  expect(months.length).toBeLessThan(12);
});
