import { screen } from "@testing-library/react-native";

import { fill, istanbul, openApp, phone, press, restartApp, setClock, wait } from "@test/app";
import { study } from "@test/study";

test("a paper rings at its end, and the next start leads to its form, once", async () => {
  await openApp({ at: "2027-01-06 10:15", path: "pomodoro" });
  await press("Deneme", "radio");
  setClock("2027-01-06 10:20");
  await press("Başlat");
  await wait(1000);
  const alerts = [...phone.notifications.scheduled.values()].filter(
    ({ trigger }) => trigger.channelId === "round",
  );
  // The press itself takes a part of a second.
  const date = expect.closeTo(istanbul("2027-01-06 13:05"), -3);
  expect(alerts).toMatchObject([{ content: { title: "Süre doldu" }, trigger: { date } }]);

  await restartApp({ at: "2027-01-07 08:00", path: "study" });
  await press(/Deneme bitti/);
  await wait(1000);
  await fill("Türkçe doğru", "31");
  await fill("Türkçe yanlış", "6");
  await press("Kaydet");
  await wait(1000);
  expect(screen.getByRole("checkbox", { name: /^Türkçe: .* 29,5 net$/ })).toBeOnTheScreen();
  expect(study.examShelf.peek("2027-01")).toMatchObject([{ day: "2027-01-06", minutes: 165 }]);
  expect(study.roundShelf.peek("2027-01")).toEqual([]);

  await restartApp({ path: "study" });
  expect(screen.queryByText(/Deneme bitti/)).toBeNull();
});
