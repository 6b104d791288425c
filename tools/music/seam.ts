import { rms, SAMPLE_RATE, type Signal } from "./signal";

export type Seam = {
  /** The jump from the last sample to the first, over the largest one in the 100 ms around it. */
  jump: number;
  /** The level of the 10 ms at the seam against the 100 ms around it, in decibels. */
  dip: number;
};

// 66 dB below full scale: a step or a level this small is not heard.
const INAUDIBLE = 0.0005;

const around = (signal: Signal, seconds: number): Signal => {
  const half = (seconds * SAMPLE_RATE) / 2;
  return Float32Array.from([...signal.slice(-half), ...signal.slice(0, half)]);
};

export function measureSeam(signal: Signal): Seam {
  const near = around(signal, 0.1);
  const steps = [...near.slice(1)].map((sample, index) => Math.abs(sample - (near[index] ?? 0)));
  const [atSeam = 0] = steps.splice(near.length / 2 - 1, 1);
  return {
    jump: atSeam / Math.max(INAUDIBLE, ...steps),
    dip:
      20 *
      Math.log10(Math.max(INAUDIBLE, rms(around(signal, 0.01))) / Math.max(INAUDIBLE, rms(near))),
  };
}

/** A click is a jump that the music itself never makes; a gap is a dip that the ear can catch. */
export const isSmooth = ({ jump, dip }: Seam): boolean => jump <= 1 && dip > -6;
