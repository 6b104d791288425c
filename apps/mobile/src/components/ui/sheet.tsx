import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useScheme } from "@/hooks/use-theme";

import { IconButton } from "./icon-button";
import { KeyboardAvoidingView } from "./keyboard";
import { Text } from "./text";
import { ThemeScope } from "./theme-scope";
import { ToastHost } from "./toast-host";

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view above the keyboard while the rest scrolls. */
  footer?: ReactNode;
};

// A phone slides the modal itself, and follows the system's motion setting. The web uses CSS.
const ANIMATION = Platform.OS === "web" ? "none" : "slide";

/** Open for as long as it is rendered. A sheet that opens another renders it among its children. */
export function Sheet({ title, onClose, children, footer }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType={ANIMATION}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope scheme={useScheme()}>
        <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-6 grow" />

            <View
              className="w-full max-w-phone shrink self-center rounded-t-3xl bg-sheet web:motion-safe:animate-rise"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center py-3 pl-4 pr-1.5">
                <Text role="heading" variant="quote" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t("common.close")} onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-4 pb-4"
              >
                {children}
              </ScrollView>
              {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
            </View>
          </KeyboardAvoidingView>
        </View>
        <ToastHost />
      </ThemeScope>
    </Modal>
  );
}
