import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER, READABLE } from "../../lib/theme/metrics";

// Left on, the list would follow its first row to wherever a new order puts it.
const STAY_AT_OFFSET = { disabled: true };

/** A recycling list of readable width that fills the rest of its screen. */
export function LongList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <View style={styles.frame}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...READABLE, flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
