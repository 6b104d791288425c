import "tsx/cjs";

import { APP_NAME } from "@gunbegun/domain/brand";
import type { ConfigContext, ExpoConfig } from "expo/config";

export default ({ config }: ConfigContext): ExpoConfig => ({
  ...config,
  name: APP_NAME,
  slug: "gunbegun",
  scheme: "gunbegun",
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single", lang: "tr" },
  experiments: { baseUrl: "/app", reactCompiler: true },
  extra: { apiUrl: process.env.API_URL },
});
