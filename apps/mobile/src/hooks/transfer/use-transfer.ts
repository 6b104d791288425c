import { fileNameAt, MAX_FILE_BYTES, type FileProblem } from "@gunbegun/domain/transfer/file";
import { isEmpty } from "@gunbegun/domain/transfer/merge";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { pickFile, shareJsonFile } from "@/services/documents";
import { showToast } from "@/services/toast";
import { addNews, packRecords, previewFile, type Preview } from "@/stores/transfer/records-file";

async function saveFile(): Promise<"shared" | "nothing"> {
  const now = Date.now();
  const text = await packRecords(now);
  if (text === null) return "nothing";
  await shareJsonFile(fileNameAt(now), text);
  return "shared";
}

export function useFileSaving() {
  const { t } = useTranslation();
  const { mutate, data, isPending, isError } = useMutation({ mutationFn: saveFile });
  const problem = isError ? "failed" : data === "nothing" && data;
  return { save: () => mutate(), isPending, problem: problem && t(`transfer.save.${problem}`) };
}

async function chooseFile(): Promise<Preview | FileProblem | "known" | null> {
  const file = await pickFile();
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) return "too-large";
  const preview = await previewFile(await file.text());
  return typeof preview === "object" && isEmpty(preview.news) ? "known" : preview;
}

/** A file is chosen and shown first, and changes the phone only once the student agrees. */
export function useFileOpening() {
  const { t } = useTranslation();
  const choice = useMutation({ mutationFn: chooseFile, gcTime: 0 });
  const adding = useMutation({
    mutationFn: addNews,
    gcTime: 0,
    onSuccess: () => showToast(t("transfer.open.done")),
    onSettled: () => choice.reset(),
  });

  const preview = typeof choice.data === "object" ? choice.data : null;
  const refusal = typeof choice.data === "string" && choice.data;
  const outcome = adding.isError ? "unfinished" : choice.isError ? "unreadable" : refusal;
  return {
    choose() {
      adding.reset();
      choice.mutate();
    },
    isChoosing: choice.isPending,
    message: outcome && t(`transfer.open.outcomes.${outcome}`),
    preview,
    add: () => preview && adding.mutate(preview),
    isAdding: adding.isPending,
    cancel: () => !adding.isPending && choice.reset(),
  };
}
