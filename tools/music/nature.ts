import {
  highPass,
  inRoom,
  lowPass,
  mix,
  noise,
  place,
  render,
  shape,
  silence,
  stereo,
  TURN,
  type Composer,
  type Random,
  type Signal,
} from "./signal";

/** A drop on a leaf or a sill: a short, damped ring whose pitch rises a little. */
function drop(random: Random, loudness: number): Signal {
  const pitch = 700 * 2 ** random(0, 2.6);
  const decay = random(0.001, 0.004);
  return render(decay * 8, (time) => {
    const ring = Math.sin(TURN * pitch * time * (1 + 6 * time)) + random(-0.5, 0.5);
    return loudness * ring * Math.exp(-time / decay) * Math.min(1, time / 0.0004);
  });
}

export const rain: Composer = (seconds, random) => {
  const drops = silence(seconds);
  for (let count = 0; count < seconds * 220; count++) {
    // Most drops fall far off, and a few close by.
    place(drops, drop(random, 0.02 + 0.26 * random() ** 9), random(0, seconds), random(0.05, 0.95));
  }
  const patter = inRoom(drops, 0.4);
  const gusts = (time: number) =>
    1 - 0.12 * Math.cos((TURN * time) / seconds) - 0.07 * Math.cos((TURN * 3 * time) / seconds);
  return stereo((side) => {
    const hiss = highPass(lowPass(noise(seconds, random), 1600), 350);
    const roof = highPass(lowPass(noise(seconds, random), 220), 70);
    const bed = shape(mix(hiss, roof, 1.6), gusts);
    return lowPass(mix(patter[side], bed, 0.16), 5000);
  });
};

const WAVE_SHARES = [10, 12, 9, 11, 13, 10, 9, 12, 10];

/** 0 in the lull between two waves, and up to 1 as a wave breaks, `crest` of the way through it. */
function swell(seconds: number, random: Random): (time: number, crest: number) => number {
  const unit = seconds / WAVE_SHARES.reduce((sum, share) => sum + share);
  let end = 0;
  const waves = WAVE_SHARES.map((share) => {
    const start = end;
    end += share * unit;
    return { start, length: share * unit, height: random(0.65, 1) };
  });
  return (time, crest) => {
    const wave = waves.findLast(({ start }) => start <= time);
    if (!wave) return 0;
    const phase = ((time - wave.start) / wave.length) ** (Math.log(0.5) / Math.log(crest));
    return wave.height * Math.sin(Math.PI * phase) ** 4;
  };
}

export const waves: Composer = (seconds, random) => {
  const height = swell(seconds, random);
  return stereo((side) => {
    // Each wave reaches the right ear a moment after the left.
    const body = (time: number) => height(time, 0.34 + 0.03 * side);
    const cutoff = (time: number) => 320 + 1300 * body(time);
    const water = lowPass(lowPass(noise(seconds, random), cutoff), cutoff);
    const foam = highPass(lowPass(noise(seconds, random), 3500), 1500);
    const surf = shape(water, (time) => 0.22 + body(time));
    return highPass(
      mix(
        surf,
        shape(foam, (time) => height(time, 0.52)),
        0.16,
      ),
      70,
    );
  });
};
