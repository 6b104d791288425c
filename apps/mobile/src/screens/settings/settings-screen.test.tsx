import { updateMe } from "@gunbegun/domain/api/account/profile";
import { SECOND } from "@gunbegun/domain/days";
import { screen } from "@testing-library/react-native";

import { openApp, press, server, wait } from "@test/app";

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
