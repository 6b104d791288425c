import { StackScreen } from "@/components/ui/screen";

export function LibraryScreen() {
  return <StackScreen title="STUB Library">{null}</StackScreen>;
}
