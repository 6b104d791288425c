import { listActivity } from "@gunbegun/domain/api/activity";
import { IDEMPOTENCY_HEADER, type Endpoint } from "@gunbegun/domain/api/endpoint";
import { ERROR_STATUS, type ErrorCode } from "@gunbegun/domain/api/errors";
import * as moderation from "@gunbegun/domain/api/moderation";
import { listBlocks, listFriendRequests, listFriends } from "@gunbegun/domain/api/people";
import { getTeacherSettings } from "@gunbegun/domain/api/teachers";
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

import { Accounts } from "./accounts";
import { Chat } from "./chat";
import { Feed } from "./feed";
import { checked, pageAt, Refusal, refuse, route, type Handler, type Route } from "./route";

/** `down` never reaches the server; `lost-reply` is saved there, and its answer is lost. */
export type Fault = ErrorCode | "down" | "lost-reply";

export type Call = {
  endpoint: Endpoint;
  key?: string;
  token?: string;
  input: Record<string, unknown>;
};

const EMPTY_LISTS: Endpoint[] = [
  ...[listActivity, listFriends, listFriendRequests, listBlocks],
  ...Object.values(moderation).filter((value) => "method" in value && value.method === "GET"),
];

const patternOf = ({ path }: Endpoint) =>
  new RegExp(`^${path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);

/** As over a wire: the two sides share no object. */
export const copy = <T>(value: T): T => value && JSON.parse(JSON.stringify(value));

/** The API in memory, behind an axios adapter. `test/contract` holds it to the real server. */
export class FakeServer {
  accounts = new Accounts();
  feed = new Feed(this.accounts);
  chat = new Chat(this.accounts);
  /** Every call that the app made, those that failed too. */
  calls: Call[] = [];
  /** How long each answer takes. */
  delayMs = 0;
  private faults: { fault: Fault; only?: Endpoint | "socket"; times: number }[] = [];
  private replies = new Map<string, { request: string; reply: unknown }>();
  private routes: Route[] = [
    ...this.accounts.routes,
    ...this.feed.routes,
    ...this.chat.routes,
    route(getTeacherSettings, () => ({ application: "", wantsMail: true })),
    ...EMPTY_LISTS.map((endpoint) => ({ endpoint, handle: () => pageAt([]) })),
  ];

  /** Calls fail until `recover`, or that many times. Without `only`, every call does. */
  fail(
    fault: Fault,
    { only, times = Infinity }: { only?: Endpoint | "socket"; times?: number } = {},
  ): void {
    this.faults.push({ fault, only, times });
    if (fault === "down" && (!only || only === "socket")) this.chat.announcements.emit("drop");
  }

  recover(): void {
    this.faults = [];
  }

  /** A test's own answer, for a call that the fake does not cover. */
  answer<E extends Endpoint>(endpoint: E, handle: Handler<E>): void {
    this.routes.unshift(route(endpoint, handle));
  }

  callsTo = (endpoint: Endpoint): Call[] => this.calls.filter((call) => call.endpoint === endpoint);

  isSocketDown = (): boolean =>
    this.faults.some(
      ({ fault, only = "socket", times }) => fault === "down" && only === "socket" && times > 0,
    );

  takeFault(target: Endpoint | "socket"): Fault | undefined {
    const due = this.faults.find(({ only = target, times }) => only === target && times > 0);
    if (due) due.times -= 1;
    return due?.fault;
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const { status, data } = await this.exchange(config);
    if (status === undefined) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const response = { status, data, config, statusText: "", headers: {} };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  private async exchange(config: InternalAxiosRequestConfig) {
    const { call, handle } = this.receive(config);
    const fault = this.takeFault(call.endpoint);
    if (fault === "down") return {};
    const outcome = this.outcomeOf(
      () => (fault && fault !== "lost-reply" ? refuse(fault) : this.run(call, handle)),
      call.endpoint,
    );
    const timeout = config.timeout || Infinity;
    const { delayMs } = this;
    if (delayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeout)));
    return fault === "lost-reply" || delayMs > timeout ? {} : outcome;
  }

  private receive({
    method = "",
    url = "",
    params: query = {},
    data,
    headers,
  }: InternalAxiosRequestConfig) {
    const found = this.routes.find(
      ({ endpoint }) => endpoint.method === method.toUpperCase() && patternOf(endpoint).test(url),
    );
    if (!found) {
      // The app words any such error as "internal", which would hide the cause.
      console.error(`The fake server has no ${method} ${url}. Give it one with answer().`);
      throw new Error("No such route");
    }
    const { endpoint, handle } = found;
    const params = { ...patternOf(endpoint).exec(url)?.groups };
    const call = {
      endpoint,
      key: headers.get(IDEMPOTENCY_HEADER)?.toString(),
      token: headers.get("authorization")?.toString().replace("Bearer ", ""),
      input: { params, query: copy(query), body: data && JSON.parse(data) },
    };
    this.calls.push(call);
    return { call, handle };
  }

  private run({ endpoint, key, token, input }: Call, handle: Route["handle"]): unknown {
    const caller = endpoint.open ? undefined : this.accounts.callerOf(token);
    const parts = (["params", "query", "body"] as const).map((part) => [
      part,
      endpoint[part] && checked(endpoint[part], input[part]),
    ]);
    const request = JSON.stringify([endpoint.path, parts]);
    const earlier = key && this.replies.get(key);
    if (earlier) return earlier.request === request ? earlier.reply : refuse("key_reused");
    const reply = copy(Reflect.apply(handle, undefined, [Object.fromEntries(parts), caller]));
    if (key) this.replies.set(key, { request, reply });
    return reply;
  }

  private outcomeOf(
    run: () => unknown,
    { status, reply }: Endpoint,
  ): { status?: number; data?: unknown } {
    try {
      return { status: status ?? (reply ? 200 : 204), data: run() };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: ERROR_STATUS[error.body.code], data: copy(error.body) };
    }
  }
}
