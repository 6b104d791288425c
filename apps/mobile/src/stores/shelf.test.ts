import * as z from "zod/mini";

import { migration, unchanged } from "@/services/storage/records";
import { live, phone, restartModules, wait } from "@test/app";

const shelves = live("@/stores/shelf");
const health = live("@/stores/storage-health");

const KEY = "gunbegun/ece/notes/may";
const record = (data, v = 1) => JSON.stringify({ v, data });
const add = (note) => (notes) => [...notes, note];
const troubles = () =>
  Object.values(health.useStorageHealth.getState()).map(({ trouble }) => trouble);
const stored = () => Object.fromEntries(phone.storage.data);

async function start(account = "ece", definition = {}) {
  await restartModules();
  const schema = z.array(z.string());
  const notes = shelves.createShelf({ name: "notes", schema, empty: [], ...definition });
  shelves.openAccount(account);
  return notes;
}

beforeEach(() => void phone.storage.data.set(KEY, record(["old"])));

test("changes made while a read takes two seconds are added to it, in order", async () => {
  const notes = await start();
  phone.storage.delayMs = 2000;
  void notes.update(add("one"), "may");
  await wait(1000);
  void notes.update(add("two"), "may");
  expect(notes.peek("may")).toBeUndefined();
  expect(() => notes.set([], "may")).toThrow("before it was read");
  await wait(10_000);
  expect(stored()).toEqual({ [KEY]: record(["old", "one", "two"]) });
  expect(troubles()).toEqual([]);
});

test("a read that throws once is told, overwrites nothing, and works when retried", async () => {
  const notes = await start();
  phone.storage.throwOnce("read", KEY);
  expect(await notes.update(add("one"), "may")).toBe(false);
  expect(await notes.update(add("one"), "june")).toBe(true);
  await wait();
  expect(troubles()).toEqual(["read"]);
  expect(stored()[KEY]).toBe(record(["old"]));
  await health.retryStorage();
  expect([troubles(), notes.peek("may")]).toEqual([[], ["old"]]);
});

test("a list of parts that cannot be read is told too", async () => {
  const notes = await start();
  await notes.load("may");
  phone.storage.throwOnce("read");
  expect([await notes.parts(), troubles()]).toEqual([undefined, ["read"]]);
  expect([await notes.parts(), troubles()]).toEqual([["may"], []]);
});

test.each([
  ["cut-off JSON", '{"v":1,"data":["ol'],
  ["an empty text", ""],
  ["another shape", record({ old: true })],
])("%s is set aside and told, and the part starts afresh", async (_, text) => {
  phone.storage.data.set(KEY, text);
  const notes = await start();
  await notes.update(add("one"), "may");
  await wait();
  expect(stored()).toEqual({ [KEY]: record(["one"]), [`${KEY}#unreadable-${Date.now()}`]: text });
  expect([troubles(), await notes.parts()]).toEqual([["set-aside"], ["may"]]);
  health.dismissNotices();
  expect(troubles()).toEqual([]);
});

test("cut-off JSON on a full disk stays where it is until there is room to move it", async () => {
  const text = record(["a long note that is cut off"]).slice(0, -3);
  phone.storage.data.set(KEY, text);
  phone.storage.isFull = true;
  const notes = await start();
  expect(await notes.update(add("one"), "may")).toBe(true);
  await wait();
  expect([stored(), troubles()]).toEqual([{ [KEY]: text }, ["set-aside", "write"]]);
  phone.storage.isFull = false;
  await health.retryStorage();
  expect(Object.values(stored())).toEqual([record(["one"]), text]);
});

test("on a full disk changes stay in view, the student is told, and a retry stores them", async () => {
  const notes = await start();
  phone.storage.isFull = true;
  await notes.update(add("one"), "may");
  await notes.update(add("two"), "june");
  await wait();
  health.dismissNotices();
  expect([notes.peek("may"), troubles()]).toEqual([["old", "one"], ["write"]]);
  expect(stored()).toEqual({ [KEY]: record(["old"]) });
  phone.storage.isFull = false;
  await health.retryStorage();
  expect(troubles()).toEqual([]);
  const reopened = await start();
  expect([await reopened.load("may"), await reopened.load("june")]).toEqual([
    ["old", "one"],
    ["two"],
  ]);
});

test.each([record({ any: "shape" }, 2), '{"v":2,"body":[]}'])(
  "a newer app's record is left untouched: %s",
  async (text) => {
    phone.storage.data.set(KEY, text);
    const notes = await start();
    expect(await notes.update(add("one"), "may")).toBe(false);
    await wait();
    expect([stored(), troubles()]).toEqual([{ [KEY]: text }, ["newer"]]);
    expect(await notes.update(add("one"), "june")).toBe(true);
  },
);

test("a listener's own change is the one that is stored", async () => {
  const notes = await start();
  await notes.load("may");
  const unsubscribe = notes.store.subscribe(() => {
    unsubscribe();
    void notes.update(add("two"), "may");
  });
  await notes.update(add("one"), "may");
  await wait();
  expect(stored()[KEY]).toBe(record(["old", "one", "two"]));
});

