import type { ReactNode } from "react";

import { FACETS, facetValues, lookOfValue, type FacetName } from "../../lib/filters/facets";
import { changeFilters } from "../../lib/filters/filter-store";
import { toggled } from "../../lib/filters/toggled";
import { RowCard } from "../ui/card";
import { OptionRow } from "../ui/option-row";
import { FilterSheet, type FilterSheetProps } from "./filter-sheet";

export function FacetSheet({
  name,
  fleet,
  filters,
  ...sheet
}: FilterSheetProps & { name: FacetName }): ReactNode {
  const chosen: string[] = filters[name];
  return (
    <FilterSheet title={FACETS[name].title} cleared={{ [name]: [] }} {...sheet}>
      <RowCard>
        {facetValues(name, fleet, filters).map(({ value, count }) => (
          <OptionRow
            key={value}
            {...lookOfValue(name, value)}
            count={count}
            chosen={chosen.includes(value)}
            onPress={() => changeFilters({ [name]: toggled(chosen, value) })}
          />
        ))}
      </RowCard>
    </FilterSheet>
  );
}
