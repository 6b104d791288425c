import { getMe } from "@gunbegun/domain/api/account/profile";
import { refreshTokens, type Tokens } from "@gunbegun/domain/api/account/sign-in";
import { listActivity } from "@gunbegun/domain/api/activity";
import {
  type Endpoint,
  IDEMPOTENCY_HEADER,
  type InputOf,
  pathOf,
  type ReplyOf,
} from "@gunbegun/domain/api/endpoint";
import { ERROR_STATUS, errorBodySchema } from "@gunbegun/domain/api/errors";
import { type Instant, MINUTE } from "@gunbegun/domain/days";
import type { FastifyInstance } from "fastify";
import { expect } from "vitest";

import type { Clock } from "../src/scope";

export interface Input {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  key?: string;
  ip?: string;
}

/** Calls the real app in process, and holds every answer to the contract. */
export class Client {
  id = "";
  email = "";
  tokens?: Tokens;
  private issuedAt: Instant = 0;

  constructor(private readonly host: { app: FastifyInstance; clock: Clock }) {}

  keep(tokens: Tokens): this {
    this.tokens = tokens;
    this.issuedAt = this.host.clock();
    return this;
  }

  /** With the tokens as they are, however old. */
  async send(endpoint: Endpoint, { params, query, body, key, ip }: Input = {}) {
    const {
      statusCode: status,
      headers,
      payload,
    } = await this.host.app.inject({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      query,
      payload: body,
      remoteAddress: ip,
      headers: {
        ...(this.tokens && { authorization: `Bearer ${this.tokens.accessToken}` }),
        ...(key && { [IDEMPOTENCY_HEADER]: key }),
      },
    });
    const json = String(headers["content-type"]).includes("json") ? JSON.parse(payload) : undefined;
    if (status >= 400) {
      const { code, retryAfter } = errorBodySchema.parse(json);
      expect(status).toBe(ERROR_STATUS[code]);
      expect(headers["retry-after"]).toBe(status === 429 ? String(retryAfter) : undefined);
      return { outcome: code, status, body: json };
    }
    // Parsing drops unknown fields, so this also fails for a field that leaks.
    if (endpoint.reply) expect(endpoint.reply.parse(json)).toEqual(json);
    return { outcome: "ok", status, body: json };
  }

  /** Refreshes first when the test has moved the clock on, as the app would. */
  async try(endpoint: Endpoint, input?: Input) {
    if (this.tokens && this.host.clock() - this.issuedAt > 10 * MINUTE) {
      this.keep((await this.send(refreshTokens, { body: this.tokens })).body);
    }
    return this.send(endpoint, input);
  }

  /** `ok`, or the error's code. */
  async outcome(endpoint: Endpoint, input?: Input): Promise<string> {
    return (await this.try(endpoint, input)).outcome;
  }

  async call<E extends Endpoint>(
    endpoint: E,
    input?: Input & Partial<InputOf<E>>,
  ): Promise<ReplyOf<E>> {
    const { status, body } = await this.try(endpoint, input);
    const expected = endpoint.status ?? (endpoint.reply ? 200 : 204);
    expect(status, `${endpoint.method} ${endpoint.path}: ${JSON.stringify(body)}`).toBe(expected);
    return body;
  }

  /** The kinds of the bell's items, newest first. */
  async news(): Promise<string[]> {
    return (await this.call(listActivity)).items.map(({ kind }) => kind);
  }

  async points(): Promise<number> {
    return (await this.call(getMe)).points;
  }
}

/** How often each outcome came, for calls that were made at the same instant. */
export async function tally(outcomes: Promise<string>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(outcomes)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export const times = <Value>(count: number, make: (index: number) => Value): Value[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** The input of a call whose path names one thing. */
export const on = ({ id }: { id: string }) => ({ params: { id } });

export const onUser = ({ id }: { id: string }) => ({ params: { userId: id } });
