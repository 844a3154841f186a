import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { countOf } from "../../lib/format/quantities";
import { FLOATING, RADIUS } from "../../lib/theme/metrics";
import { Button } from "./button";

/** Floats over a list that holds its rows still, while it has changes to show. */
export function ChangesButton({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactNode {
  if (count === 0) return null;
  return (
    <View style={styles.place}>
      <Button label={`Show ${countOf(count, "change")}`} icon="refresh-outline" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    ...FLOATING,
    position: "absolute",
    bottom: 12,
    alignSelf: "center",
    borderRadius: RADIUS.button,
  },
});
