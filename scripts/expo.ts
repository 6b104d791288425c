import { MOBILE, runTool } from "./tools";

type Variables = Record<string, string | undefined>;

/** Expo's tools talk to nobody: no account, no telemetry, no version look-ups. */
export const runExpo = (args: string[], env: Variables = {}) =>
  runTool("expo", args, {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });

/** Expo's stock export, which bundles as Gradle and Xcode do for a release. */
export const exportRelease = (args: string[], env: Variables = {}) =>
  runExpo(["export", ...args], { NODE_ENV: "production", ...env });
