import { PALETTES, type Scheme } from "../../src/constants/theme";

import type { RunningApp } from "./running-app";
import { textOf, type View } from "./views";

const ICON_FONT = "ionicons";
const PRIVATE_USE = /^\p{Private_Use}$/u;

/** Native code gets a colour as a number, with its opacity first. */
const isColor = (value: unknown, hex: string) =>
  Number(value) >>> 0 === Number.parseInt(`FF${hex.slice(1)}`, 16);

const glyphOf = (icon: View) => icon.children.map(({ props }) => props.text).join("");

/** What is wrong with the styles and icons of the screen in front. */
export function flawsOfLook({ views, requests }: RunningApp, scheme: Scheme): string[] {
  const texts = views.inReach.filter((view) => view.name === "RCTText" && textOf(view));
  const icons = views.all.filter(({ props }) => props.fontFamily === ICON_FONT);
  // Text and the navigator's pages have plain styles, but the frame gets its colour from a class.
  const frame = views.all.find(({ props }) => props.role === "main");
  const { page, ink } = PALETTES[scheme];
  const checks: [flaw: string, isRight: boolean][] = [
    ["classes without effect", isColor(frame?.props.backgroundColor, page)],
    [`no ${scheme} page`, views.inReach.some(({ props }) => isColor(props.backgroundColor, page))],
    [`no ${scheme} ink`, texts.some(({ props }) => isColor(props.color, ink))],
    ["no icon", icons.length > 0 && requests.fonts.includes(ICON_FONT)],
    ["an icon that the font lacks", icons.every((icon) => PRIVATE_USE.test(glyphOf(icon)))],
    ...texts.map((text): [string, boolean] => [
      `unstyled "${textOf(text)}"`,
      typeof text.props.fontSize === "number" && typeof text.props.color === "number",
    ]),
  ];
  return checks.filter(([, isRight]) => !isRight).map(([flaw]) => flaw);
}
