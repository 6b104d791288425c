import { act, screen } from "@testing-library/react-native";

import { openApp, openLink, press } from "@test/app";
import { plan, taskOn } from "@test/study";

const isNext = (title: string) =>
  screen.queryAllByText(title, { includeHiddenElements: true }).length > 0;

async function openWithDoneTask() {
  await openApp();
  await act(() => plan.planTask({ ...taskOn("2027-01-06", "Kelime"), done: true }));
}

test("Home rests under another tab, and is up to date when the student returns", async () => {
  await openWithDoneTask();
  await press("Profil", "tab");
  await act(() => plan.planTask(taskOn("2027-01-06", "Optik")));
  expect(isNext("Optik")).toBe(false);
  await press("Ana Sayfa", "tab");
  expect(isNext("Optik")).toBe(true);
});

test("Home keeps up under a screen that a swipe back would uncover", async () => {
  await openWithDoneTask();
  await openLink("privacy");
  await act(() => plan.planTask(taskOn("2027-01-06", "Optik")));
  expect(isNext("Optik")).toBe(true);
});
