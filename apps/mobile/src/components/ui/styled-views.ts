// Metro puts this file in place of NativeWind's own list of the components that take classes. That
// one loads every control of React Native before the first frame. The rest are in `styled-controls`.
import { cssInterop } from "nativewind";
import { Pressable, Text, View } from "react-native";

cssInterop(Pressable, { className: "style" });
cssInterop(Text, { className: "style" });
cssInterop(View, { className: "style" });
