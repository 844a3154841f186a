import { countValues, type VehicleFilters } from "@kerbhound/domain/vehicle-filters";
import { useState, type ReactNode } from "react";

import { changeFilters } from "../../lib/filters/filter-store";
import { RowCard } from "../ui/card";
import { Column, Row } from "../ui/layout";
import { Notice } from "../ui/notice";
import { OptionRow } from "../ui/option-row";
import { TextField } from "../ui/text-field";
import { FilterSheet, type FilterSheetProps } from "./filter-sheet";

type BatteryRange = NonNullable<VehicleFilters["battery"]>;
type TypedRange = Record<keyof BatteryRange, string>;

const BANDS: BatteryRange[] = [
  { min: 0, max: 10 },
  { min: 11, max: 30 },
  { min: 31, max: 60 },
  { min: 61, max: 100 },
];

export function describeRange({ min, max }: BatteryRange): string {
  return `${min}–${max}%`;
}

function asTyped(range: BatteryRange | null): TypedRange {
  return { min: String(range?.min ?? ""), max: String(range?.max ?? "") };
}

/** An empty end is open. Gives the range, or what is wrong with it. */
function readRange(typed: TypedRange): BatteryRange | string {
  const ends = [typed.min.trim() || "0", typed.max.trim() || "100"];
  if (!ends.every((end) => /^\d+$/.test(end) && Number(end) <= 100))
    return "Use whole numbers from 0 to 100.";
  const range = { min: Number(ends[0]), max: Number(ends[1]) };
  return range.min <= range.max ? range : "From must not be more than To.";
}

export function BatterySheet({ fleet, filters, ...sheet }: FilterSheetProps): ReactNode {
  const [typed, setTyped] = useState(() => asTyped(filters.battery));
  const counts = countValues(fleet, { ...filters, battery: null }, ({ batteryPct }) =>
    batteryPct === null ? [] : [BANDS.find(({ max }) => batteryPct <= max)],
  );
  const reading = readRange(typed);

  function type(next: TypedRange): void {
    setTyped(next);
    const range = readRange(next);
    if (typeof range !== "string") changeFilters({ battery: next.min || next.max ? range : null });
  }

  return (
    <FilterSheet
      title="Battery"
      cleared={{ battery: null }}
      pinned={
        <Row>
          <Column grow>
            <TextField
              label="From %"
              placeholder="0"
              inputMode="numeric"
              value={typed.min}
              onChangeText={(min) => type({ ...typed, min })}
            />
          </Column>
          <Column grow>
            <TextField
              label="To %"
              placeholder="100"
              inputMode="numeric"
              value={typed.max}
              onChangeText={(max) => type({ ...typed, max })}
            />
          </Column>
        </Row>
      }
      {...sheet}
    >
      {typeof reading === "string" && <Notice tone="danger" message={reading} />}
      <RowCard>
        {BANDS.map((band) => (
          <OptionRow
            key={band.min}
            single
            label={describeRange(band)}
            count={counts.get(band) ?? 0}
            chosen={filters.battery?.min === band.min && filters.battery.max === band.max}
            onPress={() => type(asTyped(band))}
          />
        ))}
      </RowCard>
    </FilterSheet>
  );
}
