import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/constants/theme";
import { useTone } from "@/hooks/use-theme";

import { Touchable } from "./touchable";

type Props = {
  children: ReactNode;
  /** The colour of the left edge. */
  tone?: Tone;
  /** A faint wash of the tone, for the one card on a screen that matters most. */
  washed?: boolean;
  /** Without padding, for rows that bring their own. */
  bare?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  className?: string;
};

export function Card({ children, tone, washed, bare, onPress, className = "" }: Props) {
  const { fill, tint } = useTone(tone ?? "grey");
  const Box = onPress ? Touchable : View;
  return (
    <Box
      {...(onPress && { onPress })}
      className={`overflow-hidden rounded-2xl border border-line bg-card ${bare ? "" : "p-4"} ${className}`}
      style={tone && { borderLeftWidth: 2, borderLeftColor: fill }}
    >
      {washed && (
        <LinearGradient
          colors={[tint, `${fill}00`]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Box>
  );
}
