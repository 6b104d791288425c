import Toast from "react-native-toast-message";

import { announce } from "./announce";

export type ToastAction = { label: string; onPress: () => void };
export type ToastProps = { action?: ToastAction };

type Shown = { text: string; props: ToastProps; until: number };

let current: Shown | null = null;

function show(toast: Shown) {
  current = toast;
  Toast.show({
    type: "info",
    text1: toast.text,
    props: toast.props,
    visibilityTime: toast.until - Date.now(),
    onHide: () => {
      if (current === toast) current = null;
    },
  });
}

/** One with an action stays long enough to be read and reached. */
export function showToast(text: string, action?: ToastAction): void {
  show({ text, props: { action }, until: Date.now() + (action ? 8000 : 4000) });
  announce(text);
}

/** Shows a toast that has lost its host, or came before any, for the rest of its time. */
export function handOverToast(): void {
  if (current && current.until > Date.now()) show(current);
}
