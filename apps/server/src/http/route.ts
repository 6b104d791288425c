import type { Endpoint } from "@gunbegun/domain/api/endpoint";
import { errorBodySchema } from "@gunbegun/domain/api/errors";
import type { FastifyInstance, FastifyRequest, FastifySchema } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import * as z from "zod/mini";

import type { Scope } from "../scope";

/** A reply that is JSON already. */
export class Serialized {
  constructor(readonly json: Buffer) {}
}

/** Refuses the request, or says on whose behalf it runs. */
export type Permission<Caller> = (
  scope: Scope,
  request: FastifyRequest,
) => Caller | Promise<Caller>;

type Typed<Params, Query, Body, Reply> = Omit<Endpoint, "params" | "query" | "body" | "reply"> & {
  params?: z.ZodMiniType<Params>;
  query?: z.ZodMiniType<Query>;
  body?: z.ZodMiniType<Body>;
  reply?: z.ZodMiniType<Reply>;
};

type Handler<Caller, Params, Query, Body, Reply> = (
  caller: Caller,
  input: { params: Params; query: Query; body: Body; ip: string },
) => Promise<Reply | Serialized>;

export type Route = ReturnType<typeof createRoute>;

export function createRoute(app: FastifyInstance, scope: () => Scope) {
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by their schemas and checked in the tests, not again on every request.
  app.setSerializerCompiler(() => JSON.stringify);

  function route<Caller, Params, Query, Body, Reply = void>(
    endpoint: Typed<Params, Query, Body, Reply>,
    permission: Permission<Caller>,
    handler: Handler<Caller, Params, Query, Body, NoInfer<Reply>>,
  ): void;
  function route<Caller>(
    endpoint: Endpoint,
    permission: Permission<Caller>,
    handler: Handler<Caller, unknown, unknown, unknown, unknown>,
  ): void {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      // Held back, so that a missing or expired token is answered first.
      attachValidation: true,
      async handler(request, reply) {
        const caller = await permission(scope(), request);
        if (request.validationError) throw request.validationError;
        reply.status(statusOf(endpoint));
        const answer = await handler(caller, request);
        if (!(answer instanceof Serialized)) return answer ?? null;
        reply.type("application/json; charset=utf-8");
        return answer.json;
      },
    });
  }
  return route;
}

const statusOf = ({ status, reply }: Endpoint) => status ?? (reply ? 200 : 204);

const schemaOf = (endpoint: Endpoint): FastifySchema => ({
  ...(endpoint.params && { params: endpoint.params }),
  ...(endpoint.query && { querystring: endpoint.query }),
  ...(endpoint.body && { body: endpoint.body }),
  response: { [statusOf(endpoint)]: endpoint.reply ?? z.null(), default: errorBodySchema },
  security: endpoint.open ? [] : [{ accessToken: [] }],
});
