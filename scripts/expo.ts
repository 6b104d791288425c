import { MOBILE, runTool } from "./tools";

type Variables = Record<string, string | undefined>;

export const runExpo = (args: string[], env: Variables = {}) =>
  runTool("expo", args, { cwd: MOBILE, env: { EXPO_NO_TELEMETRY: "1", ...env } });

/** Expo's stock export, which bundles as Gradle and Xcode do for a release. It talks to nobody. */
export const exportRelease = (args: string[], env: Variables = {}) =>
  runExpo(["export", ...args], { NODE_ENV: "production", EXPO_OFFLINE: "1", ...env });
