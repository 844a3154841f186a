import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactNode } from "react";
import { KeyboardAvoidingView, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DARK, LIGHT } from "../../lib/theme/palette";
import { paperTheme } from "../../lib/theme/paper-theme";
import { PaletteContext } from "../../lib/theme/themed-styles";

/** Follows the system's light or dark, and ends above the keyboard so that nothing hides behind it. */
export function ThemedWindow({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === "dark" ? DARK : LIGHT;
  const themes = useMemo(() => {
    const { dark, ink, page, bar, text, hairline } = palette;
    const colors = {
      primary: ink.brand,
      background: page,
      card: bar,
      text,
      border: hairline,
      notification: ink.danger,
    };
    return { paper: paperTheme(palette), router: { ...DefaultTheme, dark, colors } };
  }, [palette]);
  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={themes.paper}>
        <ThemeProvider value={themes.router}>
          <StatusBar style="auto" />
          <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, overflow: "hidden", backgroundColor: palette.page }}
          >
            {/* Measured anew here, so that no room is kept for a home bar that the keyboard covers. */}
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </KeyboardAvoidingView>
        </ThemeProvider>
      </PaperProvider>
    </PaletteContext>
  );
}
