import { TabScreen } from "@/components/ui/screen";

export function ProfileScreen() {
  return <TabScreen title="STUB Profile">{null}</TabScreen>;
}
