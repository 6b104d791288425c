import { updateMe } from "@gunbegun/domain/api/account/profile";
import { SECOND } from "@gunbegun/domain/days";
import { screen } from "@testing-library/react-native";

import { openApp, phone, press, restartApp, server, signInAs, wait } from "@test/app";

test("on a slow connection a new track shows at once, and goes back if it is not saved", async () => {
  await openApp({ path: "settings" });
  server.delayMs = 5 * SECOND;
  server.fail("internal", { only: updateMe });
  await press("LGS", "radio");
  await wait(SECOND);
  expect(screen.getByRole("radio", { name: "LGS" })).toBeChecked();

  await wait(5 * SECOND);
  expect(screen.getByRole("radio", { name: "YKS" })).toBeChecked();
});

test("the first release's evening time comes back after the reminder was off", async () => {
  const { id } = await signInAs();
  const sample = require("../../../test/samples/0.1.0.json");
  const [, stored] = Object.entries(sample).find(([key]) => key.endsWith("/settings/"));
  phone.storage.data.set(`gunbegun/${id}/settings/`, JSON.stringify(stored));
  await restartApp({ path: "settings" });
  await press(/^Akşam hatırlat/, "switch");
  expect(screen.queryByText("21:30")).toBeNull();

  await restartApp({ path: "settings" });
  await press(/^Akşam hatırlat/, "switch");
  expect(screen.getByText("21:30")).toBeOnTheScreen();
});
