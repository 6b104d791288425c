import { TabScreen } from "@/components/ui/screen";

export function PlanScreen() {
  return <TabScreen title="STUB Plan">{null}</TabScreen>;
}
