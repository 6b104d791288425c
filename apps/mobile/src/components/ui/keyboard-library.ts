// The library's index would bring its toolbar, chat list and overlays into the release.
export { KeyboardProvider } from "react-native-keyboard-controller/src/animated";
export { KeyboardEvents } from "react-native-keyboard-controller/src/bindings";
export { default as KeyboardAvoidingView } from "react-native-keyboard-controller/src/components/KeyboardAvoidingView";
export { default as KeyboardAwareScrollView } from "react-native-keyboard-controller/src/components/KeyboardAwareScrollView";
export type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
