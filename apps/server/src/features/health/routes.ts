import { getHealth } from "@gunbegun/domain/api/open";
import { SECOND } from "@gunbegun/domain/days";

import { anyone } from "../../access/permissions";
import { probeDatabase } from "../../db/probe";
import { ApiError } from "../../http/api-error";
import type { Route } from "../../http/route";

export function healthRoutes(route: Route): void {
  // Anyone may ask, so all who ask in the same second share one probe.
  let latest: { second: number; probe: Promise<void> } | undefined;

  route(getHealth, anyone, async ({ db, now }) => {
    const second = Math.floor(now / SECOND);
    if (latest?.second !== second) latest = { second, probe: probeDatabase(db) };
    await latest.probe.catch((cause: unknown) => {
      throw new ApiError("unavailable", {}, cause);
    });
    return { status: "ok" } as const;
  });
}
