// Times one start of a bundle, from its first line until a text is there. `npm run bench` runs it.
import { Phone } from "../native/phone";

import { Bundle } from "./bundle";
import { RunningApp } from "./running-app";

export type Start = {
  dir: string;
  awaited: string;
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
  app.load().show();
  await app.until(awaited, () => app.texts.includes(awaited), 1);
  const ms = performance.now() - began;
  if (app.errors.length > 0) throw new Error(app.errors.join("\n"));
  return { ms, modules: app.moduleCount };
}

void time(JSON.parse(process.argv[2] ?? "")).then((result) => console.log(JSON.stringify(result)));
