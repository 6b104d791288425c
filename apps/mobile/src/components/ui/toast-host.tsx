import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { handOverToast, type ToastProps } from "@/services/toast";

import { Arrive } from "./arrive";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** One without an action lets taps through to what it covers. */
function ToastBody({ text1, isVisible, hide, props: { action } }: ToastConfigParams<ToastProps>) {
  if (!isVisible) return null;
  return (
    <View pointerEvents={action ? "auto" : "none"} className="w-full max-w-phone px-4">
      <Arrive from={{ y: -8 }}>
        <View role="alert" className="min-h-13 flex-row items-center gap-2 rounded-2xl bg-ink px-4">
          <Text variant="label" color="inverse" className="flex-1 py-3">
            {text1}
          </Text>
          {action && (
            <Touchable
              className="min-h-11 max-w-[40%] justify-center"
              onPress={() => {
                hide();
                action.onPress();
              }}
            >
              <Text variant="label" color="inverse" className="underline">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Arrive>
    </View>
  );
}

const CONFIG = { info: (params: ToastConfigParams<ToastProps>) => <ToastBody {...params} /> };
// The library's own slide would cross the way back, and knows nothing of reduced motion.
const AT_ONCE = { type: "timing", duration: 0 } as const;

/** Toasts are drawn under a native modal, so each sheet has a host of its own. */
export function ToastHost() {
  useEffect(() => handOverToast, []);
  // Until its first toast, the library keeps an unseen, empty one of `type` for screen readers to find.
  return (
    <Toast
      type="info"
      config={CONFIG}
      animationConfig={AT_ONCE}
      topOffset={useSafeAreaInsets().top + 60}
    />
  );
}
