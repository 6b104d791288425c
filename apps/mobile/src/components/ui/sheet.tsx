import { useEffect, useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useScheme } from "@/hooks/use-theme";
import { countSheet, useSheetCount } from "@/stores/sheet-store";

import { FormScroll } from "./form-scroll";
import { IconButton } from "./icon-button";
import { KeyboardAvoidingView, useModalKeyboard } from "./keyboard";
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

// A phone animates the modal as a whole, so a slide would carry the scrim along. The web uses CSS.
const ANIMATION = Platform.OS === "web" ? "none" : "fade";
// Left to itself, an iPhone turns upright for every modal.
const ORIENTATIONS: ComponentProps<typeof Modal>["supportedOrientations"] = [
  "portrait",
  "landscape",
];

/** Open for as long as it is rendered. A sheet that opens another renders it among its children. */
export function Sheet({ title, onClose, children, footer }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const onShow = useModalKeyboard();
  useEffect(countSheet, []);
  return (
    <Modal
      transparent
      animationType={ANIMATION}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <ThemeScope scheme={useScheme()}>
        <View
          onAccessibilityEscape={onClose}
          className="flex-1 bg-scrim"
          style={{ paddingTop: insets.top }}
        >
          {/* The keyboard covers the home bar, so the room kept for that goes under it. */}
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={{ flex: 1 }}
          >
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-6 grow" />

            <View
              className="w-full max-w-phone shrink self-center rounded-t-3xl bg-sheet web:motion-safe:animate-rise"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center py-3 pl-4 pr-1.5">
                <Text role="heading" variant="quote" className="min-w-0 flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t("common.close")} onPress={onClose} />
              </View>
              <FormScroll
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-4 pb-4"
              >
                {children}
              </FormScroll>
              {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
            </View>
          </KeyboardAvoidingView>
        </View>
        <ToastHost />
      </ThemeScope>
    </Modal>
  );
}

/** For a sheet that the student did not ask for. iOS never shows a modal that comes over another. */
export function UnaskedSheet(props: Props) {
  const isAlone = useSheetCount((open) => open === 0);
  const [hasTurn, setHasTurn] = useState(false);
  if (isAlone && !hasTurn) setHasTurn(true);
  return hasTurn ? <Sheet {...props} /> : null;
}
