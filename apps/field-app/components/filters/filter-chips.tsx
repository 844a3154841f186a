import { hasFilters, type FilteredFleet } from "@kerbhound/domain/vehicle-filters";
import { memo, useState, type ReactNode } from "react";

import { FACETS, lookOfValue, type FacetName } from "../../lib/filters/facets";
import {
  changeFilters,
  clearFilters,
  useFilters,
  useFilterStore,
} from "../../lib/filters/filter-store";
import { useLiveFleet } from "../../lib/fleet/use-live-fleet";
import { firstFew } from "../../lib/format/quantities";
import { Chip, ChipRow } from "../ui/chip";
import { BatterySheet, describeRange } from "./battery-sheet";
import { FacetSheet } from "./facet-sheet";
import type { FilterSheetProps } from "./filter-sheet";
import { TagFilterSheet } from "./tag-filter-sheet";

type SheetName = FacetName | "battery" | "tags";

function OpenSheet({
  name,
  ...sheet
}: Omit<FilterSheetProps, "fleet"> & { name: SheetName }): ReactNode {
  const fleet = useLiveFleet();
  if (!fleet) return null;
  if (name === "battery") return <BatterySheet fleet={fleet} {...sheet} />;
  return name === "tags" ? (
    <TagFilterSheet fleet={fleet} {...sheet} />
  ) : (
    <FacetSheet name={name} fleet={fleet} {...sheet} />
  );
}

interface Props extends Pick<FilteredFleet, "lowBatteryCount" | "flaggedCount"> {
  matchCount: number;
  /** Given by the list, which has this one chip more than the map. */
  inViewCount?: number | undefined;
}

export const FilterChips = memo(function FilterChips({
  lowBatteryCount,
  flaggedCount,
  matchCount,
  inViewCount,
}: Props): ReactNode {
  const filters = useFilters();
  const inMapView = useFilterStore((state) => state.inMapView && inViewCount !== undefined);
  const [sheet, setSheet] = useState<SheetName | null>(null);

  function valuesChip(name: SheetName, title: string, chosen: string[]): ReactNode {
    const on = chosen.length > 0;
    return (
      <Chip
        opens
        label={on ? `${firstFew(chosen, 1)} ·` : title}
        on={on}
        count={on ? matchCount : undefined}
        onPress={() => setSheet(name)}
      />
    );
  }

  function facetChip(name: FacetName): ReactNode {
    return valuesChip(
      name,
      FACETS[name].title,
      filters[name].map((value) => lookOfValue(name, value).label),
    );
  }

  return (
    <>
      <ChipRow onClear={hasFilters(filters) || inMapView ? clearFilters : undefined}>
        <Chip
          label="Low battery"
          count={lowBatteryCount}
          on={filters.lowBattery}
          onPress={() => changeFilters({ lowBattery: !filters.lowBattery })}
        />
        <Chip
          label="Flagged"
          count={flaggedCount}
          on={filters.flagged}
          onPress={() => changeFilters({ flagged: !filters.flagged })}
        />
        {inViewCount !== undefined && (
          <Chip
            label="In map view"
            count={inViewCount}
            on={inMapView}
            onPress={() => useFilterStore.setState({ inMapView: !inMapView })}
          />
        )}
        {facetChip("states")}
        {facetChip("modes")}
        {valuesChip("battery", "Battery", filters.battery ? [describeRange(filters.battery)] : [])}
        {valuesChip("tags", "Tag", [
          ...filters.tags,
          ...filters.withoutTags.map((tag) => `not ${tag}`),
        ])}
        {facetChip("models")}
        {facetChip("seen")}
      </ChipRow>
      {sheet && (
        <OpenSheet
          name={sheet}
          filters={filters}
          matchCount={matchCount}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
});
