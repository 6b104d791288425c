import { freePort } from "../../apps/server/src/testing/ports";
import { startPostgres } from "../postgres";

import { run as test } from "./test";

/** `npm test`, with a throwaway PostgreSQL for the server's tests. */
export async function run(args: string[]): Promise<void> {
  const postgres = await startPostgres(await freePort());
  process.env.TEST_DATABASE_URL = postgres.url;
  await test(args).finally(postgres.stop);
}
