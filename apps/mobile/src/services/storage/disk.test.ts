import * as fc from "fast-check";

import { FakeStorage } from "@test/native/storage";

import { createDisk, JOURNAL_KEY } from "./disk";

const KEYS = ["a", "b", "c", "d"];

/** Lets every call finish that ever will. */
const quiet = () => new Promise((resolve) => setImmediate(resolve));

const readAll = (disk) => Promise.all(KEYS.map((key) => disk.read(key)));

const writeAll = (disk, batch) =>
  Promise.all(Object.entries(batch).map(([key, text]) => disk.write(key, text)));

const applied = (values, batch) =>
  KEYS.map((key, index) => (key in batch ? batch[key] : values[index]));

function restart(storage) {
  storage.cutOff();
  return createDisk(storage.open());
}

test("a death after any number of writes, also while recovering, leaves all or nothing", async () => {
  const batch = { a: "new", b: null, c: "new" };
  const before = ["old", "old", null, null];
  const outcomes = new Set();
  for (let first = 0; first <= 5; first++) {
    for (let second = 0; second <= 5; second++) {
      const storage = new FakeStorage();
      await writeAll(restart(storage), { a: "old", b: "old" });
      for (const [writes, work] of [
        [first, batch],
        [second, {}],
      ]) {
        const disk = restart(storage);
        storage.writesUntilDeath = writes;
        void writeAll(disk, work).then(disk.flush);
        await quiet();
      }
      const values = await readAll(restart(storage));
      expect(values).toEqual(first === 0 ? before : applied(before, batch));
      outcomes.add(values.join());
    }
  }
  expect(outcomes.size).toBe(2);
});

test("through deaths, failures and a full disk, what is stored is always a whole earlier state", async () => {
  const step = fc.record({
    batch: fc.dictionary(fc.constantFrom(...KEYS), fc.option(fc.string({ maxLength: 6 })), {
      minKeys: 1,
    }),
    fault: fc.constantFrom("none", "full", "death", JOURNAL_KEY, ...KEYS),
    writes: fc.nat(6),
    restarts: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
    const storage = new FakeStorage();
    let disk = restart(storage);
    // From the last state that was confirmed as stored, to the one that the app sees.
    let states = [KEYS.map(() => null)];
    for (const { batch, fault, writes, restarts } of steps) {
      storage.isFull = fault === "full";
      if (fault === "death") storage.writesUntilDeath = writes;
      else if (fault !== "none" && fault !== "full") storage.throwOnce("write", fault);
      states.push(applied(states.at(-1), batch));
      writeAll(disk, batch).then(
        () => (states = states.slice(-1)),
        () => undefined,
      );
      await quiet();
      if (restarts || fault === "death") {
        disk = restart(storage);
        const found = await readAll(disk);
        expect(states).toContainEqual(found);
        states = [found];
      }
      expect(await readAll(disk)).toEqual(states.at(-1));
      expect((await disk.keys("")).filter((key) => key !== JOURNAL_KEY).sort()).toEqual(
        KEYS.filter((_, index) => states.at(-1)[index] !== null),
      );
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test("a write that failed is read back, and goes out with the next flush", async () => {
  const storage = new FakeStorage();
  const disk = restart(storage);
  storage.isFull = true;
  await expect(writeAll(disk, { a: "1", b: "2" })).rejects.toThrow("FULL");
  expect(await readAll(disk)).toEqual(["1", "2", null, null]);
  storage.isFull = false;
  await disk.flush();
  expect(Object.fromEntries(storage.data)).toEqual({ a: "1", b: "2" });
});

test("a cut-off journal is dropped", async () => {
  const storage = new FakeStorage();
  storage.data.set("a", "old").set(JOURNAL_KEY, '[["a","new"],["b","ne');
  await restart(storage).flush();
  expect(Object.fromEntries(storage.data)).toEqual({ a: "old" });
});

test("nothing is read or written past a journal that could not be read", async () => {
  const storage = new FakeStorage();
  storage.data.set("a", "old").set(JOURNAL_KEY, '[["a","new"],["b","new"]]');
  const disk = restart(storage);
  storage.throwOnce("read", JOURNAL_KEY);
  await expect(disk.read("a")).rejects.toThrow();
  await disk.write("c", "later");
  expect(Object.fromEntries(storage.data)).toEqual({ a: "new", b: "new", c: "later" });
});

test("erasing works on a full disk, and leaves nothing in the journal", async () => {
  const storage = new FakeStorage();
  storage.data.set("own/1", "secret").set("own/2", "secret").set("other", "old");
  storage.data.set(JOURNAL_KEY, '[["own/3","secret"],["other","new"]]');
  storage.isFull = true;
  await restart(storage).erase("own/");
  expect(Object.fromEntries(storage.data)).toEqual({ other: "new" });
});
