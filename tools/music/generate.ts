import { statSync } from "node:fs";
import { fileURLToPath } from "node:url";

import tracks from "../../content/music.json";

import { decode, encode, FRAME } from "./aac";
import { dawn, keys } from "./instruments";
import { rain, waves } from "./nature";
import { isSmooth, measureSeam } from "./seam";
import { peak, rms, SAMPLE_RATE, seeded, stereo, type Composer, type Stereo } from "./signal";

type Recipe = { compose: Composer; kilobits: number; levelDb: number };

/** The levels are set so that switching tracks keeps about the same loudness. */
const RECIPES: Record<string, Recipe> = {
  rain: { compose: rain, kilobits: 64, levelDb: -26 },
  waves: { compose: waves, kilobits: 48, levelDb: -25 },
  keys: { compose: keys, kilobits: 40, levelDb: -23 },
  dawn: { compose: dawn, kilobits: 40, levelDb: -24 },
};
const SEED = 20_270_619;
const HIGHEST_PEAK = 0.8;

function atLevel(loop: Stereo, levelDb: number): Stereo {
  const gain = Math.min(
    10 ** (levelDb / 20) / Math.max(...loop.map(rms)),
    HIGHEST_PEAK / Math.max(...loop.map(peak)),
  );
  return stereo((side) => loop[side].map((sample) => sample * gain));
}

/** Writes one track, then judges the file as a player hears it: decoded. */
function generate({ fileKey, durationSec }: (typeof tracks)[number], recipe: Recipe): void {
  const samples = durationSec * SAMPLE_RATE;
  if (samples % FRAME !== 0) throw new Error(`${fileKey}: durationSec must be a multiple of 4`);
  const file = fileURLToPath(new URL(`../../content/music/${fileKey}`, import.meta.url));
  encode(atLevel(recipe.compose(durationSec, seeded(SEED)), recipe.levelDb), file, recipe.kilobits);

  const decoded = decode(file);
  const seams = decoded.map(measureSeam);
  const extra = decoded[0].length - samples;
  console.log(
    `${fileKey}: ${Math.round(statSync(file).size / 1000)} kB, ${extra} extra samples,`,
    `jump ${Math.max(...seams.map(({ jump }) => jump)).toFixed(2)},`,
    `dip ${Math.min(...seams.map(({ dip }) => dip)).toFixed(1)} dB`,
  );
  if (extra !== 0 || !seams.every(isSmooth)) throw new Error(`${fileKey} does not loop cleanly`);
}

for (const track of tracks) {
  const recipe = RECIPES[track.id];
  if (recipe) generate(track, recipe);
}
