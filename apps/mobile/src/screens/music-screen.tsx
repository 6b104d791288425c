import { StackScreen } from "@/components/ui/screen";

export function MusicScreen() {
  return <StackScreen title="STUB Music">{null}</StackScreen>;
}
