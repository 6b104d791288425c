import { StackScreen } from "@/components/ui/screen";

export function DeleteAccountScreen() {
  return <StackScreen title="STUB DeleteAccount">{null}</StackScreen>;
}
