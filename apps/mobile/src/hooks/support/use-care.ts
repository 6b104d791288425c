import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import { useNavigation } from "@react-navigation/native";

/** Call it first when text is sent, so that Support opens whatever becomes of the sending. */
export function useCare(): (text: string) => void {
  const navigation = useNavigation();
  return (text) => {
    if (mentionsSelfHarm(text)) navigation.navigate("Support", { care: true });
  };
}
