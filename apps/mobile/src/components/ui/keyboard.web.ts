// A browser keeps the focused field in view by itself.
export { Fragment as KeyboardProvider } from "react";
export { KeyboardAvoidingView } from "react-native";

export const useModalKeyboard = (): undefined => undefined;
