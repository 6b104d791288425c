import { getMe } from "@gunbegun/domain/api/account/profile";
import { act, screen } from "@testing-library/react-native";

import { live, openApp, phone, press, restartApp, server, wait } from "@test/app";

const { version } = require("../../../package.json");

const SECRET = "Kimseye söylemediğim bir şey";

test("a crash, a server's fault and a full disk are logged once each, without a word of the student's", async () => {
  const handle = jest.fn();
  ErrorUtils.setGlobalHandler(handle);
  server.fail("internal", { only: getMe });
  const user = await openApp();

  phone.storage.isFull = true;
  await act(() => live("@/stores/diary-store").writeDiary("2027-01-05", { text: SECRET }));
  await wait();
  phone.storage.isFull = false;
  const crash = new SyntaxError(`Unexpected "${SECRET}"\n    at ${SECRET}:1:2`);
  ErrorUtils.getGlobalHandler()(crash, true);
  await wait();
  expect(handle).toHaveBeenCalledWith(crash, true);

  await restartApp({ path: "settings" });
  expect(screen.getByText(`Günbegün ${version}`)).toBeOnTheScreen();
  const share = jest.spyOn(jest.requireActual("react-native").Share, "share").mockResolvedValue({});
  await press("Hata kaydı");
  await press("Kaydı paylaş");
  const { message } = share.mock.lastCall[0];
  expect(message.match(/(?<=Z ).*/g)).toEqual([
    "crash: SyntaxError",
    "storage: write",
    "server: GET /me 500 internal",
  ]);
  expect(message).toMatch(/error-log-screen\.test\.tsx:\d+/);
  for (const mark of [SECRET, user.id, user.email]) expect(message).not.toContain(mark);
});
