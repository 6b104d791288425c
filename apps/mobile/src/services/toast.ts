import Toast from "react-native-toast-message";

export type ToastAction = { label: string; onPress: () => void };
export type ToastProps = { action?: ToastAction };

/** One with an action stays long enough to be read and reached. */
export function showToast(text: string, action?: ToastAction): void {
  const props: ToastProps = { action };
  Toast.show({ type: "info", text1: text, props, visibilityTime: action ? 8000 : 4000 });
}
