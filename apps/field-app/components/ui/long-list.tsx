import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { useInView } from "../../lib/navigation/in-view";
import { GUTTER, READABLE } from "../../lib/theme/metrics";

// Left on, the list would follow its first row to wherever a new order puts it.
const STAY_AT_OFFSET = { disabled: true };

/** A recycling list of readable width that fills the rest of its screen. */
export function LongList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  // A hidden list can measure nothing. It is then always at its end, and would ask for more for ever.
  const onEndReached = useInView() ? props.onEndReached : null;
  return (
    <View style={styles.frame}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        contentContainerStyle={styles.content}
        {...props}
        onEndReached={onEndReached}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...READABLE, flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
