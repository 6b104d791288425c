import { useEffect, useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";

import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  type KeyboardAwareScrollViewRef,
} from "./keyboard-library";

/** Room under a field for its error, and for the buttons that stand on the keyboard. */
const CLEARANCE = 120;

/**
 * Keeps the field that is being typed in above the keyboard. The keyboard lifts a sheet as it
 * comes, so the field is measured only once both have come to rest.
 */
export function FormScroll(props: ScrollViewProps) {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const [isKeyboardUp, setKeyboardUp] = useState(false);
  useEffect(() => {
    const listeners = [
      KeyboardEvents.addListener("keyboardDidShow", () => setKeyboardUp(true)),
      KeyboardEvents.addListener("keyboardWillHide", () => setKeyboardUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  useEffect(() => {
    if (isKeyboardUp) scroll.current?.assureFocusedInputVisible();
  }, [isKeyboardUp]);
  return (
    <KeyboardAwareScrollView
      ref={scroll}
      enabled={isKeyboardUp}
      bottomOffset={CLEARANCE}
      {...props}
    />
  );
}
