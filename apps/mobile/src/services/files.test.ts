import { BUNDLED_TRACK } from "@/constants/bundled-track";

import { downloadTrack, openTrackFiles, removeAllTracks, trackSource } from "./files";

const mockDisk = new Set<string>();
const mockPaths = { document: "" };
const mockDownload = jest.fn();

// As in expo-file-system: deleting what is not there throws, and a renamed file follows its name.
jest.mock("expo-file-system", () => {
  class Entry {
    static downloadFileAsync = (...input) => mockDownload(...input);
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get name() {
      return this.uri.split("/").pop();
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    create = () => mockDisk.add(this.uri);
    list = () =>
      [...mockDisk].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new Entry(uri));
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const { uri } of [this, ...this.list()]) mockDisk.delete(uri);
    }
    rename(name) {
      this.delete();
      this.uri = this.uri.replace(/[^/]+$/, name);
      this.create();
    }
  }
  return { File: Entry, Directory: Entry, Paths: mockPaths };
});

const FOLDER = "file:///documents/music";

const download = (onProgress = jest.fn()) =>
  downloadTrack("waves.m4a", { onProgress, signal: new AbortController().signal });

/** Writes half of the file, then does `end`. */
const serve = (end = () => undefined) =>
  mockDownload.mockImplementation(async (_url, file, { onProgress }) => {
    file.create();
    onProgress({ bytesWritten: 50, totalBytes: 100 });
    onProgress({ bytesWritten: 60, totalBytes: -1 });
    await end();
    return file;
  });

beforeEach(() => {
  mockDisk.clear();
  mockPaths.document = "file:///documents";
});

test("the bundled track is there before any download", async () => {
  expect(await openTrackFiles()).toEqual(["rain.m4a"]);
  expect(await trackSource("rain.m4a")).toBe(BUNDLED_TRACK.asset);
});

test("a download reports its progress, and gets its name only once it is whole", async () => {
  serve(() => void expect([...mockDisk]).toEqual([FOLDER, `${FOLDER}/waves.m4a.part`]));
  const onProgress = jest.fn();
  await download(onProgress);
  expect(mockDownload.mock.lastCall[0]).toMatch(/^https?:\/\/.+\/music\/waves\.m4a$/);
  expect(onProgress.mock.calls).toEqual([[0.5], [0]]);
  expect(await openTrackFiles()).toEqual(["rain.m4a", "waves.m4a"]);
});

test("a download that breaks off leaves no file", async () => {
  serve(() => Promise.reject(new Error("Connection lost")));
  await expect(download()).rejects.toThrow("Connection lost");
  expect([...mockDisk]).toEqual([FOLDER]);
});

test("the part that a killed app left is cleared at the next start", async () => {
  mockDisk.add(FOLDER).add(`${FOLDER}/keys.m4a.part`);
  expect(await openTrackFiles()).toEqual(["rain.m4a"]);
  expect([...mockDisk]).toEqual([FOLDER]);
});

test("a track is found where the document directory is now", async () => {
  mockPaths.document = "file:///moved";
  expect(await trackSource("waves.m4a")).toBe("file:///moved/music/waves.m4a");
});

test("removing all tracks can be repeated", async () => {
  serve();
  await download();
  await removeAllTracks();
  await removeAllTracks();
  expect([...mockDisk]).toEqual([]);
});
