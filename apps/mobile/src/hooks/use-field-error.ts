import { useState } from "react";
import type { $ZodError } from "zod/v4/core";

import { describeFailure, describeProblem } from "@/services/failure";

const isProblem = (reason: unknown): reason is $ZodError =>
  typeof reason === "object" && reason !== null && "issues" in reason;

function describe(reason: unknown): string {
  if (typeof reason === "string") return reason;
  return isProblem(reason) ? describeProblem(reason) : describeFailure(reason);
}

/**
 * The error beside a field, which goes when the field's value changes. `report` takes a sentence, a
 * schema's refusal or a failed call, and nothing to clear it.
 */
export function useFieldError(value: string) {
  const [state, setState] = useState<{ value: string; reason?: unknown }>({ value });
  if (state.value !== value) setState({ value });
  return {
    reason: state.reason,
    error: state.reason ? describe(state.reason) : null,
    report: (reason?: unknown) => setState((before) => ({ ...before, reason })),
  };
}
