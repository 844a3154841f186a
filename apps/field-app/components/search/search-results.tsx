import type { LiveFleet, LiveVehicle } from "@kerbhound/domain/live-fleet";
import { searchHitTest } from "@kerbhound/domain/vehicle-filters";
import type { SearchResult } from "@kerbhound/domain/vehicle-search";
import { memo, type ReactNode } from "react";
import { ScrollView } from "react-native";

import { useFilters } from "../../lib/filters/filter-store";
import { countOf } from "../../lib/format/quantities";
import { FLOATING, RADIUS } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { SelectableRow } from "../selection/selectable-row";
import { Button } from "../ui/button";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { MissingCodes } from "./missing-codes";

const MOST_ROWS = 8;

interface Props {
  fleet: LiveFleet;
  result: SearchResult<LiveVehicle>;
  onChoose: (vehicle: LiveVehicle) => void;
  onSelectAll: (vehicles: LiveVehicle[]) => void;
}

function describe({ hits }: SearchResult<LiveVehicle>): string {
  if (hits.length === 0)
    return "No vehicle has this code or device id. Check the sticker, or scan it.";
  return `${countOf(hits.length, "vehicle")} found${hits.length > MOST_ROWS ? `, first ${MOST_ROWS} shown` : ""}`;
}

export const SearchResults = memo(function SearchResults({
  fleet,
  result,
  onChoose,
  onSelectAll,
}: Props): ReactNode {
  const styles = useStyles();
  const isShown = searchHitTest(fleet, useFilters());
  const { hits, missing } = result;
  return (
    <ScrollView
      role="region"
      aria-label="Search results"
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
    >
      <Column style={styles.summary}>
        <Row spread>
          <Text kind="label" ink="secondary" style={styles.count}>
            {describe(result)}
          </Text>
          {hits.length > 1 && (
            <Button label="Select all" kind="link" onPress={() => onSelectAll(hits)} />
          )}
        </Row>
        <MissingCodes codes={missing} />
      </Column>
      {hits.slice(0, MOST_ROWS).map((vehicle, place) => (
        // Keyed by place, so that a keystroke rewrites the rows and does not build new ones.
        <SelectableRow
          key={place}
          vehicle={vehicle}
          note={isShown(vehicle) ? undefined : "Hidden by filters"}
          onPress={onChoose}
        />
      ))}
    </ScrollView>
  );
});

const useStyles = themedStyles((palette) => ({
  panel: {
    ...FLOATING,
    flexGrow: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  summary: { paddingHorizontal: 8, paddingBottom: 4 },
  count: { flex: 1, paddingLeft: 6, paddingVertical: 12 },
}));
