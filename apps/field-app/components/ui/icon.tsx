import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { IconName } from "../../lib/theme/look";
import { usePalette } from "../../lib/theme/themed-styles";
import { inkColour, type Ink } from "./text";

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** Shows a spinner in its place. */
  busy?: boolean;
}

export function Icon({ name, size = 20, ink = "text", busy = false }: Props): ReactNode {
  const color = inkColour(usePalette(), ink);
  if (busy)
    return <ActivityIndicator color={color} style={{ width: size, height: size }} aria-hidden />;
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
