import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ErrorText } from "@/components/ui/error-text";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

type Props = {
  title: string;
  isDirty: boolean;
  /** Why the last save did not happen. It stands by the buttons, which never scroll away. */
  error: string | null;
  buttons: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

const BUTTONS = "flex-row flex-wrap gap-2";

/** A sheet that asks before it closes over something unsaved. */
export function FormSheet({ title, isDirty, error, buttons, onClose, children }: Props) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const footer = isAsking ? (
    <>
      <Text role="alert" aria-live="polite" variant="label">
        {t("plan.unsaved.question")}
      </Text>
      <View className={BUTTONS}>
        <Button
          variant="outline"
          label={t("plan.unsaved.leave")}
          onPress={onClose}
          className="shrink grow"
        />
        <Button
          label={t("plan.unsaved.stay")}
          onPress={() => setAsking(false)}
          className="shrink grow"
        />
      </View>
    </>
  ) : (
    <>
      <ErrorText message={error} />
      <View className={BUTTONS}>{buttons}</View>
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={isDirty ? () => setAsking(true) : onClose}>
      {children}
    </Sheet>
  );
}
