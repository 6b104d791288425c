import { networkInterfaces } from "node:os";

import { runCli } from "../../apps/server/src/commands/program";
import { readEnvironment } from "../../apps/server/src/environment";
import { runExpo } from "../expo";
import { announce } from "../tools";

/** Home networks are mostly 192.168.x.x, while VPNs and containers take other ranges. */
function localAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith("192.168.")) ?? addresses[0];
}

export async function run(args: string[]): Promise<void> {
  const environment = readEnvironment();
  const host = environment.HOST || localAddress();
  if (!host) {
    console.error("This computer is on no network. Join the phone's Wi-Fi and try again.");
    process.exit(1);
  }
  const port = environment.PORT || "3000";
  Object.assign(process.env, { HOST: host, PORT: port });
  await runCli(["start"]);

  announce(`The phone must be on this network. If ${host} is the wrong address, set HOST.`);
  announce("Expo Go on an iPhone needs `npx expo login` first, with the same Expo account.");
  await runExpo(["start", "--lan", ...args], {
    API_URL: `http://${host}:${port}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
  // Expo has been closed, so the server goes too.
  process.emit("SIGTERM");
}
