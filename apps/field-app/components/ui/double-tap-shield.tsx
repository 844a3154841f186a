import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePastDoubleTap } from "../../lib/navigation/use-past-double-tap";

/** Takes the second tap of a double one, which would press whatever the first has just opened. */
export function DoubleTapShield(): ReactNode {
  if (usePastDoubleTap()) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
