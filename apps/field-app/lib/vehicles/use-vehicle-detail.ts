import { vehicleSchema, type Vehicle, type VehicleEdit } from "@kerbhound/domain/vehicle";
import {
  vehicleDetailSchema,
  type TripClosure,
  type VehicleDetail,
} from "@kerbhound/domain/vehicle-detail";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { isRefusal } from "../backend/call-failure";
import { pathTo, untilRefused, useRead } from "../backend/use-read";
import { useWrite, type Write } from "../backend/use-write";
import { POLL_MS } from "../fleet/use-fleet-polling";
import { refreshVehicles } from "../fleet/use-live-fleet";

export function useVehicleDetail(id: string): UseQueryResult<VehicleDetail> {
  return useRead(
    { path: pathTo("vehicles", id), reply: vehicleDetailSchema },
    { refetchInterval: untilRefused(POLL_MS) },
  );
}

/** Reloads after a refusal too, so that the user retries on what is true now. */
function useReloadAfterAnswer(): (
  vehicle: Vehicle | undefined,
  error: Error | null,
) => Promise<void> | undefined {
  const client = useQueryClient();
  return (vehicle, error) => (vehicle || isRefusal(error) ? refreshVehicles(client) : undefined);
}

export function useEditVehicle(id: string): Write<VehicleEdit, Vehicle> {
  return useWrite({
    call: (body: VehicleEdit) => ({
      method: "PATCH",
      path: pathTo("vehicles", id),
      body,
      reply: vehicleSchema,
    }),
    onSettled: useReloadAfterAnswer(),
  });
}

export function useCloseTrip(id: string, onSuccess: () => void): Write<TripClosure, Vehicle> {
  return useWrite({
    call: (body: TripClosure) => ({
      path: pathTo("vehicles", id, "close-trip"),
      body,
      reply: vehicleSchema,
    }),
    onSuccess,
    onSettled: useReloadAfterAnswer(),
  });
}
