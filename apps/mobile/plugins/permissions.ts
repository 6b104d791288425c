/** What the app asks of Android besides the network and audio, which the template and expo-audio add. */
export const PERMISSIONS = [
  "android.permission.POST_NOTIFICATIONS",
  // Reminders are scheduled again after a restart.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  // Without it, Android may announce the end of a round minutes late.
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.ACCESS_NETWORK_STATE",
];

const LAUNCHER_BADGES = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Asked for by the template or a library, and never used. */
export const BLOCKED_PERMISSIONS = [
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  // NetInfo reads the Wi-Fi network's details only when it has this.
  "android.permission.ACCESS_WIFI_STATE",
  // expo-notifications brings push messages and icon badges. Every reminder here is local.
  "com.google.android.c2dm.permission.RECEIVE",
  ...LAUNCHER_BADGES,
];
