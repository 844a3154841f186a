import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Modal, Portal } from "react-native-paper";

interface Props {
  onClose: () => void;
  /** Places the panel in the window. */
  style: StyleProp<ViewStyle>;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a scrim. It steps aside while another screen is opened from it. */
export function Overlay({ onClose, style, panelStyle, children }: Props): ReactNode {
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={style}
        contentContainerStyle={panelStyle}
      >
        {children}
      </Modal>
    </Portal>
  );
}
