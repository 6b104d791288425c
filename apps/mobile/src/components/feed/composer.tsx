import { TEXT_LIMITS } from "@gunbegun/domain/text";
import type { Track } from "@gunbegun/domain/tracks";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CannotSendNote } from "@/components/app/cannot-send-note";
import { Button } from "@/components/ui/button";
import { ErrorText } from "@/components/ui/error-text";
import { Field } from "@/components/ui/field";
import { RowGroup, SwitchRow } from "@/components/ui/row";
import { Body } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { usePostComposer } from "@/hooks/feed/use-post-composer";
import { useWhyCannotSend } from "@/hooks/feed/use-why-cannot-send";

import { TrackSwitch } from "./track-switch";

export function Composer({ track, startsAsAnswer }: { track: Track; startsAsAnswer: boolean }) {
  const { t } = useTranslation();
  const { field, send, isPending, question, isAnswer, setAnswer } = usePostComposer(
    track,
    startsAsAnswer,
  );
  const cannotSend = useWhyCannotSend();
  return (
    <>
      <Body>
        <TrackSwitch />
        <RowGroup tone="amber">
          <SwitchRow
            label={t("feed.compose.asAnswer")}
            detail={question}
            value={isAnswer}
            onChange={setAnswer}
          />
        </RowGroup>
        <Field
          hideLabel
          hideError
          multiline
          autoFocus
          label={t("feed.compose.field")}
          placeholder={t(`feed.compose.${isAnswer ? "answerPlaceholder" : "placeholder"}`)}
          limit={TEXT_LIMITS.post}
          className="min-h-[160px]"
          {...field}
        />
        <Text variant="detail" color="quiet">
          {t("feed.compose.audience", { track })}
        </Text>
      </Body>
      <View className="gap-2 px-4 pb-4 pt-2">
        <ErrorText message={field.error} />
        {cannotSend && <CannotSendNote reason={cannotSend} text={field.value} />}
        <Button
          label={t("feed.compose.send")}
          busy={isPending}
          disabled={cannotSend !== null}
          onPress={send}
        />
      </View>
    </>
  );
}
