import { MAX_JOB_VEHICLES } from "@kerbhound/domain/bulk-job";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import { sortVehicles } from "@kerbhound/domain/vehicle-order";
import { z } from "zod";

import { usePositionStore } from "../location/my-position";
import { useMapStore } from "../map/map-store";
import { useStoreInView } from "../navigation/use-store-in-view";
import { buzzPick } from "../receipts/haptics";
import { showReceipt } from "../receipts/receipt-store";
import { createSessionBoundStore } from "../session/session-store";

interface SelectionState {
  ids: ReadonlySet<string>;
  /** A pick that did not fit, waiting for the user to take the nearest or none. */
  overflow: readonly LiveVehicle[] | null;
  sheet: "review" | "actions" | null;
}

export const savedSelectionSchema = z.object({
  ids: z.codec(z.array(z.string()).max(MAX_JOB_VEHICLES), z.set(z.string()), {
    decode: (ids) => new Set(ids),
    encode: (ids) => [...ids],
  }),
});

/** One selection serves the map, the list and the scanner. It holds ids, so polls cannot disturb it. */
export const useSelectionStore = createSessionBoundStore<SelectionState>({
  ids: new Set(),
  overflow: null,
  sheet: null,
});

export function useSelectedIds(): ReadonlySet<string> {
  return useStoreInView(useSelectionStore, ({ ids }) => ids);
}

export function useIsSelected(id: string): boolean {
  return useStoreInView(useSelectionStore, ({ ids }) => ids.has(id));
}

export function showSelectionSheet(sheet: SelectionState["sheet"]): void {
  useSelectionStore.setState({ sheet });
}

export function replaceSelection(ids: readonly string[]): void {
  useSelectionStore.setState({
    ids: new Set(ids),
    overflow: null,
    ...(ids.length === 0 && { sheet: null }),
  });
  buzzPick();
}

export function clearSelection(): void {
  replaceSelection([]);
}

/** For the button and the back gesture, where one slip of a glove would cost a long pick. */
export function clearSelectionWithUndo(): void {
  const ids = [...useSelectionStore.getState().ids];
  clearSelection();
  if (ids.length < 2) return;
  showReceipt({
    message: `Selection of ${ids.length} cleared`,
    action: { label: "Undo", onPress: () => replaceSelection(ids) },
  });
}

export function deselect(ids: readonly string[]): void {
  const leaving = new Set(ids);
  replaceSelection([...useSelectionStore.getState().ids].filter((id) => !leaving.has(id)));
}

function notYetSelected(vehicles: readonly LiveVehicle[]): LiveVehicle[] {
  const { ids } = useSelectionStore.getState();
  return vehicles.filter(({ id }) => !ids.has(id));
}

/** Adds all of the vehicles or, if they do not fit, asks. A pick is never cut silently. */
export function select(vehicles: readonly LiveVehicle[]): void {
  const { ids } = useSelectionStore.getState();
  const added = notYetSelected(vehicles);
  if (ids.size + added.length > MAX_JOB_VEHICLES)
    useSelectionStore.setState({ overflow: vehicles });
  else replaceSelection([...ids, ...added.map(({ id }) => id)]);
}

/** Fills the selection with those nearest to the user, else to the middle of the map. */
export function selectNearest(vehicles: readonly LiveVehicle[]): void {
  const from = usePositionStore.getState().position ?? useMapStore.getState().camera;
  const added = notYetSelected(vehicles);
  const nearestFirst = from
    ? sortVehicles(added, { by: "distance", descending: false, from })
    : added;
  select(nearestFirst.slice(0, MAX_JOB_VEHICLES - useSelectionStore.getState().ids.size));
}

/** Selects the vehicles, or lets them go if all of them are selected already. */
export function toggleSelected(vehicles: readonly LiveVehicle[]): void {
  if (notYetSelected(vehicles).length > 0) return select(vehicles);
  deselect(vehicles.map(({ id }) => id));
}
