import { addEventListener, configure } from "@react-native-community/netinfo";

/** Tells whether the phone has a network at all, now and at each change. */
export function watchLink(listener: (hasLink: boolean) => void): () => void {
  // NetInfo's own probe of the internet would ask a third party.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}
