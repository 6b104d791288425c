import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { screen } from "@testing-library/react-native";

import { live, phone, press, restartApp, restartModules, server, wait } from "@test/app";
import { releasesIn } from "@test/releases";

// What each release left in AsyncStorage, with every value parsed so that it can be read here.
// A released sample is never edited: a change of format comes with a migration and a new sample.
const SAMPLES = join(__dirname, "../../test/samples");
const RELEASES = releasesIn("samples");

const sampleOf = (release) => JSON.parse(readFileSync(join(SAMPLES, `${release}.json`), "utf8"));
const kindOf = (key) => key.split("/")[2];

function install(release) {
  const sample = sampleOf(release);
  for (const [key, record] of Object.entries(sample))
    phone.storage.data.set(key, JSON.stringify(record));
  return sample;
}

/** Found from the sources, so that a new shelf cannot be forgotten. */
function everyShelf() {
  const src = join(__dirname, "..");
  const files = readdirSync(src, { recursive: true }).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  return files.flatMap((file) => {
    const made = readFileSync(join(src, file), "utf8").match(/(?<!function )createShelf[<(]/g);
    if (!made) return [];
    const shelves = Object.values(jest.requireActual(join(src, file))).filter(
      (value) => value?.keyOf,
    );
    expect({ file, exported: shelves.length }).toEqual({ file, exported: made.length });
    return shelves;
  });
}

test("the newest sample holds a record of every shelf, in its current version", async () => {
  await restartModules();
  const kinds = everyShelf().map((shelf) => `${kindOf(shelf.keyOf())} ${shelf.version}`);
  const sampled = Object.entries(sampleOf(RELEASES.at(-1))).map(
    ([key, { v }]) => `${kindOf(key)} ${v}`,
  );
  expect([...new Set(sampled)].sort()).toEqual(kinds.sort());
});

describe.each(RELEASES)("the storage of %s", (release) => {
  test("is read whole, and reading changes nothing", async () => {
    const sample = install(release);
    await restartModules();
    const shelves = everyShelf();
    for (const [key, { v, data }] of Object.entries(sample)) {
      const [, owner, kind, part] = key.split("/");
      if (owner !== "phone") live("@/stores/shelf").openAccount(owner);
      const shelf = shelves.find((each) => kindOf(each.keyOf()) === kind);
      const read = { key, data: await shelf.load(part) };
      // What a migration makes of a record is tested beside its shelf.
      if (v === shelf.version) expect(read).toEqual({ key, data });
    }
    expect(live("@/stores/storage-health").useStorageHealth.getState()).toEqual({});
    await wait();
    expect(phone.storage.writeCount).toBe(0);
  });

  test("opens in the app, offline, where the student left it", async () => {
    install(release);
    const { accessToken, refreshToken } = server.accounts.grant("ece@example.org");
    await live("@/services/storage/tokens").saveTokens({ accessToken, refreshToken });
    server.fail("down");
    await restartApp({ at: "2027-01-06 09:30", path: "plan" });
    expect(screen.getByRole("checkbox", { name: "Kelime tekrarı" })).toBeChecked();
    await press("Çalış", "tab");
    await press(/^Günlük/);
    expect(screen.getByText(/Işıl’la çalıştık/)).toBeOnTheScreen();
    expect(screen.queryByText(/Kardeşimin/)).toBeNull();
    expect(live("@/stores/storage-health").useStorageHealth.getState()).toEqual({});
  });
});
