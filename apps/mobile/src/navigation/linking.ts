import { getPathFromState, type LinkingOptions } from "@react-navigation/native";

import type { Session } from "@/stores/account/session-store";

import { ENTRIES, OPEN_SCREENS, SIGNED_IN_SCREENS, TABS, type Declaration } from "./screens";

export type Status = Exclude<Session["status"], "first-launch">;

/** The stack's screens in a state of the session, apart from the tabs. The first one opens. */
export const screensFor = (status: Status): Record<string, Declaration> => ({
  ...(status === "signed-in" ? SIGNED_IN_SCREENS : ENTRIES[status]),
  ...OPEN_SCREENS,
});

const addressesOf = (screens: Record<string, Declaration>) =>
  Object.fromEntries(
    Object.entries(screens).map(([name, { path, parse }]) => [name, { path, parse }]),
  );

export function linkingFor(status: Status): LinkingOptions<ReactNavigation.RootParamList> {
  const screens = {
    ...(status === "signed-in" && { Tabs: { screens: addressesOf(TABS) } }),
    ...addressesOf(screensFor(status)),
  };
  const [first] = Object.keys(screens) as (keyof ReactNavigation.RootParamList)[];
  return {
    prefixes: ["gunbegun://"],
    // The web build lives under `/app/`, so Home keeps the last slash.
    getPathFromState: (state, config) =>
      getPathFromState(state, config).replace(/^\/app$/, "/app/"),
    config: { path: "app", initialRouteName: first, screens },
  };
}
