import type { Today } from "@gunbegun/domain/api/circle";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useCheckIn } from "@/hooks/community/use-circle";
import { useWritingHold } from "@/hooks/community/use-writing-hold";
import { useOnline } from "@/hooks/server/use-server";

function headline(t: TFunction, { checkedIn, checkInCount }: Today): string {
  const value = checkInCount - Number(checkedIn);
  if (value === 0) return t(checkedIn ? "community.circle.onlyYou" : "community.circle.nobody");
  return t(checkedIn ? "community.circle.youAndOthers" : "community.circle.others", { value });
}

function detail(t: TFunction, circle: Today | undefined): string {
  if (circle?.friends.length)
    return t("community.circle.friends", { value: circle.friends.length });
  return t(circle?.checkedIn ? "community.circle.joined" : "community.circle.whatIsSent");
}

/** "Ben de varım". It reads the same before the server has answered as when nobody is in. */
export function CheckIn({ circle }: { circle: Today | undefined }) {
  const { t } = useTranslation();
  const { join, leave, isPending } = useCheckIn();
  const isOnline = useOnline();
  const button = { small: true, busy: isPending, disabled: useWritingHold() !== null };
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View className="shrink grow basis-[8rem] gap-0.5">
        <Text variant="strong" aria-live="polite">
          {circle ? headline(t, circle) : t("community.circle.nobody")}
        </Text>
        <Text variant="detail" color="quiet">
          {isOnline ? detail(t, circle) : t("community.circle.offline")}
        </Text>
      </View>
      {circle?.checkedIn ? (
        <Button
          {...button}
          variant="ghost"
          label={t("common.undo")}
          aria-label={t("community.circle.leave")}
          onPress={leave}
        />
      ) : (
        <Button {...button} variant="outline" label={t("community.circle.join")} onPress={join} />
      )}
    </View>
  );
}
