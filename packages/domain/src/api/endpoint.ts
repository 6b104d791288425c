import type * as z from "zod/mini";

/** One HTTP call. The server registers its route from this, and the app's client is typed by it. */
export type Endpoint = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** With `:name` for each of `params`. */
  path: string;
  params?: z.ZodMiniType<Record<string, string>>;
  query?: z.ZodMiniType;
  body?: z.ZodMiniType;
  /** Without one, the call answers 204. */
  reply?: z.ZodMiniType;
  /** Marks a creating call, which may carry an `Idempotency-Key`. */
  status?: 201;
  /** Needs no access token. */
  open?: true;
};

type Part = "params" | "query" | "body";

/** What a caller hands over: only the parts that the endpoint declares. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** The same parts once they are checked and cleaned. */
export type ParsedOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: infer R } ? z.output<R> : void;

export const IDEMPOTENCY_HEADER = "idempotency-key";

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

/** The endpoint's path with its parameters filled in. */
export const pathOf = ({ path }: Endpoint, params: Record<string, string> = {}): string =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
