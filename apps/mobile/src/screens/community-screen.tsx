import { TabScreen } from "@/components/ui/screen";

export function CommunityScreen() {
  return <TabScreen title="STUB Community">{null}</TabScreen>;
}
