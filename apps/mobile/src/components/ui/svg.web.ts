export { Circle, Defs, Line, Path, RadialGradient, Rect, Stop, Svg } from "react-native-svg";
