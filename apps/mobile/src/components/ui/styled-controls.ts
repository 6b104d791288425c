// React Native's other components that take classes here. The first frame needs none of them.
import { cssInterop } from "nativewind";
import { ActivityIndicator, ScrollView, TextInput } from "react-native";

cssInterop(ActivityIndicator, {
  className: { target: "style", nativeStyleToProp: { color: true } },
});
cssInterop(ScrollView, { className: "style", contentContainerClassName: "contentContainerStyle" });
cssInterop(TextInput, { className: { target: "style", nativeStyleToProp: { textAlign: true } } });
