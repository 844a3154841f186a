import type { TextStyle, ViewStyle } from "react-native";

export const GUTTER = 16;
export const CARD_GAP = 10;
/** The least size of anything pressed: the user wears gloves. */
export const TOUCH = 48;
export const RADIUS = { tag: 6, field: 10, button: 12, card: 14, sheet: 18, round: 999 };

/** Keeps lists, forms and sheets readable on a tablet. */
export const READABLE = { width: "100%", maxWidth: 640, alignSelf: "center" } satisfies ViewStyle;
/** Only for what floats over the map; cards on a page are flat. */
export const FLOATING: ViewStyle = { boxShadow: "0 2px 8px rgba(15, 23, 42, 0.14)" };

export const FONT = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  mono: "JetBrainsMono_500Medium",
  monoBold: "JetBrainsMono_700Bold",
};

export const TYPE = {
  title: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  cardTitle: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
  caption: {
    fontFamily: FONT.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
  bigFigure: { fontFamily: FONT.monoBold, fontSize: 22, lineHeight: 28 },
  codeTitle: { fontFamily: FONT.monoBold, fontSize: 19, lineHeight: 24 },
  code: { fontFamily: FONT.monoBold, fontSize: 15, lineHeight: 21 },
  figure: { fontFamily: FONT.mono, fontSize: 13, lineHeight: 18 },
  figureStrong: { fontFamily: FONT.monoBold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
