import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { Frame } from "@/components/app/frame";
import { Notice } from "@/components/ui/notice";
import { t } from "@/locales";
import { Root } from "@/navigation/root";
import { API_URL } from "@/services/api/address";

export function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Frame>
        {API_URL ? <Root /> : <Notice icon="alert-circle-outline" title={t("common.noAddress")} />}
      </Frame>
    </SafeAreaProvider>
  );
}
