import { isErrorCode } from "@gunbegun/domain/api/errors";
import type { $ZodError } from "zod/v4/core";

import { t } from "@/locales";
import { formatWait } from "@/locales/format";

import { ApiError, failureCode, isPassing } from "./api/api-error";
import { showToast } from "./toast";

/** Why a call failed, in Turkish, with the wait where there is one. */
export function describeFailure(error: unknown): string {
  const wait = formatWait((error instanceof ApiError && error.retryAfter) || 1);
  return t(`errors.${failureCode(error)}`, { wait });
}

/** Offers `retry` only where trying again can help. */
export function showFailure(error: unknown, retry?: () => void): void {
  const action =
    retry && isPassing(error) ? { label: t("common.retry"), onPress: retry } : undefined;
  showToast(describeFailure(error), action);
}

/** Why the API's schema refuses some input: the same words that the server's refusal would get. */
export function describeProblem(error: $ZodError): string {
  const code = error.issues[0]?.message ?? "";
  return describeFailure(new ApiError(isErrorCode(code) ? code : "invalid_request"));
}
