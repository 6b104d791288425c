import { dayAt } from "@gunbegun/domain/days";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useFileOpening } from "@/hooks/transfer/use-transfer";
import { formatFullDate } from "@/locales/format";

import { FileButton } from "./file-button";

const COUNTED = ["tasks", "routines", "rounds", "exams", "closings", "savedQuotes"] as const;

/** The button that opens a file, what went wrong with it, and the sheet that asks before adding. */
export function OpenFile() {
  const { t } = useTranslation();
  const { choose, isChoosing, message, preview, add, isAdding, cancel } = useFileOpening();
  return (
    <>
      <FileButton
        icon="folder-open-outline"
        label={t("transfer.open.choose")}
        busy={isChoosing}
        onPress={choose}
        message={message}
      />
      {preview && (
        <Sheet
          title={t("transfer.open.previewTitle")}
          onClose={cancel}
          footer={<Button label={t("transfer.open.add")} busy={isAdding} onPress={add} />}
        >
          <Text variant="strong">
            {COUNTED.filter((kind) => preview.news[kind].length > 0)
              .map((kind) => t(`transfer.kinds.${kind}`, { value: preview.news[kind].length }))
              .join(" · ")}
          </Text>
          <Text color="quiet">
            {t("transfer.open.previewBody", { date: formatFullDate(dayAt(preview.savedAt)) })}
          </Text>
        </Sheet>
      )}
    </>
  );
}
