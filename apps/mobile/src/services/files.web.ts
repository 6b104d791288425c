import { pathOf } from "@gunbegun/domain/api/endpoint";
import { getMusic } from "@gunbegun/domain/api/open";
import { Asset } from "expo-asset";

import { BUNDLED_TRACK } from "@/constants/bundled-track";

import { http } from "./api/transport";
import type { Download } from "./files";

const CACHE = "gunbegun-music";

const addressOf = (fileKey: string) => pathOf(getMusic, { fileKey });

let lastSource = "";

/** The cache takes a reply whole or not at all, so nothing broken is ever in it. */
async function save(fileKey: string, url: string, download?: Download): Promise<void> {
  const { data } = await http.get<Blob>(url, {
    responseType: "blob",
    timeout: 0,
    signal: download?.signal,
    onDownloadProgress: ({ progress = 0 }) => download?.onProgress(progress),
    "axios-retry": { retries: 0 },
  });
  await (await caches.open(CACHE)).put(addressOf(fileKey), new Response(data));
}

/** A page has no files of its own, so the bundled track is put in the cache at the first look. */
export async function openTrackFiles(): Promise<string[]> {
  const cache = await caches.open(CACHE);
  const { fileKey, asset } = BUNDLED_TRACK;
  if (!(await cache.match(addressOf(fileKey)))) {
    await save(fileKey, Asset.fromModule(asset).uri).catch(() => undefined);
  }
  return (await cache.keys()).map(({ url }) => decodeURIComponent(url.replace(/.*\//, "")));
}

export const downloadTrack = (fileKey: string, download: Download): Promise<void> =>
  save(fileKey, addressOf(fileKey), download);

export async function trackSource(fileKey: string): Promise<string | number> {
  const saved = await caches.match(addressOf(fileKey), { cacheName: CACHE });
  if (!saved) throw new Error(`${fileKey} is not saved`);
  const sound = await saved.blob();
  URL.revokeObjectURL(lastSource);
  return (lastSource = URL.createObjectURL(sound));
}

export async function removeTrack(fileKey: string): Promise<void> {
  await (await caches.open(CACHE)).delete(addressOf(fileKey));
}

export async function removeAllTracks(): Promise<void> {
  await caches.delete(CACHE);
}
