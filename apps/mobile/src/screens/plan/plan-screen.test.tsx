import { act, fireEvent, screen } from "@testing-library/react-native";

import { fill, openApp, phone, press, restartApp, server, wait } from "@test/app";
import { plan, taskOn } from "@test/study";

const listed = () =>
  screen
    .queryAllByRole("checkbox")
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);

async function add(title: string, weekday?: string) {
  await press("Görev ekle");
  await fill("Görev", title);
  if (weekday) {
    await press("Gün, tur hedefi ve tekrar");
    await press(weekday, "checkbox");
  }
  await press("Ekle");
}

test("a tick shows before the storage answers, and draws no other row or day", async () => {
  await openApp({ path: "plan" });
  await add("A", "Çarşamba");
  await add("B", "Çarşamba");
  await add("C");
  const rows = jest.spyOn(jest.requireActual("@/locales/task-details"), "taskDetails");
  const days = jest.spyOn(jest.requireActual("@/locales/format"), "formatFullDate");
  phone.storage.delayMs = 2000;
  await press("B", "checkbox");
  expect(screen.getByText("%33")).toBeOnTheScreen();
  expect(rows.mock.calls).toMatchObject([[{ title: "B", done: true }]]);
  expect(days).not.toHaveBeenCalled();
});

test("the questions of a task that has moved stay on their day, and are nothing left to do", async () => {
  await openApp({ path: "plan" });
  const begun = { ...taskOn("2027-01-06", "A"), solved: { count: 28 } };
  await act(() => plan.planTask(begun));
  await add("B");
  await press("B", "checkbox");
  await act(() => plan.rescheduleTasks([begun], "2027-01-07"));
  expect(screen.getByText("%100")).toBeOnTheScreen();
  expect(screen.getByText(/28 soru.*Kalanı taşındı/)).toBeOnTheScreen();
  expect(listed()).toEqual(["B"]);
});

test("a screen reader deletes and reorders without a gesture", async () => {
  await openApp({ path: "plan" });
  for (const title of ["A", "B", "C"]) await add(title);
  await fireEvent(screen.getByRole("button", { name: "Düzenle: A" }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await wait();
  await press("Sırala");
  await press("Yukarı taşı: C");
  await restartApp({ path: "plan" });
  expect(listed()).toEqual(["C", "B"]);
});

test("a task that cannot be saved stays in its form, and overwrites nothing", async () => {
  async function addForFebruary(title: string) {
    await press("Görev ekle");
    await fill("Görev", title);
    await press("Gün, tur hedefi ve tekrar");
    await press("Başka gün");
    await press("Sonraki ay");
    await press("20 Şubat 2027");
    await press("Ekle");
  }
  await openApp({ path: "plan" });
  await addForFebruary("A");
  await restartApp({ path: "plan" });
  // Nothing on screen has read February, so the save is the first to try.
  phone.storage.throwOnce("read", "tasks/2027-02");
  await addForFebruary("B");
  expect(screen.getByText(/kaydedemedik/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Görev")).toHaveDisplayValue("B");
  await press("Ekle");
  await restartApp({ path: "plan?day=2027-02-20" });
  expect(listed()).toEqual(["A", "B"]);
});

test("a routine's last day follows the exam when its date changes", async () => {
  const user = await openApp({
    path: "plan",
    user: { examDate: "2027-01-08", examDateIsOfficial: false },
  });
  await add("A", "Cuma");
  expect(screen.getByRole("button", { name: "8 Ocak 2027" })).toBeOnTheScreen();
  server.accounts.byId(user.id).examDate = "2027-01-09";
  await restartApp({ path: "plan" });
  await wait(1000);
  expect(screen.getByRole("button", { name: "8 Ocak 2027, görev var" })).toBeOnTheScreen();
});

test("a task typed through midnight goes to the day that it was begun for", async () => {
  await openApp({ path: "plan", at: "2027-01-06 23:59" });
  await press("Görev ekle");
  await fill("Görev", "Son test");
  await wait(120_000);
  await press("Ekle");
  expect(screen.getByText("Eklendi: Dün")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Bugüne al: Son test" })).toBeOnTheScreen();
});
