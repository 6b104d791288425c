import { useTransition } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { useOnline } from "@/queries/use-server";

type Props = { label: string; onRefresh: () => Promise<unknown> };

/** Does what pulling a list down does, for those who cannot pull. */
export function RefreshButton({ label, onRefresh }: Props) {
  const [isBusy, start] = useTransition();
  const isOnline = useOnline();
  return (
    <IconButton
      icon="refresh"
      label={label}
      aria-busy={isBusy}
      disabled={isBusy || !isOnline}
      onPress={() => start(async () => void (await onRefresh()))}
    />
  );
}
