import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

import { expect, test } from "vitest";

const { transformSync } = createRequire(import.meta.url)("@babel/core");
const MOBILE = fileURLToPath(new URL("..", import.meta.url));

/** Through the app's own Babel config, as Metro calls it for a release. */
const compile = (source: string, file = "src/example.tsx"): string =>
  transformSync(source, {
    cwd: MOBILE,
    filename: MOBILE + file,
    envName: "production",
    caller: { name: "metro", bundler: "metro", platform: "android", supportsStaticESM: true },
  }).code.replace(/\s/g, "");

test("the app's own modules load where they are used", () => {
  const code = compile(`
    import { Plan, name as title, type Props } from "@/screens/plan";
    export const open = (props: Props) => ({ title, screen: <Plan {...props} /> });
  `);
  expect(code).not.toContain('from"@/screens/plan"');
  expect(code).toContain('title:require("@/screens/plan").name');
  expect(code).toContain('(require("@/screens/plan").Plan,');
});

test.each([
  ['import { View } from "react-native"; use(View);', 'from"react-native"'],
  ['import "./locales";', 'import"./locales"'],
  ['import { a } from "./a"; export { a };', 'from"./a"'],
])("%s stays an import", (source, kept) => {
  expect(compile(source)).toContain(kept);
});

test("code outside the app is left alone", () => {
  expect(compile('import { a } from "./a"; a();', "../../packages/b.ts")).toContain('from"./a"');
});
