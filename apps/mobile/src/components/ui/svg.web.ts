export { Circle, Defs, Line, Path, RadialGradient, Stop, Svg } from "react-native-svg";
