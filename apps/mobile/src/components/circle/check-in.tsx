import type { Today } from "@gunbegun/domain/api/circle";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useCheckIn } from "@/hooks/circle/use-circle";
import { useWhyCannotSend } from "@/hooks/feed/use-why-cannot-send";
import { useOnline } from "@/queries/use-server";

function headline(t: TFunction, { checkedIn, checkInCount }: Today): string {
  const value = checkInCount - Number(checkedIn);
  if (value === 0) return t(checkedIn ? "circle.onlyYou" : "circle.nobody");
  return t(checkedIn ? "circle.youAndOthers" : "circle.others", { value });
}

function detail(t: TFunction, circle: Today | undefined): string {
  if (circle?.friends.length) return t("circle.friends", { value: circle.friends.length });
  return t(circle?.checkedIn ? "circle.joined" : "circle.whatIsSent");
}

/** "Ben de varım". It reads the same before the server has answered as when nobody is in. */
export function CheckIn({ circle }: { circle: Today | undefined }) {
  const { t } = useTranslation();
  const { join, leave, isPending } = useCheckIn();
  const isOnline = useOnline();
  const button = { small: true, busy: isPending, disabled: useWhyCannotSend() !== null };
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View className="shrink grow basis-[8rem] gap-0.5">
        <Text variant="strong" aria-live="polite">
          {circle ? headline(t, circle) : t("circle.nobody")}
        </Text>
        <Text variant="detail" color="quiet">
          {isOnline ? detail(t, circle) : t("circle.offline")}
        </Text>
      </View>
      {circle?.checkedIn ? (
        <Button
          {...button}
          variant="ghost"
          label={t("common.undo")}
          aria-label={t("circle.leave")}
          onPress={leave}
        />
      ) : (
        <Button {...button} variant="outline" label={t("circle.join")} onPress={join} />
      )}
    </View>
  );
}
