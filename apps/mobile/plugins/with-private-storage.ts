import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";

const RULES_NAME = "data_extraction_rules";
const DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];
// AsyncStorage's database on Android is full at 6 MB, which a diary reaches within a few years.
const STORAGE_LIMIT_MB = 512;

const excludeAll = (section: string) =>
  [
    `  <${section}>`,
    ...DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`),
    `  </${section}>`,
  ].join("\n");

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
${excludeAll("cloud-backup")}
${excludeAll("device-transfer")}
</data-extraction-rules>
`;

/** From Android 12, `allowBackup="false"` no longer stops the copy to a new phone; these rules do. */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest({ ...config, android: { ...config.android, allowBackup: false } }, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:fullBackupContent"] = "false";
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

const withoutIosBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });

const withRoomForYears: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(mod.modResults, "AsyncStorage_db_size_in_MB", `${STORAGE_LIMIT_MB}`);
    return mod;
  });

/** The diary and the plan stay on the phone: no backup or transfer takes them along. */
export const withPrivateStorage: ConfigPlugin = (config) =>
  withRoomForYears(withoutIosBackup(withRulesFile(withoutAndroidBackup(config))));
