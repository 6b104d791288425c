import { useEffect, useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, Pressable, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useKeepInSight } from "@/hooks/use-sight";
import { useScheme } from "@/hooks/use-theme";
import { countSheet, useSheetCount } from "@/services/open-sheets";

import { Arrive } from "./arrive";
import { FormScroll } from "./form-scroll";
import { IconButton } from "./icon-button";
import { KeyboardAvoidingView, useModalKeyboard } from "./keyboard";
import { shieldTap, TapShield } from "./tap-shield";
import { Text } from "./text";
import { ThemeScope } from "./theme-scope";
import { ToastHost } from "./toast-host";
import { UndoBar } from "./undo-bar";

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view above the keyboard while the rest scrolls. */
  footer?: ReactNode;
};

// A modal's own slide would carry the scrim along, so the scrim fades and the sheet slides by itself.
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
  const { height } = useWindowDimensions();
  const onShow = useModalKeyboard();
  useEffect(countSheet, []);
  // A reminder can change the tab under an open sheet.
  useKeepInSight();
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
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={(event) => {
                shieldTap(event);
                onClose();
              }}
              className="min-h-6 grow"
            />
            <Arrive from={{ y: height / 2 }} style={{ flexShrink: 1 }}>
              <View
                className="w-full max-w-phone shrink self-center rounded-t-3xl bg-sheet"
                style={{ paddingBottom: insets.bottom }}
              >
                <View className="flex-row items-center py-3 pl-4 pr-1.5">
                  <Text role="heading" variant="quote" className="min-w-0 flex-1">
                    {title}
                  </Text>
                  <IconButton icon="close" label={t("common.close")} onPress={onClose} />
                </View>
                <FormScroll keyboardShouldPersistTaps="handled">
                  <View className="gap-4 px-4 pb-4">{children}</View>
                </FormScroll>
                <UndoBar inSheet />
                {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
              </View>
            </Arrive>
          </KeyboardAvoidingView>
        </View>
        <ToastHost />
        <TapShield />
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
