import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useRef } from "react";

import { useMapStore } from "../map/map-store";

type MapParams = { insight: string | undefined };

/** Keeps the open insight in the map's address, so that a reload opens it again. */
export function useInsightInAddress(): void {
  const navigation = useNavigation<{ setParams: (params: MapParams) => void }>();
  const { insight: addressedId } = useLocalSearchParams<{ insight?: string }>();
  const shownId = useMapStore(({ spotlight }) => spotlight?.insightId);
  const reloadedId = useRef(shownId ? undefined : addressedId);
  useEffect(() => {
    if (reloadedId.current) useMapStore.setState({ spotlight: { insightId: reloadedId.current } });
    else if (addressedId !== shownId) navigation.setParams({ insight: shownId });
    reloadedId.current = undefined;
  }, [navigation, addressedId, shownId]);
}
