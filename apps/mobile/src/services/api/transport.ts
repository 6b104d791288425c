import { refreshTokens } from "@gunbegun/domain/api/account/sign-in";
import { IDEMPOTENCY_HEADER, pathOf, type Endpoint } from "@gunbegun/domain/api/endpoint";
import { parseReply } from "@gunbegun/domain/api/unknown-kinds";
import { SECOND } from "@gunbegun/domain/days";
import { create, isAxiosError, type AxiosError } from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";

import { logError } from "@/services/error-log";

import { API_URL } from "./address";
import { ApiError } from "./api-error";

export type Input = { params?: Record<string, string>; query?: unknown; body?: unknown };
export type Credentials = { accessToken?: string; key?: string };

const GATEWAY_STATUSES = [502, 503, 504];

export const http = create({ baseURL: API_URL, timeout: 10 * SECOND });

/** Whether the server itself said nothing, even if a proxy in front of it did. */
export const isUnanswered = ({ response }: AxiosError): boolean =>
  !response || GATEWAY_STATUSES.includes(response.status);

axiosRetry(http, {
  retryDelay: exponentialDelay,
  shouldResetTimeout: true,
  retryCondition: isUnanswered,
});

// A refresh token stays good until its successor is used, so asking twice costs nothing.
const isSafeToRepeat = (endpoint: Endpoint, key: string | undefined): boolean =>
  endpoint.method !== "POST" || key !== undefined || endpoint === refreshTokens;

/** A deletion whose reply was lost finds nothing left when it is repeated. */
const hasAlreadyDeleted = (endpoint: Endpoint, { response, config }: AxiosError): boolean =>
  endpoint.method === "DELETE" &&
  !endpoint.reply &&
  response?.status === 404 &&
  Boolean(config?.["axios-retry"]?.retryCount);

/** The path is the endpoint's pattern, so the log holds no id. */
function logged({ method, path }: Endpoint, outcome: string, failure: ApiError): ApiError {
  void logError("server", `${method} ${path} ${outcome}`);
  return failure;
}

/** One call, repeated where that is safe. Resolves to the reply, checked against its schema. */
export async function send(endpoint: Endpoint, input: Input, { accessToken, key }: Credentials) {
  try {
    const { data } = await http.request<unknown>({
      method: endpoint.method,
      url: pathOf(endpoint, input.params),
      params: input.query,
      data:
        input.body ?? (endpoint.method === "GET" || endpoint.method === "DELETE" ? undefined : {}),
      headers: { authorization: accessToken && `Bearer ${accessToken}`, [IDEMPOTENCY_HEADER]: key },
      "axios-retry": { retries: isSafeToRepeat(endpoint, key) ? 2 : 0 },
    });
    return endpoint.reply && parseReply(endpoint.reply, data);
  } catch (error) {
    if (!isAxiosError(error)) throw logged(endpoint, "unreadable reply", new ApiError("internal"));
    if (hasAlreadyDeleted(endpoint, error)) return undefined;
    if (!error.response) throw new ApiError("offline");
    const { data, status } = error.response;
    const failure = ApiError.fromBody(data, status);
    const isFault = status >= 500 || failure.code === "invalid_request";
    throw isFault ? logged(endpoint, `${status} ${failure.code}`, failure) : failure;
  }
}
