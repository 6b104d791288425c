import { EventEmitter } from "node:events";

import { joinThreadSchema, newMessageSchema, type SocketAuth } from "@gunbegun/domain/api/chat";
import { SECOND } from "@gunbegun/domain/days";

import { copy, type FakeServer } from "./fake-server";
import { checked, Refusal, refuse } from "./route";

type Listener = (...payload: unknown[]) => void;
export type SocketOptions = {
  auth: SocketAuth | ((give: (auth: SocketAuth) => void) => void);
  autoConnect?: boolean;
};

/** Socket.IO's client as an in-process emitter. Like it, it retries a drop but not a refusal. */
export class FakeSocket {
  connected = false;
  active = false;
  private readonly events = new EventEmitter();
  private token = "";
  private hangUp?: () => void;

  constructor(
    private readonly server: FakeServer,
    private readonly options: SocketOptions,
  ) {
    if (options.autoConnect !== false) this.connect();
  }

  on = (name: string, listener: Listener) => (this.events.on(name, listener), this);

  connect(): this {
    if (!this.active) queueMicrotask(this.dial);
    this.active = true;
    return this;
  }

  disconnect(): this {
    this.active = false;
    this.drop("io client disconnect");
    return this;
  }

  /** A call made while there is no connection waits for one. */
  timeout = (ms: number) => ({
    emitWithAck: (name: string, input: unknown) =>
      new Promise((resolve, reject) => {
        const deliver = () => {
          const fault = this.server.takeFault("socket");
          if (fault === "down") return;
          const isRefused = fault && fault !== "lost-reply";
          const ack = this.acknowledge(() =>
            isRefused ? refuse(fault) : this.handle(name, input),
          );
          if (fault !== "lost-reply") resolve(copy(ack));
        };
        setTimeout(() => {
          this.events.off("flush", deliver);
          reject(new Error("operation has timed out"));
        }, ms);
        if (this.connected) queueMicrotask(deliver);
        else this.events.once("flush", deliver);
      }),
  });

  private dial = () => {
    const { auth } = this.options;
    if (!this.active || this.connected) return;
    if (this.server.isSocketDown())
      return this.redial("connect_error", new Error("websocket error"));
    return typeof auth === "function" ? auth(this.greet) : this.greet(auth);
  };

  private redial(event: string, reason: unknown): void {
    this.events.emit(event, reason);
    if (this.active) setTimeout(this.dial, SECOND);
  }

  private greet = ({ token }: SocketAuth) => {
    if (!this.active) return;
    this.token = token;
    const greeting = this.acknowledge(() => ({ id: this.server.accounts.callerOf(token).user.id }));
    if (!greeting.ok) {
      const { ok, ...data } = greeting;
      this.active = false;
      return void this.events.emit("connect_error", Object.assign(new Error(data.code), { data }));
    }
    const { announcements } = this.server.chat;
    const hear = (name: string, payload: unknown) => this.events.emit(name, copy(payload));
    const drop = () => this.drop("transport close");
    announcements.on(greeting.id, hear).on("drop", drop);
    this.hangUp = () => announcements.off(greeting.id, hear).off("drop", drop);
    this.connected = true;
    this.events.emit("flush");
    this.events.emit("connect");
  };

  private drop(reason: string): void {
    if (!this.connected) return;
    this.connected = false;
    this.hangUp?.();
    this.redial("disconnect", reason);
  }

  private handle(name: string, input: unknown) {
    const { accounts, chat } = this.server;
    const { user } = accounts.callerOf(this.token);
    return name === "thread:join"
      ? { request: chat.open(checked(joinThreadSchema, input).requestId, user) }
      : { message: chat.send(user, checked(newMessageSchema, input)) };
  }

  private acknowledge<Reply>(run: () => Reply) {
    try {
      return { ok: true as const, ...run() };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { ok: false as const, ...error.body };
    }
  }
}
