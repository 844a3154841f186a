import { SECOND_MS } from "@kerbhound/domain/durations";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { showReceipt, useReceiptStore } from "../../lib/receipts/receipt-store";
import { FLOATING, GUTTER, RADIUS, READABLE } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Icon } from "../ui/icon";
import { Row } from "../ui/layout";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

/** Under the header, where it hides none of the buttons that the next step needs. Presses pass through it. */
export function ReceiptBar(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const receipt = useReceiptStore((state) => state.receipt);
  useEffect(() => {
    if (!receipt) return;
    AccessibilityInfo.announceForAccessibility(receipt.message);
    const timer = setTimeout(
      () => showReceipt(null),
      (receipt.failed || receipt.action ? 6 : 3) * SECOND_MS,
    );
    return () => clearTimeout(timer);
  }, [receipt]);
  if (!receipt) return null;

  const { message, failed, action } = receipt;
  return (
    <View style={[styles.place, { top: top + 68 }]}>
      <Row role="status" style={joinStyles(styles, "bar", { failed })}>
        <Row grow gap={10} style={styles.words}>
          <Icon name={failed ? "alert-circle" : "checkmark-circle"} ink="onFill" />
          <Text kind="bodyStrong" ink="onFill" numberOfLines={3} style={styles.message}>
            {message}
          </Text>
        </Row>
        {action && (
          <Touchable
            onPress={() => {
              showReceipt(null);
              action.onPress();
            }}
          >
            <Text kind="bodyStrong" ink="onFill" style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { position: "absolute", left: GUTTER - 2, right: GUTTER - 2, pointerEvents: "box-none" },
  bar: {
    ...READABLE,
    ...FLOATING,
    minHeight: 54,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    backgroundColor: palette.text,
    pointerEvents: "box-none",
  },
  failed: { backgroundColor: palette.ink.danger },
  words: { pointerEvents: "none" },
  message: { flex: 1, fontSize: 14, lineHeight: 19, marginVertical: 8 },
  link: { textAlign: "center", textDecorationLine: "underline" },
}));
