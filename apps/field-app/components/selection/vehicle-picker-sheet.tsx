import { MAX_JOB_VEHICLES } from "@kerbhound/domain/bulk-job";
import type { Position } from "@kerbhound/domain/geo";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import { useState, type ReactNode } from "react";

import { toggled } from "../../lib/filters/toggled";
import { useSteadyOrder } from "../../lib/filters/use-steady-order";
import { findVehicles } from "../../lib/fleet/find-vehicle";
import { useLiveFleet } from "../../lib/fleet/use-live-fleet";
import { useVehicleSearch } from "../../lib/fleet/use-vehicle-search";
import { countOf, formatCount } from "../../lib/format/quantities";
import { useMyPosition } from "../../lib/location/my-position";
import { buzzPick } from "../../lib/receipts/haptics";
import { useSelectedIds } from "../../lib/selection/selection-store";
import { MissingCodes } from "../search/missing-codes";
import { VehicleSearchBox } from "../search/vehicle-search-box";
import { Button } from "../ui/button";
import { GrowingRows } from "../ui/growing-rows";
import { Sheet } from "../ui/sheet";
import { AfterFleet } from "../vehicles/after-fleet";
import { noSuchCode, NoVehiclesYet } from "../vehicles/no-vehicles";
import { VehicleRow } from "../vehicles/vehicle-row";

interface Props {
  title: string;
  ids: readonly string[];
  onChange: (ids: string[]) => void;
  /** Vehicles nearest to this come first. By default it is the user's position. */
  near?: Position;
  noteOf?: (vehicle: LiveVehicle) => string | undefined;
  notice?: ReactNode;
  footer: ReactNode;
  onClose: () => void;
}

/** Picks vehicles for a form, by the map's own search or by taking over the map's selection. */
export function VehiclePickerSheet({ ids, onChange, near, noteOf, ...sheet }: Props): ReactNode {
  const fleet = useLiveFleet();
  const myPosition = useMyPosition();
  const from = near ?? myPosition;
  const [text, setText] = useState("");
  const result = useVehicleSearch(fleet, text);
  const { rows: nearest } = useSteadyOrder(
    fleet?.vehicles ?? [],
    from && { by: "distance", descending: false, from },
    "",
  );
  // Picks move to the top only between searches, never under a finger.
  const [leadingIds, setLeadingIds] = useState(ids);
  const offered = (result?.hits ?? nearest.filter(({ mode }) => mode !== "retired"))
    .slice(0, MAX_JOB_VEHICLES)
    .map(({ id }) => id);
  const rows = findVehicles(fleet, new Set(result ? offered : [...leadingIds, ...offered]));

  const selectedIds = useSelectedIds();
  const batch = (result?.hits.map(({ id }) => id) ?? [...selectedIds]).filter(
    (id) => !ids.includes(id),
  );
  const offersBatch =
    batch.length > (result ? 1 : 0) && ids.length + batch.length <= MAX_JOB_VEHICLES;

  function pick(picked: string[]): void {
    buzzPick();
    onChange(picked);
  }

  function addBatch(): void {
    pick([...ids, ...batch]);
    setLeadingIds([...ids, ...batch]);
  }

  function search(typed: string): void {
    setText(typed);
    setLeadingIds(ids);
  }

  return (
    <Sheet
      tall
      subtitle={`${countOf(ids.length, "vehicle")} picked`}
      pinned={<VehicleSearchBox scannable={false} value={text} onChangeText={search} />}
      {...sheet}
    >
      <MissingCodes codes={result?.missing ?? []} />
      {offersBatch && (
        <Button
          label={`Add ${formatCount(batch.length)} ${result ? "found" : "from your selection"}`}
          icon="checkbox-outline"
          onPress={addBatch}
        />
      )}
      {rows.length === 0 ? (
        <AfterFleet>{result ? noSuchCode : <NoVehiclesYet />}</AfterFleet>
      ) : (
        <GrowingRows items={rows} first={20}>
          {(vehicle) => {
            const onToggle = (): void => pick(toggled(ids, vehicle.id));
            return (
              <VehicleRow
                key={vehicle.id}
                vehicle={vehicle}
                note={noteOf?.(vehicle)}
                tick={{ ticked: ids.includes(vehicle.id), onToggle }}
                onPress={onToggle}
              />
            );
          }}
        </GrowingRows>
      )}
    </Sheet>
  );
}
