import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { MAX_FILE_BYTES } from "@gunbegun/domain/transfer/file";
import { act, screen } from "@testing-library/react-native";

import { fill, openApp, phone, press, restartApp, server, signInAs, wait } from "@test/app";
import { releasesIn } from "@test/releases";
import { plan, taskOn } from "@test/study";

// Both libraries' own JavaScript runs. Only their native halves, as Expo mocks them, are watched.
jest.unmock("expo-sharing");

const TEST = join(__dirname, "../../../test");
const read = (path) => readFileSync(join(TEST, path), "utf8");

const files = () => jest.requireMock("expo-file-system");
const nativeSharing = () =>
  jest.requireActual(join(dirname(require.resolve("expo-sharing")), "SharingNativeModule")).default;
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

const CARRIED = /\/(tasks|repeats|rounds|exams|closings|saved-quotes)\//;
const carried = () =>
  Object.fromEntries(
    [...phone.storage.data]
      .filter(([key]) => CARRIED.test(key))
      .map(([key, text]) => [key.split("/").slice(2).join("/"), JSON.parse(text).data]),
  );

/** Opens the screen on a phone that holds what a release's sample holds for its student. */
async function oldPhone(release = releasesIn("samples").at(-1)) {
  const { id } = await signInAs();
  const sample = JSON.parse(read(`samples/${release}.json`));
  const owner = sample["gunbegun/phone/session/"].data.user.id;
  for (const [key, record] of Object.entries(sample)) {
    if (key.includes(owner)) phone.storage.data.set(key.replace(owner, id), JSON.stringify(record));
  }
  await restartApp({ path: "transfer" });
}

async function newPhone() {
  phone.storage.data.clear();
  await openApp({ path: "transfer" });
}

async function saveFile() {
  const share = jest.spyOn(nativeSharing(), "shareAsync").mockResolvedValue(undefined);
  await press("Dosyayı kaydet");
  const [uri, options] = share.mock.lastCall;
  return { uri, options, text: await new (files().File)(uri).text() };
}

async function openFile(text) {
  // Expo's stand-in for the picker always picks this file.
  const file = new (files().File)("file:///mock/picked/file.txt");
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  await press("Dosyayı aç");
}

test("a file goes through the share sheet and the picker whole, without the diary or the server", async () => {
  await oldPhone();
  const { uri, options, text } = await saveFile();
  const before = carried();
  expect([uri, options]).toEqual([
    `${files().Paths.cache.uri}shared/gunbegun-2027-01-06.json`,
    { mimeType: "application/json", UTI: "public.json" },
  ]);
  expect(text).not.toMatch(/Işıl’la|mood|example\.org/);

  await newPhone();
  await openFile(text);
  expect(carried()).toEqual({});
  await press("Kayıtları ekle");
  sees("Kayıtların bu telefona geldi.");
  expect(carried()).toEqual(before);
  expect(JSON.stringify(server.calls.map(({ input }) => input))).not.toContain("Paragraf");

  await openFile(text);
  sees(/her şey zaten bu telefonda/);
});

test("a record that was deleted here comes back only after the preview has said so", async () => {
  await oldPhone();
  const { text } = await saveFile();
  const before = carried();
  await act(() => plan.deleteTask(before["tasks/2027-01"].find((task) => !task.routineId)));
  await openFile(text);
  sees("1 görev");
  sees(/sildiğin bir kayıt dosyada varsa geri gelir/);
  await press("Kayıtları ekle");
  expect(carried()["tasks/2027-01"]).toHaveLength(before["tasks/2027-01"].length);
});

test.each(releasesIn("transfer-samples"))("the file of %s opens", async (name) => {
  await newPhone();
  await openFile(read(`transfer-samples/${name}.json`));
  await press("Kayıtları ekle");
  const kinds = new Set(Object.keys(carried()).map((key) => key.split("/")[0]));
  expect(kinds.size).toBe(6);
  await restartApp({ path: "plan" });
  expect(screen.getByRole("checkbox", { name: /^Kelime tekrarı/ })).toBeChecked();
});

const SAMPLE = () =>
  JSON.parse(read(`transfer-samples/${releasesIn("transfer-samples").at(-1)}.json`));
const withKind = (kind, record) =>
  JSON.stringify({ ...SAMPLE(), records: { ...SAMPLE().records, [kind]: record } });

test("a kind in an earlier version goes through its shelf's migrations", async () => {
  const [, rounds] = Object.entries(JSON.parse(read("samples/0.1.0.json"))).find(([key]) =>
    key.endsWith("rounds/2026-12"),
  );
  await newPhone();
  await openFile(withKind("rounds", rounds));
  await press("Kayıtları ekle");
  expect(carried()["rounds/2026-12"]).toMatchObject([{ day: "2026-12-30", minutes: 25 }]);
});

test("a bad file is told for what it is, and changes nothing", async () => {
  await newPhone();
  const before = new Map(phone.storage.data);
  for (const [text, message] of [
    [JSON.stringify(SAMPLE()).slice(0, 900), /yarım kalmış/],
    ["Ad,Soyad\n", /kaydettiği bir dosya değil/],
    [withKind("tasks", { v: 99, data: [] }), /daha yeni bir sürümüyle/],
    [withKind("exams", { v: 1, data: [{ id: 7 }] }), /bozulmuş/],
    [withKind("habits", { v: 1, data: [] }), /daha yeni bir sürümüyle/],
    [new Uint8Array(MAX_FILE_BYTES + 1), /kadar büyük/],
  ]) {
    await openFile(text);
    sees(message);
  }
  expect(phone.storage.data).toEqual(before);
});

test("a merge that the disk stops is told, keeps the phone's own, and a second opening ends it", async () => {
  await signInAs();
  await plan.planTask(taskOn("2027-01-06", "Yeni telefonda"));
  await wait();
  await restartApp({ path: "transfer" });
  await openFile(JSON.stringify(SAMPLE()));
  phone.storage.isFull = true;
  await press("Kayıtları ekle");
  sees(/hepsi eklenemedi/);

  phone.storage.isFull = false;
  await restartApp({ path: "transfer" });
  await openFile(JSON.stringify(SAMPLE()));
  await press("Kayıtları ekle");
  const tasks = Object.entries(carried()).flatMap(([key, data]) =>
    /^tasks/.test(key) ? data : [],
  );
  expect(tasks).toHaveLength(SAMPLE().records.tasks.data.length + 1);
});

test("deleting the account removes the file that was shared", async () => {
  await oldPhone();
  const { uri } = await saveFile();
  await restartApp({ path: "delete-account" });
  await fill("Onaylamak için SİL yaz", "SİL");
  await press("Hesabımı kalıcı olarak sil");
  await wait(1000);
  expect(new (files().File)(uri).exists).toBe(false);
});
