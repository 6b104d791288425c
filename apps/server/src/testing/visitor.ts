import { randomUUID } from "node:crypto";

import { onboard, type Onboarding } from "@gunbegun/domain/api/account/profile";
import { requestCode, verifyCode } from "@gunbegun/domain/api/account/sign-in";
import type { ClientEvents, ServerEvents } from "@gunbegun/domain/api/chat";
import { type Endpoint, IDEMPOTENCY_HEADER, pathOf } from "@gunbegun/domain/api/endpoint";
import { io, type Socket } from "socket.io-client";
import * as z from "zod/mini";

import type { Mailbox } from "./mailbox";

export interface Input {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
  key?: string;
}

/** The server answered, and its answer was no. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    body: string,
  ) {
    super(`${status} ${body}`);
  }
}

let visitors = 0;

/** Each comes through the proxy from an address of their own, in the range kept for examples. */
const nextAddress = () => `2001:db8:${(++visitors % 65_536).toString(16)}::1`;

/** Someone who calls a running server over HTTP, as the app does. */
export class Visitor {
  constructor(
    readonly url: string,
    readonly token = "",
    private readonly address = nextAddress(),
  ) {}

  /** The same person, reaching another process. */
  at(url: string): Visitor {
    return new Visitor(url, this.token, this.address);
  }

  async send(endpoint: Endpoint, { params, query, body, key }: Input = {}): Promise<string> {
    const url = `${this.url}${pathOf(endpoint, params)}?${new URLSearchParams(query)}`;
    const response = await fetch(url, {
      method: endpoint.method,
      headers: {
        "x-forwarded-for": this.address,
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(endpoint.status === 201 && { [IDEMPOTENCY_HEADER]: key ?? randomUUID() }),
        ...(body !== undefined && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Refusal(response.status, text);
    return text;
  }

  async call<Reply extends z.ZodMiniType>(endpoint: Endpoint & { reply: Reply }, input?: Input) {
    return z.parse<Reply>(endpoint.reply, JSON.parse(await this.send(endpoint, input)));
  }

  connect(): Socket<ServerEvents, ClientEvents> {
    return io(this.url, { auth: { token: this.token }, transports: ["websocket"], forceNew: true });
  }
}

export type Member = Awaited<ReturnType<typeof signUp>>;

/** Signs in with the mailed code and finishes onboarding, as a YKS student unless told otherwise. */
export async function signUp(url: string, mailbox: Mailbox, profile: Partial<Onboarding> = {}) {
  const email = `${randomUUID()}@example.org`;
  const guest = new Visitor(url);
  await guest.call(requestCode, { body: { email } });
  const tokens = await guest.call(verifyCode, { body: { email, code: mailbox.codeFor(email) } });
  const visitor = new Visitor(url, tokens.accessToken);
  const { id } = await visitor.call(onboard, {
    body: { displayName: "Örnek Kişi", role: "student", track: "YKS", examDate: null, ...profile },
  });
  return Object.assign(visitor, { id, email, refreshToken: tokens.refreshToken });
}
