import { isBlank } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Field } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useWhyCannotSend } from "@/hooks/feed/use-why-cannot-send";
import { useColors } from "@/hooks/use-theme";

import { CannotSendNote } from "./cannot-send-note";

type Props = {
  label: string;
  value: string;
  limit: number;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** `false` until the stored draft has been read. */
  editable: boolean;
  busy?: boolean;
  error?: string | null;
};

/** Stays at the bottom of a `StackScreen`. Offline or suspended, it keeps the text and says why. */
export function ReplyBox({ onSend, busy, ...field }: Props) {
  const { t } = useTranslation();
  const { inverse } = useColors();
  const cannotSend = useWhyCannotSend();
  return (
    <View className="gap-2 border-t border-line px-4 py-2">
      {cannotSend && <CannotSendNote reason={cannotSend} text={field.value} />}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Field hideLabel multiline placeholder={field.label} className="max-h-32" {...field} />
        </View>
        <Touchable
          aria-label={t("feed.comment.send")}
          aria-busy={busy}
          disabled={busy || cannotSend !== null || isBlank(field.value)}
          onPress={onSend}
          className="h-13 w-13 items-center justify-center rounded-xl bg-ink"
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={inverse} />
          ) : (
            <Icon name="arrow-up" color="inverse" />
          )}
        </Touchable>
      </View>
    </View>
  );
}
