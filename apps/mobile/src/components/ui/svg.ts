// The library's index would bring its filters, text and XML parser into the release.
export { default as Circle } from "react-native-svg/src/elements/Circle";
export { default as Defs } from "react-native-svg/src/elements/Defs";
export { default as Line } from "react-native-svg/src/elements/Line";
export { default as Path } from "react-native-svg/src/elements/Path";
export { default as RadialGradient } from "react-native-svg/src/elements/RadialGradient";
export { default as Stop } from "react-native-svg/src/elements/Stop";
export { default as Svg } from "react-native-svg/src/elements/Svg";
