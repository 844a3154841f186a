import { useEffect, type ReactNode } from "react";
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { Modal, Portal } from "react-native-paper";

import { useInView } from "../../lib/navigation/in-view";
import { RADIUS } from "../../lib/theme/metrics";
import { DoubleTapShield } from "./double-tap-shield";

interface Props {
  onClose: () => void;
  maxWidth: number;
  /** The least room on each side of the panel. */
  margin?: number;
  /** Places the panel in the window, if not in its middle. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a scrim. It steps aside while another screen is opened from it. */
export function Overlay({ onClose, maxWidth, margin = 0, style, children }: Props): ReactNode {
  // On iOS Paper makes the panel of two nested views, and a `maxWidth` would reach only the inner.
  const width = Math.min(maxWidth, useWindowDimensions().width - 2 * margin);
  useEffect(() => Keyboard.dismiss(), []);
  if (!useInView()) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={style}
        contentContainerStyle={[styles.panel, { width }]}
      >
        {children}
      </Modal>
      <DoubleTapShield />
    </Portal>
  );
}

const styles = StyleSheet.create({
  // Of those two views, the outer takes `flexShrink` and the inner `maxHeight`.
  panel: { alignSelf: "center", flexShrink: 1, maxHeight: "100%", borderRadius: RADIUS.sheet },
});
