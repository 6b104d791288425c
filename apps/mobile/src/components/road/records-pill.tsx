import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";
import { useStored } from "@/hooks/use-stored";
import { roadShelf } from "@/stores/road/road-store";

/** Says whose records these are: the student's alone, or partly the demo's sample. */
export function RecordsPill() {
  const { t } = useTranslation();
  return useStored(roadShelf)?.hasSample ? (
    <Pill icon="flask-outline" tone="violet" label={t("road.sample.mark")} />
  ) : (
    <Pill icon="lock-closed-outline" label={t("common.privateNote")} />
  );
}
