import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useUser } from "@/hooks/account/use-user";
import { useSaying } from "@/hooks/circle/use-circle";

type Props = { what: "check-in" | "step"; isSaid: boolean };

/** "Ben de varım" or "Ben de attım". Once it is said, the button takes it back. */
export function SayButton({ what, isSaid }: Props) {
  const { t } = useTranslation();
  const { say, undo, isPending } = useSaying(what);
  const words = what === "step" ? "circle.step" : "circle.checkIn";
  if (useUser().status === "suspended") return null;
  return (
    <Button
      small
      busy={isPending}
      variant={isSaid ? "ghost" : "outline"}
      label={t(isSaid ? "common.undo" : `${words}.say`)}
      aria-label={isSaid ? t(`${words}.undo`) : undefined}
      onPress={isSaid ? undo : say}
    />
  );
}
