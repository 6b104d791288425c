import { act, fireEvent, screen } from "@testing-library/react-native";

import { live, openApp, openLink, press, server, setAppState, wait } from "@test/app";
import { plan, taskOn } from "@test/study";

const native = live("react-native");
const hosts = (type: string) => screen.container.queryAll((node) => node.type === type);

function listen() {
  const spoken = native.AccessibilityInfo.announceForAccessibilityWithOptions;
  spoken.mockClear();
  return () => spoken.mock.calls.map(([text]) => text);
}

describe("a screen reader", () => {
  test("hears a refusal and a toast", async () => {
    await openApp({ path: "plan" });
    await press("Görev ekle");
    const heard = listen();
    await press("Ekle");
    await act(() => live("@/services/toast").showToast("Kaydedildi"));
    expect(heard()).toContain(live("@/locales").t("plan.form.emptyTitle"));
    expect(heard().at(-1)).toBe("Kaydedildi");
  });

  test("hears live text change, but only on the screen in view", async () => {
    await openApp({ path: "plan" });
    const task = taskOn("2027-01-06");
    const heard = listen();
    await act(() => plan.planTask(task));
    await openLink("study");
    await act(() => plan.editTask(task, { done: true }));
    expect(heard()).toEqual(["%0"]);
  });
});

test("a new badge waits until the open sheet has gone, since iOS shows one modal", async () => {
  const user = await openApp();
  await press("Sözü paylaş");
  Object.assign(server.accounts.byId(user.id), { badge: "learner", newBadge: "learner" });
  await wait(60_000);
  await setAppState("background");
  await setAppState("active");
  await wait(1000);
  expect(live("@/stores/account/session-store").currentUser().newBadge).toBe("learner");
  expect(hosts("Modal")).toHaveLength(1);

  await press("Kapat");
  expect(hosts("Modal")).toHaveLength(0);
  await wait(500);
  expect(screen.getByText("Yeni rozet")).toBeOnTheScreen();
});

test("Android asks for the keyboard again once a sheet has its window", async () => {
  await openApp({ path: "plan" });
  await press("Görev ekle");
  const field = { blur: jest.fn(), focus: jest.fn() };
  jest.spyOn(native.TextInput.State, "currentlyFocusedInput").mockReturnValue(field);
  await fireEvent(hosts("Modal")[0], "show");
  await wait(200);
  expect(field.focus).toHaveBeenCalledTimes(native.Platform.OS === "android" ? 1 : 0);
});

test("a field is brought into view once the keyboard has come, and not before", async () => {
  await openApp({ user: null });
  const reveal = jest.fn();
  Object.assign(native.ScrollView.prototype, { assureFocusedInputVisible: reveal });
  const [scroll] = hosts("RCTScrollView");
  expect(scroll.props.enabled).toBe(false);
  const { calls } = jest.requireMock("./keyboard-library").KeyboardEvents.addListener.mock;
  await act(async () => calls.findLast(([event]) => event === "keyboardDidShow")[1]());
  expect(scroll.props.enabled).toBe(true);
  expect(reveal).toHaveBeenCalledTimes(1);
});

test.each([
  [false, [220, 1000]],
  [true, [0, 0]],
])("with reduced motion %s, a sheet and the sun take %j ms", async (isStill, durations) => {
  await openApp();
  native.AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isStill);
  const timing = jest.spyOn(native.Animated, "timing");
  await press("Sözü paylaş");
  await act(() => plan.planTask({ ...taskOn("2027-01-06"), done: true }));
  await wait();
  expect(timing.mock.calls.map(([, { duration }]) => duration).slice(-2)).toEqual(durations);
});
