import { confirmsDeletion } from "@gunbegun/domain/account/deletion";
import { SECOND } from "@gunbegun/domain/days";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFieldError } from "@/hooks/use-field-error";
import { useForeground } from "@/hooks/use-foreground";
import { useStored } from "@/hooks/use-stored";
import { useOnline } from "@/queries/use-server";
import { ApiError } from "@/services/api/api-error";
import { describeFailure } from "@/services/failure";
import { beginDeletion, continueDeletion } from "@/session/deletion";
import {
  absentAccountShelf,
  runningDeletion,
  stalledDeletion,
} from "@/stores/account/absent-accounts-store";

const RETRY_EVERY = 15 * SECOND;

export function useDeletionForm() {
  const { t } = useTranslation();
  const [word, setWord] = useState("");
  const { error, report } = useFieldError(word);

  async function submit() {
    if (!confirmsDeletion(word)) return report(t("account.deletion.wordWrong"));
    if (!(await beginDeletion("asked"))) report(t("account.deletion.notBegun"));
  }

  return { word, type: setWord, error, submit };
}

/** Drives a deletion to its end: at once, on each return, when the connection is back, and by the clock. */
export function usePendingDeletion() {
  const { t } = useTranslation();
  const accounts = useStored(absentAccountShelf) ?? [];
  const runningId = runningDeletion(accounts)?.id;
  const isOnline = useOnline();
  const [problem, setProblem] = useState<string | null>(null);
  const [isRetrying, setRetrying] = useState(false);

  const explain = (error: unknown) =>
    error instanceof ApiError ? describeFailure(error) : t("account.deletion.phoneFailed");
  const attempt = () =>
    continueDeletion().then(
      () => setProblem(null),
      (error: unknown) => setProblem(explain(error)),
    );
  const onOccasion = useEffectEvent(() => void attempt());

  useForeground(attempt);
  useEffect(() => {
    onOccasion();
    const interval = setInterval(() => onOccasion(), RETRY_EVERY);
    return () => clearInterval(interval);
  }, [runningId, isOnline]);

  async function retry() {
    setRetrying(true);
    await attempt();
    setRetrying(false);
  }

  const signInAs = runningId ? undefined : stalledDeletion(accounts)?.email;
  return { problem, signInAs, retry, isRetrying };
}
