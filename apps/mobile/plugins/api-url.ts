/**
 * Xcode and Gradle read the app config afresh in every build, through this script of
 * expo-constants, and give it "production" as its last argument for a release.
 */
const isNativeRelease = ([, script = "", ...args]: string[]): boolean =>
  /expo-constants[\\/].*getAppConfig\.js$/.test(script) && args.at(-1) === "production";

/** Socket.IO would read a path as the name of a namespace, and the chat would never connect. */
function parse(address: string): URL {
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) return url;
  throw new Error(
    "API_URL must be the server's address with no path, such as https://api.example.org",
  );
}

/** The server's address. The web build has none, and talks to the server that it came from. */
export function apiUrl(setting: string | undefined, argv: string[]): string | undefined {
  const url = setting?.trim() ? parse(setting) : undefined;
  if (isNativeRelease(argv) && url?.protocol !== "https:") {
    throw new Error(
      "A release build needs the server's https address. Write it in apps/mobile/.env, as in API_URL=https://api.example.org",
    );
  }
  return url?.origin;
}
