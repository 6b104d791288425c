import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { formatAge } from "@/locales/format";

export function Age({ time }: { time: string }) {
  return (
    <Text variant="detail" color="quiet">
      {formatAge(time, useNow())}
    </Text>
  );
}
