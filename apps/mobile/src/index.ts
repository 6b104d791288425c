import "./global.css";

import { launch } from "./launch";

// With DevTools or a test driver attached, an error object made under the script's top level, as
// React makes some, has Chromium parse the whole bundle a second time.
if (process.env.EXPO_OS === "web") queueMicrotask(() => launch());
else launch();
