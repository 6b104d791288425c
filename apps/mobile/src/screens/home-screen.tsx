import { TabScreen } from "@/components/ui/screen";

export function HomeScreen() {
  return <TabScreen title="STUB Home">{null}</TabScreen>;
}
