import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import { Notice } from "./notice";

interface Props {
  /** What being offline means on this screen. */
  message?: string | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Nothing while online. It is also the stated reason for every control that it disables. */
export function OfflineBanner({ message = "Actions need a connection.", style }: Props): ReactNode {
  if (!useOffline()) return null;
  return (
    <View style={style}>
      <Notice tone="warning" icon="cloud-offline" message={`You are offline. ${message}`} />
    </View>
  );
}
