import { useLayoutEffect } from "react";
import { Keyboard, Platform, TextInput } from "react-native";

export { KeyboardAvoidingView, KeyboardProvider } from "./keyboard-library";

/** A modal reports that it is shown a little before its window gets the focus. */
const WINDOW_FOCUS_MS = 150;

function focusAgain() {
  const field = TextInput.State.currentlyFocusedInput();
  field?.blur();
  field?.focus();
}

/**
 * Takes the keyboard from the screen under a modal, and returns the modal's `onShow`. On Android,
 * `autoFocus` asks for the keyboard before the modal's window may have one, so it is asked again.
 */
export function useModalKeyboard(): (() => void) | undefined {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return Platform.OS === "android" ? () => setTimeout(focusAgain, WINDOW_FOCUS_MS) : undefined;
}
