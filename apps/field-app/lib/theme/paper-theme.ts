import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { FONT } from "./metrics";
import type { Palette } from "./palette";

/** Every one of Paper's colours is replaced, so that no part of it can show Material's purple. */
export function paperTheme(palette: Palette): MD3Theme {
  const { ink, wash, bar, text, secondary, onFill } = palette;
  return {
    ...(palette.dark ? MD3DarkTheme : MD3LightTheme),
    roundness: 2.5,
    fonts: configureFonts({
      config: { fontFamily: FONT.medium, fontWeight: "normal", letterSpacing: 0 },
    }),
    colors: {
      primary: ink.brand,
      onPrimary: onFill,
      primaryContainer: wash.brand,
      onPrimaryContainer: ink.brand,
      secondary: ink.brand,
      onSecondary: onFill,
      secondaryContainer: wash.brand,
      onSecondaryContainer: ink.brand,
      tertiary: ink.brand,
      onTertiary: onFill,
      tertiaryContainer: wash.brand,
      onTertiaryContainer: ink.brand,
      error: ink.danger,
      onError: onFill,
      errorContainer: wash.danger,
      onErrorContainer: ink.danger,
      background: palette.page,
      onBackground: text,
      surface: bar,
      onSurface: text,
      surfaceVariant: palette.sunken,
      onSurfaceVariant: secondary,
      surfaceDisabled: palette.hairline,
      onSurfaceDisabled: secondary,
      outline: palette.line,
      outlineVariant: palette.hairline,
      inverseSurface: text,
      inverseOnSurface: onFill,
      inversePrimary: wash.brand,
      shadow: "#000000",
      scrim: palette.scrim,
      backdrop: palette.scrim,
      elevation: {
        level0: "transparent",
        level1: bar,
        level2: bar,
        level3: bar,
        level4: bar,
        level5: bar,
      },
    },
  };
}
