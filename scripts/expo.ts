import { MOBILE, runTool } from "./tools";

type Variables = Record<string, string | undefined>;

/** Expo's tools talk to nobody: no account, no telemetry, no version look-ups. */
export const runExpo = (args: string[], env: Variables = {}) =>
  runTool("expo", args, {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });

/** `expo export` as a release is made: with unused code shaken out. */
export const exportRelease = (args: string[], env: Variables = {}) =>
  runExpo(["export", ...args], {
    NODE_ENV: "production",
    EXPO_UNSTABLE_TREE_SHAKING: "1",
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
    ...env,
  });
