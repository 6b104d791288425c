import { SECOND } from "@gunbegun/domain/days";
import type { FastifyServerOptions } from "fastify";

import type { Settings } from "../settings";

import { loggerOptions, OneLinePerCall } from "./logging";

export const serverOptions = (settings: Settings) =>
  ({
    logger: loggerOptions(settings),
    logController: new OneLinePerCall(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: 30 * SECOND,
  }) satisfies FastifyServerOptions;
