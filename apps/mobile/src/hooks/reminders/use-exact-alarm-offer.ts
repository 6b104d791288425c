import { useStored } from "@/hooks/use-stored";
import { exactAlarmAnsweredShelf } from "@/stores/reminders-store";

import { useNotificationAccess } from "./use-notification-access";

const markAnswered = () => exactAlarmAnsweredShelf.update(() => true);

/** Made until it has been answered once. Settings keeps the way open after that. */
export function useExactAlarmOffer() {
  const { mayBeLate, allowExact } = useNotificationAccess();
  const isAnswered = useStored(exactAlarmAnsweredShelf) ?? true;
  return {
    isOffered: mayBeLate && !isAnswered,
    accept: () => markAnswered().then(allowExact),
    decline: markAnswered,
  };
}
