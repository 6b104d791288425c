import { BUNDLED_CONFIG } from "@/constants/bundled-config";
import { live, phone, signInAs, wait } from "@test/app";

const mockDownloads: (() => void)[] = [];
const mockRemoveAll = jest.fn();

jest.mock("@/services/files", () => ({
  openTrackFiles: async () => ["rain.m4a"],
  trackSource: async (fileKey) => fileKey,
  removeAllTracks: mockRemoveAll,
  downloadTrack: (_, { signal }) =>
    new Promise<void>((resolve, reject) => {
      mockDownloads.push(resolve);
      signal.addEventListener("abort", reject);
    }),
}));

const music = live<typeof import("./player")>("@/stores/music/player");
const store = live<typeof import("@/stores/music/music-store")>("@/stores/music/music-store");
const [rain, waves] = BUNDLED_CONFIG.music;

const heard = () => phone.players.filter(({ playing }) => playing).map(({ source }) => source);

async function beginDownload() {
  void music.playTrack(waves);
  await wait();
}

async function finishDownload() {
  mockDownloads.pop()();
  await wait();
}

beforeEach(async () => {
  await signInAs();
  await music.playTrack(rain);
});

test("the music goes on during a download, and the same player then takes the new track", async () => {
  await beginDownload();
  expect(heard()).toEqual(["rain.m4a"]);
  await finishDownload();
  expect(heard()).toEqual(["waves.m4a"]);
  expect(phone.players).toHaveLength(1);
});

test("a slow download does not replace a track that was chosen after it", async () => {
  await beginDownload();
  await music.playTrack(rain);
  await finishDownload();
  expect(heard()).toEqual(["rain.m4a"]);
});

test("nothing starts to play after signing out", async () => {
  await beginDownload();
  music.stopMusic();
  await finishDownload();
  expect(heard()).toEqual([]);
});

test("erasing stops a download, and fails aloud when the files stay", async () => {
  await beginDownload();
  mockRemoveAll.mockRejectedValueOnce(new Error("Disk is busy"));
  await expect(music.eraseMusic()).rejects.toThrow("Disk is busy");
  await music.eraseMusic();
  expect(heard()).toEqual([]);
  expect(store.useMusicFiles.getState()).toEqual(store.NO_FILES);
});
