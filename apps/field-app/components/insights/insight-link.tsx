import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, type ReactNode } from "react";

import { openInsight } from "../../lib/insights/open-insight";

/** An insight has no screen of its own: its link leads on to the map. */
export function InsightLink(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  useFocusEffect(useCallback(() => openInsight(id), [id]));
  return null;
}
