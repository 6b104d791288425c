import type { EventEmitter } from "node:events";

/** A subscription in the shape that React Native and Expo hand out. */
export function subscribe(events: EventEmitter, name: string, listener: () => void) {
  events.on(name, listener);
  return { remove: () => void events.off(name, listener) };
}
