import { clsx } from "clsx";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { DARK, LIGHT, type Palette } from "./palette";

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a style sheet once for each palette, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const light = StyleSheet.create(stylesFor(LIGHT));
  const dark = StyleSheet.create(stylesFor(DARK));
  return function useStyles() {
    return usePalette().dark ? dark : light;
  };
}

/** `joinStyles(styles, "row", { picked })` is the row's style, and the picked one when true. */
export function joinStyles<Styles extends Record<keyof Styles, object>>(
  styles: Styles,
  ...names: ((keyof Styles & string) | Partial<Record<keyof Styles, boolean | undefined>>)[]
): object[] {
  return clsx(names)
    .split(" ")
    .map((name) => styles[name as keyof Styles]);
}
