import { spawnSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

import { beforeAll, describe, expect, onTestFinished, test } from "vitest";

const MOBILE = fileURLToPath(new URL("..", import.meta.url));
const packageDir = (name) =>
  dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

const node = (args, API_URL?, cwd = MOBILE) =>
  spawnSync(process.execPath, args, {
    cwd,
    encoding: "utf8",
    env: {
      ...process.env,
      API_URL,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DOTENV: "1",
      CI: "1",
    },
  });

const EXPO = join(packageDir("expo"), "bin/cli");

/** Inside the app's folder, so that a copy of the app finds the same packages. */
function scratchFolder() {
  mkdirSync(join(MOBILE, ".cache"), { recursive: true });
  const dir = mkdtempSync(join(MOBILE, ".cache", "native-"));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

describe("the generated native config", () => {
  let config, android, ios, application;

  beforeAll(() => {
    const { stdout, stderr, status } = node([EXPO, "config", "--type", "introspect", "--json"]);
    expect(status, stderr).toBe(0);
    config = JSON.parse(stdout);
    ({ android, ios } = config._internal.modResults);
    [application] = android.manifest.manifest.application;
  });

  const permissions = (node) =>
    android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] === node)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();

  test("names the app", () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe("Günbegün");
    expect(config.ios.bundleIdentifier).toBe("app.gunbegun");
    expect(android.manifest.manifest.$.package).toBe("app.gunbegun");
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("gunbegun");
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });

  test("has every picture that it names", () => {
    const pictures = new Set(JSON.stringify(config).match(/\.\/src\/assets\/[\w-]+\.png/g));
    expect(pictures.size).toBe(9);
    expect([...pictures].filter((path) => !existsSync(join(MOBILE, path)))).toEqual([]);
  });

  test("keeps the diary out of backups", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:fullBackupContent": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test("gives AsyncStorage room for years, by the setting that the library reads", () => {
    const key = "AsyncStorage_db_size_in_MB";
    const library = packageDir("@react-native-async-storage/async-storage");
    expect(readFileSync(join(library, "android/config.gradle"), "utf8")).toContain(key);
    expect(android.gradleProperties).toContainEqual({ type: "property", key, value: "512" });
  });

  test("asks Android only for what the app uses", () => {
    expect(permissions(undefined)).toEqual([
      "ACCESS_NETWORK_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  test("grants or blocks each permission that a dependency's manifest would merge in", () => {
    const { dependencies } = JSON.parse(readFileSync(join(MOBILE, "package.json"), "utf8"));
    const asked = Object.keys(dependencies)
      .flatMap((name) => ["", "../.."].map((root) => join(MOBILE, root, "node_modules", name)))
      .map((dir) => join(dir, "android/src/main/AndroidManifest.xml"))
      .filter(existsSync)
      .flatMap((file) => [
        ...readFileSync(file, "utf8").matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
      ])
      .map(([, name]) => name.replace("android.permission.", ""));
    expect(asked).toContain("READ_EXTERNAL_STORAGE");
    expect([...permissions(undefined), ...permissions("remove")]).toEqual(
      expect.arrayContaining(asked),
    );
  });

  test("asks iOS for no microphone, Face ID or push messages", () => {
    const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(prompts).toEqual(["NSPhotoLibraryAddUsageDescription"]);
    expect(ios.entitlements).not.toHaveProperty("aps-environment");
  });

  test("lets a round's alert through Focus", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });

  test("plays music and tops up reminders in the background", () => {
    expect(ios.infoPlist.UIBackgroundModes.toSorted()).toEqual(["audio", "fetch", "processing"]);
    expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      "com.expo.modules.backgroundtask.processing",
    ]);
    expect(application.service.map(({ $ }) => $["android:foregroundServiceType"])).toEqual([
      "mediaPlayback",
    ]);
  });

  test("allows no plain HTTP to the internet", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("false");
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

test("prebuild writes rules that exclude every store from backup and transfer", () => {
  const app = scratchFolder();
  for (const path of ["app.config.ts", "package.json", "plugins", "src/assets"]) {
    cpSync(join(MOBILE, path), join(app, path), {
      recursive: true,
      filter: (file) => !file.includes(".test."),
    });
  }
  const template = join(packageDir("expo"), "template.tgz");
  const { status, stderr } = node(
    [EXPO, "prebuild", "--no-install", "--platform", "android", "--template", template],
    undefined,
    app,
  );
  expect(status, stderr).toBe(0);

  const rules = readFileSync(
    join(app, "android/app/src/main/res/xml/data_extraction_rules.xml"),
    "utf8",
  );
  for (const section of ["cloud-backup", "device-transfer"]) {
    const body = rules.split(section)[1];
    for (const domain of ["root", "file", "database", "sharedpref"]) {
      expect(body).toContain(`<exclude domain="${domain}" path="." />`);
    }
  }
  expect(rules).not.toContain("<include");
});

describe("the step of a native build that embeds the config", () => {
  function embed(mode, address) {
    const dir = scratchFolder();
    const script = join(packageDir("expo-constants"), "scripts/getAppConfig.js");
    const { status, stderr } = node([script, MOBILE, dir, "android", "false", mode], address);
    return status === 0
      ? JSON.parse(readFileSync(join(dir, "app.config"), "utf8")).extra
      : { stderr };
  }

  test.each([undefined, "", "http://api.example.org"])(
    "stops a release with API_URL=%s",
    (address) => {
      expect(embed("production", address).stderr).toContain("needs the server's https address");
    },
  );

  test.each([
    "api.example.org",
    "ftp://api.example.org",
    "https://a:b@api.example.org",
    "https://example.org/api",
  ])("stops at API_URL=%s", (address) => {
    expect(embed("development", address).stderr).toContain("API_URL must be");
  });

  test("gives a release its https address, tidied", () => {
    expect(embed("production", " HTTPS://API.example.org/ ")).toEqual({
      apiUrl: "https://api.example.org",
    });
  });

  test("lets a debug build use a server on the local network", () => {
    expect(embed("development", "http://192.168.1.20:3000")).toEqual({
      apiUrl: "http://192.168.1.20:3000",
    });
  });
});
