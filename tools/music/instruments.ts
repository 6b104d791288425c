import {
  hertz,
  inRoom,
  place,
  render,
  shape,
  silence,
  stereo,
  TURN,
  type Stereo,
  type Composer,
  type Random,
  type Signal,
} from "./signal";

/** MIDI notes, lowest first. */
type Chord = readonly number[];

const REST_SECONDS = 2.5;

/** Held notes would show up the least pause of a player, so the music comes to rest at the seam. */
function restingAtSeam(loop: Stereo, seconds: number): Stereo {
  const gain = (time: number) =>
    Math.sin((Math.PI / 2) * Math.min(1, time / 0.4, (seconds - time) / REST_SECONDS)) ** 2;
  return stereo((side) => shape(loop[side], gain));
}

const KEY_CHORDS: readonly Chord[] = [
  [48, 55, 64, 71, 74], // Cmaj9
  [45, 52, 60, 67, 71], // Am9
  [41, 53, 60, 64, 69], // Fmaj7
  [43, 55, 62, 67, 69], // Gsus2
  [52, 59, 62, 67, 71], // Em7
  [45, 57, 64, 67, 72], // Am7
  [50, 57, 65, 69, 72], // Dm7
  [43, 55, 60, 62, 67], // Gsus4
];

/** The melody of a bar, as pairs of a beat (of eight) and a place in the chord. */
const PHRASES: readonly (readonly [beat: number, note: number][])[] = [
  [
    [3, 4],
    [4, 3],
    [6, 2],
  ],
  [
    [3, 3],
    [4.5, 4],
    [5, 3],
  ],
  [
    [2.5, 3],
    [3, 4],
    [5, 2],
    [6, 3],
  ],
  [[4, 4]],
];

const KEY_RING_SECONDS = 7;

/** A felted key: a soft attack, and upper partials that die away sooner than the lower ones. */
function key(note: number, touch: number): Signal {
  const pitch = hertz(note);
  const ring = 2.2 * (260 / pitch) ** 0.4;
  const partials = [1, 0.45, 0.2, 0.09, 0.04];
  return render(KEY_RING_SECONDS, (time) => {
    const tone = partials.reduce((sum, level, index) => {
      const frequency = pitch * (index + 1) * (1 + 0.0002 * index ** 2);
      const decay = Math.exp((-time * (1 + 0.7 * index)) / ring);
      return sum + level * decay * Math.sin(TURN * frequency * time);
    }, 0);
    const release = Math.min(1, (KEY_RING_SECONDS - time) / 2);
    return touch * tone * (1 - Math.exp(-time / 0.008)) * release;
  });
}

export const keys: Composer = (seconds, random) => {
  const loop = silence(seconds);
  const bars = [...KEY_CHORDS, ...KEY_CHORDS];
  const beat = seconds / bars.length / 8;
  bars.forEach((chord, bar) => {
    const play = (at: number, note: number | undefined, touch: number) => {
      if (note === undefined) return;
      // The music starts half a beat in, which leaves the seam in the quiet before the first note.
      const time = (bar * 8 + at + 0.5) * beat + random(0, 0.03);
      place(loop, key(note, touch * random(0.85, 1)), time, 0.3 + (note - 40) / 110);
    };
    chord.slice(0, 3).forEach((note, index) => play(index * 0.5, note, 0.7));
    const isSecondTime = bar >= KEY_CHORDS.length;
    const phrase = PHRASES[(bar % 4 === 3 ? 3 : bar + Number(isSecondTime)) % PHRASES.length] ?? [];
    for (const [at, note] of phrase) play(at, chord[note], 0.8);
    if (isSecondTime && bar % 2 === 0) play(7, (chord[2] ?? 0) + 12, 0.35);
  });
  return restingAtSeam(inRoom(loop, 0.45), seconds);
};

const PAD_CHORDS: readonly Chord[] = [
  [50, 57, 64, 66, 69], // Dadd9
  [47, 54, 62, 66, 69], // Bm7
  [43, 55, 62, 66, 71], // Gmaj7
  [50, 57, 62, 66, 73], // Dmaj7
  [52, 59, 62, 67, 71], // Em7
  [45, 57, 62, 64, 69], // Asus4
];

/** One voice of the pad: it swells and fades once, and drifts a few cents off its pitch. */
function voice(note: number, seconds: number, random: Random): Signal {
  const pitch = hertz(note + random(-0.04, 0.04));
  const drift = random(0.07, 0.16);
  const partials = [1, 0.4, 0.2, 0.09, 0.04].map((level) => ({ level, phase: random(0, TURN) }));
  return render(seconds, (time) => {
    const swell = Math.sin((Math.PI * time) / seconds);
    const angle = TURN * pitch * time + 1.5 * Math.sin(TURN * drift * time);
    return partials.reduce(
      (sum, { level, phase }, index) =>
        sum + level * swell ** (1.5 + index) * Math.sin((index + 1) * angle + phase),
      0,
    );
  });
}

export const dawn: Composer = (seconds, random) => {
  const loop = silence(seconds);
  // Each chord fades into the next, and the last one fades out at the seam.
  const step = seconds / (PAD_CHORDS.length + 0.5);
  PAD_CHORDS.forEach((chord, index) => {
    const start = ((index - 0.1) * step + seconds) % seconds;
    for (const note of chord) {
      for (const pan of [0.15, 0.85]) place(loop, voice(note, step * 1.7, random), start, pan);
    }
  });
  return restingAtSeam(inRoom(loop, 0.4), seconds);
};
