import { buildServer } from "../server-build";
import { buildWeb } from "../web-build";

export async function run(): Promise<void> {
  await buildWeb();
  await buildServer();
}