describe("two accounts on one phone", () => {
  test("neither sees the other's records or troubles, and both keep their own", async () => {
    const notes = await start();
    await notes.load("may");
    phone.storage.throwOnce("read");
    await notes.load("june");
    shelves.openAccount("can");
    expect([notes.store.getState(), await notes.parts(), troubles()]).toEqual([{}, [], []]);
    await notes.update(add("his"), "may");
    shelves.openAccount("ece");
    expect(await notes.load("may")).toEqual(["old"]);
    await wait();
    expect(stored()["gunbegun/can/notes/may"]).toBe(record(["his"]));
  });

  test("a change that was waiting for its read goes to the account that made it", async () => {
    const notes = await start();
    phone.storage.delayMs = 2000;
    void notes.update(add("hers"), "may");
    shelves.openAccount("can");
    await wait(10_000);
    expect([stored(), notes.peek("may")]).toEqual([{ [KEY]: record(["old", "hers"]) }, undefined]);
  });

  test("with nobody signed in, nothing is stored", async () => {
    const notes = await start(null);
    expect(await notes.update(add("stray"), "may")).toBe(false);
    await wait();
    expect(Object.keys(stored())).toEqual([KEY]);
  });
});

describe("erasing an account", () => {
  const OTHER = { "gunbegun/ece2/notes/may": record(["kept"]) };

  beforeEach(() => {
    for (const [key, text] of Object.entries(OTHER)) phone.storage.data.set(key, text);
    phone.storage.data.set(`${KEY}#unreadable-1`, "ol");
  });

  test.each([0, 1, 3, 5, 7, 9, 11])(
    "%d s into slow reads and writes leaves nothing of it",
    async (seconds) => {
      const notes = await start();
      phone.storage.delayMs = 2000;
      void notes.update(add("one"), "may");
      void notes.update(add("two"), "june");
      await wait(seconds * 1000);
      void notes.update(add("three"), "july");
      const erasing = shelves.eraseAccount("ece");
      void notes.update(add("late"), "may");
      await wait(60_000);
      await erasing;
      expect([stored(), notes.store.getState(), troubles()]).toEqual([OTHER, {}, []]);
    },
  );

  test("works on a full disk with a write stuck, which is then no trouble", async () => {
    const notes = await start();
    phone.storage.isFull = true;
    await notes.update(add("stuck"), "may");
    await wait();
    await shelves.eraseAccount("ece");
    expect([stored(), troubles()]).toEqual([OTHER, []]);
  });

  test("rejects when a record stays, and can be repeated", async () => {
    await start();
    phone.storage.throwOnce("write", KEY);
    await expect(shelves.eraseAccount("ece")).rejects.toThrow();
    await shelves.eraseAccount("ece");
    expect(stored()).toEqual(OTHER);
  });
});

describe("a kind of record whose format has changed", () => {
  // The first version was one text, the second a list, and the third changed no stored value.
  const migrations = [migration(z.string(), (text) => text.split(",")), unchanged];

  test.each([
    [1, "a,b"],
    [2, ["a", "b"]],
    [3, ["a", "b"]],
  ])("opens from version %i, and is rewritten only when it changes", async (v, data) => {
    phone.storage.data.set(KEY, record(data, v));
    const notes = await start("ece", { migrations });
    expect(await notes.load("may")).toEqual(["a", "b"]);
    await wait();
    expect(stored()).toEqual({ [KEY]: record(data, v) });

    await notes.update(add("c"), "may");
    await wait();
    expect([stored(), troubles()]).toEqual([{ [KEY]: record(["a", "b", "c"], 3) }, []]);
  });

  test("sets aside a record that its migration cannot read", async () => {
    const notes = await start("ece", { migrations });
    expect(await notes.load("may")).toEqual([]);
    await wait();
    expect([Object.values(stored()), troubles()]).toEqual([[record(["old"])], ["set-aside"]]);
  });

  test("leaves the next version alone, and other kinds at their own", async () => {
    phone.storage.data.set(KEY, record(["new"], 4));
    const notes = await start("ece", { migrations });
    const marks = shelves.createShelf({ name: "marks", schema: z.int(), empty: 0 });
    expect([await notes.update(add("c"), "may"), await marks.update(() => 7)]).toEqual([
      false,
      true,
    ]);
    await wait();
    expect(stored()).toEqual({ [KEY]: record(["new"], 4), "gunbegun/ece/marks/": record(7) });
  });
});

test.each([
  ["has another shape", () => phone.storage.data.set(KEY, record({ old: true }))],
  ["is newer", () => phone.storage.data.set(KEY, record(["new"], 2))],
  ["cannot be read", () => phone.storage.throwOnce("read", KEY)],
])("a cache that %s is replaced, and nobody is told", async (_, spoil) => {
  const notes = await start("ece", { cache: true });
  spoil();
  await notes.update(add("one"), "may");
  await wait();
  expect([stored(), troubles()]).toEqual([{ [KEY]: record(["one"]) }, []]);
});
