import { getHealth } from "@gunbegun/domain/api/open";
import { sql } from "drizzle-orm";

import { anyone } from "../../access/permissions";
import { ApiError } from "../../http/api-error";
import type { Route } from "../../http/route";
import type { Scope } from "../../scope";

async function checkHealth({ db }: Scope) {
  await db.execute(sql`select 1`).catch((cause: unknown) => {
    throw new ApiError("unavailable", {}, cause);
  });
  return { status: "ok" } as const;
}

export function healthRoutes(route: Route): void {
  route(getHealth, anyone, checkHealth);
}
