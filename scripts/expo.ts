import { MOBILE, runTool } from "./tools";

type Variables = Record<string, string | undefined>;

/** Expo's tools talk to nobody: no account, no telemetry, no version look-ups. */
export const runExpo = (args: string[], env: Variables = {}) =>
  runTool("expo", args, {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });

const TREE_SHAKING = { EXPO_UNSTABLE_TREE_SHAKING: "1", EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1" };

function isForWebAlone(args: string[]): boolean {
  const words = args.flatMap((arg) => arg.split("="));
  return words.includes("web") && !words.some((word) => ["android", "ios", "all"].includes(word));
}

/**
 * `expo export` as a release is made. A phone's has its unused code shaken out. The web's would
 * shrink by a twentieth, take four times as long to build, and load its libraries all at once.
 */
export const exportRelease = (args: string[], env: Variables = {}) =>
  runExpo(["export", ...args], {
    NODE_ENV: "production",
    ...(!isForWebAlone(args) && TREE_SHAKING),
    ...env,
  });
