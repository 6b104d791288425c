import { execFileSync } from "node:child_process";

import { SAMPLE_RATE, stereo, type Stereo } from "./signal";

/** AAC pads its last frame with silence, so a loop must be a whole number of frames. */
export const FRAME = 1024;

const RAW = ["-f", "f32le", "-ar", String(SAMPLE_RATE), "-ac", "2"];

const ffmpeg = (args: string[], input?: Float32Array): Buffer =>
  execFileSync("ffmpeg", ["-v", "error", "-y", ...args], { input, maxBuffer: 2 ** 28 });

/**
 * An encoder blurs a sound's edges into the silence that it assumes around them. So it is given
 * the loop's own end before the start and its start after the end. The file's edit list skips
 * the lead-in, and the frames of the run-out are not written.
 */
export function encode(loop: Stereo, file: string, kilobits: number): void {
  const length = loop[0].length;
  const interleaved = new Float32Array((length + 4 * FRAME) * 2).map(
    (_, index) => loop[index % 2]?.[((index >> 1) - FRAME + length) % length] ?? 0,
  );
  const input = [...RAW, "-itsoffset", String(-FRAME / SAMPLE_RATE), "-i", "-"];
  const codec = ["-c:a", "aac", "-b:a", `${kilobits}k`];
  const withoutRunOut = ["-bsf:a", `noise=amount=0:drop=gte(pts\\,${length})`];
  const container = ["-movflags", "+faststart", "-bitexact"];
  ffmpeg([...input, ...codec, ...withoutRunOut, ...container, file], interleaved);
}

export function decode(file: string): Stereo {
  const bytes = ffmpeg(["-i", file, ...RAW, "-"]);
  return stereo((side) =>
    new Float32Array(bytes.length / 8).map((_, index) => bytes.readFloatLE(index * 8 + side * 4)),
  );
}
