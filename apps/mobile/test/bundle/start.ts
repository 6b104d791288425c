// Times one start of a bundle, from its first line until each of some texts is there. `npm run bench` runs it.
import { Phone } from "../native/phone";

import { Bundle } from "./bundle";
import { RunningApp } from "./running-app";

type Timing = { ms: number; modules: number };

type Start = {
  dir: string;
  awaited: string[];
  now: number;
  storage: Record<string, string>;
  keychain: Record<string, string>;
};

async function time({ dir, awaited, now, storage, keychain }: Start) {
  const phone = new Phone();
  phone.hasNetwork = false;
  for (const [key, text] of Object.entries(storage)) phone.storage.data.set(key, text);
  for (const [key, text] of Object.entries(keychain)) phone.keychain.set(key, text);
  const app = new RunningApp(new Bundle(dir, "android"), {
    phone,
    server: "https://api.invalid",
    now,
  });

  const began = performance.now();
  async function timeUntil(text: string): Promise<Timing> {
    const isThere = () => app.views.all.some(({ props }) => props.text === text);
    await app.until(text, isThere, 1);
    return { ms: performance.now() - began, modules: app.moduleCount };
  }
  app.load().show();
  const timings: Timing[] = [];
  for (const text of awaited) timings.push(await timeUntil(text));
  if (app.errors.length > 0) throw new Error(app.errors.join("\n"));
  return timings;
}

void time(JSON.parse(process.argv[2] ?? "")).then((result) => console.log(JSON.stringify(result)));
