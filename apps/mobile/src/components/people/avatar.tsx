import type { Person } from "@gunbegun/domain/api/fields";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { pastelAt } from "@/constants/theme";
import { useTone } from "@/hooks/use-theme";

type Props = { person: Pick<Person, "id" | "displayName">; size?: number };

/** An initial on a colour that stays with the person. Nobody uploads a picture here. */
export function Avatar({ person: { id, displayName }, size = 36 }: Props) {
  const { tint, ink } = useTone(pastelAt(parseInt(id.slice(-2), 16)));
  const [initial = ""] = displayName;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tint }}
    >
      <Text
        variant="fixed"
        color="none"
        style={{ color: ink, fontSize: size * 0.42, lineHeight: size * 0.6, fontWeight: "700" }}
      >
        {initial.toLocaleUpperCase("tr")}
      </Text>
    </View>
  );
}
