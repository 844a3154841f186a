import { normaliseTag } from "@kerbhound/domain/tags";
import { countValues } from "@kerbhound/domain/vehicle-filters";
import { useMemo, useState, type ReactNode } from "react";

import { changeFilters } from "../../lib/filters/filter-store";
import { countOf } from "../../lib/format/quantities";
import { inNameOrder } from "../../lib/lists/names";
import { TagChoiceRows } from "../tags/tag-choice-rows";
import { BlankSlate } from "../ui/blank-slate";
import { SearchBox } from "../ui/search-box";
import { FilterSheet, type FilterSheetProps } from "./filter-sheet";

const NO_TAG_FILTER = { tags: [], withoutTags: [] };
const FEW_ENOUGH_TO_SCAN = 8;

export function TagFilterSheet({ fleet, filters, ...sheet }: FilterSheetProps): ReactNode {
  const [typed, setTyped] = useState("");
  const counts = useMemo(
    () => countValues(fleet, { ...filters, ...NO_TAG_FILTER }, ({ tags }) => tags),
    [fleet, filters],
  );
  const allTags = useMemo(
    () => inNameOrder([...counts.keys(), ...filters.tags, ...filters.withoutTags]),
    [counts, filters],
  );
  const sought = normaliseTag(typed);
  const tags = allTags.filter((tag) => tag.includes(sought));
  return (
    <FilterSheet
      title="Tag"
      cleared={NO_TAG_FILTER}
      pinned={
        allTags.length > FEW_ENOUGH_TO_SCAN && (
          <SearchBox placeholder="Find a tag" value={typed} onChangeText={setTyped} />
        )
      }
      {...sheet}
    >
      <TagChoiceRows
        tags={tags}
        noteOf={(tag) => countOf(counts.get(tag) ?? 0, "vehicle")}
        labels={["With", "Without"]}
        choice={[filters.tags, filters.withoutTags]}
        onChange={([withTags, withoutTags]) => changeFilters({ tags: withTags, withoutTags })}
      />
      {tags.length === 0 && (
        <BlankSlate
          icon="pricetag-outline"
          title={sought ? "No such tag" : "No tags yet"}
          message="To tag vehicles, select them and open Actions."
        />
      )}
    </FilterSheet>
  );
}
