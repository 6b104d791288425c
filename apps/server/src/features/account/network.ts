import ipaddr from "ipaddr.js";

import { sha256 } from "../../hash";

/** What a network's limits count by. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function networkHash(ip: string): string {
  // A proxy may forward a word such as "unknown".
  if (!ipaddr.isValid(ip)) return sha256(ip);
  return sha256(ipaddr.process(ip).toByteArray().slice(0, 8).join("."));
}
