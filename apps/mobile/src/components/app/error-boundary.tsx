import { reloadAppAsync } from "expo";
import { Component, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { t } from "@/locales";
import { logThrown } from "@/services/error-log";

type Props = { children: ReactNode };

/** Shown when the app cannot go on. The boundary is a class because React has no hook for it. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  override componentDidCatch(error: unknown) {
    void logThrown("screen", error);
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View className="flex-1 justify-center">
        <Notice icon="leaf-outline" title={t("common.crash.title")} body={t("common.crash.body")}>
          <Button label={t("common.crash.restart")} onPress={() => void reloadAppAsync()} />
        </Notice>
      </View>
    );
  }
}
