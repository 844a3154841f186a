import { isPlaced } from "@kerbhound/domain/geo";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { FilteredFleet } from "@kerbhound/domain/vehicle-filters";
import { searchVehicles } from "@kerbhound/domain/vehicle-search";
import { useCallback, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useFleetQuery } from "../../lib/fleet/use-live-fleet";
import { useVehicleSearch } from "../../lib/fleet/use-vehicle-search";
import { flyTo, flyToVehicle } from "../../lib/map/map-store";
import { useBackButton } from "../../lib/navigation/use-back-button";
import { select } from "../../lib/selection/selection-store";
import { GUTTER, READABLE } from "../../lib/theme/metrics";
import { FilterChips } from "../filters/filter-chips";
import { SearchResults } from "../search/search-results";
import { VehicleSearchBox } from "../search/vehicle-search-box";
import { Column, Row } from "../ui/layout";
import { RefreshFailure } from "../ui/loaded";
import { OfflineBanner } from "../ui/offline-banner";
import { SettingsButton } from "../ui/screen";
import { FeedStatus } from "./feed-status";

/** Search, chips and the feed's state, floating over the top of the map. */
export function MapHeader({
  filtered,
  chipsApply,
}: {
  filtered: FilteredFleet;
  chipsApply: boolean;
}): ReactNode {
  const query = useFleetQuery();
  const fleet = query.data;
  const [text, setText] = useState("");
  const result = useVehicleSearch(fleet, text);
  const endSearch = useCallback(() => {
    setText("");
    Keyboard.dismiss();
  }, []);
  useBackButton(text ? endSearch : null);

  const choose = useCallback(
    (vehicle: LiveVehicle) => {
      endSearch();
      flyToVehicle(vehicle);
    },
    [endSearch],
  );
  const selectAll = useCallback(
    (vehicles: LiveVehicle[]) => {
      endSearch();
      select(vehicles);
      flyTo(vehicles.filter(isPlaced));
    },
    [endSearch],
  );

  function chooseBest(): void {
    // Not `result`, which may still be a keystroke behind.
    const found = searchVehicles(fleet?.vehicles ?? [], text);
    if (found.hits[0] && !found.isList) choose(found.hits[0]);
  }

  return (
    <Column gap={4} style={styles.header}>
      <Row style={styles.inset}>
        <Column grow>
          <VehicleSearchBox
            floating
            value={text}
            onChangeText={setText}
            onSubmitEditing={chooseBest}
          />
        </Column>
        <SettingsButton floating />
      </Row>
      {fleet && chipsApply && (
        <FilterChips
          lowBatteryCount={filtered.lowBatteryCount}
          flaggedCount={filtered.flaggedCount}
          matchCount={filtered.matches.length}
        />
      )}
      <View style={[styles.inset, styles.below, !(fleet && chipsApply) && styles.belowSearch]}>
        {fleet && text && result ? (
          <SearchResults fleet={fleet} result={result} onChoose={choose} onSelectAll={selectAll} />
        ) : (
          <>
            <OfflineBanner />
            {fleet && <RefreshFailure query={query} />}
            {fleet && <FeedStatus fleet={fleet} filtered={filtered} />}
          </>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { ...READABLE, flexShrink: 1, pointerEvents: "box-none" },
  inset: { paddingHorizontal: GUTTER, pointerEvents: "box-none" },
  below: { flexShrink: 1, gap: 8 },
  belowSearch: { marginTop: 6 },
});
