/** Every signal here is one turn of a loop: what runs off its end comes back at its start. */
export type Signal = Float32Array;
export type Stereo = [left: Signal, right: Signal];
export type Random = (low?: number, high?: number) => number;
export type Composer = (seconds: number, random: Random) => Stereo;

export const SAMPLE_RATE = 32_000;
export const TURN = 2 * Math.PI;

/** The Park–Miller generator: the same seed always gives the same track. */
export function seeded(seed: number): Random {
  let state = seed;
  return (low = 0, high = 1) => {
    state = (state * 48_271) % 2_147_483_647;
    return low + ((high - low) * state) / 2_147_483_647;
  };
}

export const stereo = (channel: (side: 0 | 1) => Signal): Stereo => [channel(0), channel(1)];

export const render = (seconds: number, at: (time: number) => number): Signal =>
  new Float32Array(Math.round(seconds * SAMPLE_RATE)).map((_, index) => at(index / SAMPLE_RATE));

export const silence = (seconds: number): Stereo => stereo(() => render(seconds, () => 0));

export const noise = (seconds: number, random: Random): Signal =>
  render(seconds, () => random(-1, 1));

export const hertz = (midiNote: number): number => 440 * 2 ** ((midiNote - 69) / 12);

export const shape = (signal: Signal, gain: (time: number) => number): Signal =>
  signal.map((sample, index) => sample * gain(index / SAMPLE_RATE));

export const mix = (first: Signal, second: Signal, gain: number): Signal =>
  first.map((sample, index) => sample + gain * (second[index] ?? 0));

/** Adds a sound to the loop at `time`, with `pan` from 0 (left) to 1 (right). */
export function place(loop: Stereo, sound: Signal, time: number, pan: number): void {
  const start = Math.round(time * SAMPLE_RATE);
  loop.forEach((channel, side) => {
    const gain = Math.sqrt(side === 0 ? 1 - pan : pan);
    sound.forEach((sample, offset) => {
      const index = (start + offset) % channel.length;
      channel[index] = (channel[index] ?? 0) + gain * sample;
    });
  });
}

/** Runs a filter twice round the loop, so that its first sample already remembers the last. */
function filterLoop(signal: Signal, step: (sample: number, index: number) => number): Signal {
  signal.forEach(step);
  return signal.map(step);
}

export function lowPass(signal: Signal, cutoff: number | ((time: number) => number)): Signal {
  let level = 0;
  return filterLoop(signal, (sample, index) => {
    const frequency = typeof cutoff === "number" ? cutoff : cutoff(index / SAMPLE_RATE);
    level += (1 - Math.exp((-TURN * frequency) / SAMPLE_RATE)) * (sample - level);
    return level;
  });
}

export const highPass = (signal: Signal, cutoff: number): Signal =>
  mix(signal, lowPass(signal, cutoff), -1);

/** An all-pass filter: a train of echoes that blurs a sound in time and leaves its pitch alone. */
function diffuse(signal: Signal, delaySeconds: number): Signal {
  const memory = new Float32Array(Math.round(delaySeconds * SAMPLE_RATE));
  let head = 0;
  return filterLoop(signal, (sample) => {
    const delayed = memory[head] ?? 0;
    const fed = sample + 0.7 * delayed;
    memory[head] = fed;
    head = (head + 1) % memory.length;
    return delayed - 0.7 * fed;
  });
}

const ROOM_DELAYS = [0.0071, 0.0179, 0.0313, 0.0533, 0.0839, 0.1277];

export function inRoom(dry: Stereo, wetness: number): Stereo {
  const echo = (channel: Signal, stretch: number) =>
    ROOM_DELAYS.reduce((wet, delay) => diffuse(wet, delay * stretch), lowPass(channel, 2500));
  return [mix(dry[0], echo(dry[1], 1), wetness), mix(dry[1], echo(dry[0], 1.13), wetness)];
}

export const rms = (signal: Signal): number =>
  Math.sqrt(signal.reduce((sum, sample) => sum + sample ** 2, 0) / signal.length);

export const peak = (signal: Signal): number =>
  signal.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
