import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

import { TYPE } from "../../lib/theme/metrics";
import type { Palette, Tone } from "../../lib/theme/palette";
import { usePalette } from "../../lib/theme/themed-styles";

/** A tone's ink, or one of the plain text colours. */
export type Ink = Tone | "text" | "secondary" | "onFill";

export function inkColour(palette: Palette, ink: Ink): string {
  return ink === "text" || ink === "secondary" || ink === "onFill"
    ? palette[ink]
    : palette.ink[ink];
}

/** Past this, a row of figures no longer fits a small phone. */
export const LARGEST_TEXT_SCALE = 1.6;

const kinds = StyleSheet.create(TYPE);

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  ink?: Ink;
}

export function Text({ kind = "body", ink = "text", style, ...rest }: Props): ReactNode {
  const color = inkColour(usePalette(), ink);
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[kinds[kind], { color }, style]}
      {...rest}
    />
  );
}
