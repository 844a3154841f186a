import { MINUTE_MS } from "@kerbhound/domain/durations";
import {
  releaseOutcomeSchema,
  reservationListSchema,
  reservationSchema,
  type ReleaseOutcome,
  type Reservation,
  type ReservationList,
} from "@kerbhound/domain/reservation";
import { useQueryClient } from "@tanstack/react-query";

import type { Call } from "../backend/backend";
import { isRefusal } from "../backend/call-failure";
import { pathTo } from "../backend/use-read";
import { useWrite, type Write } from "../backend/use-write";
import { refreshVehicles } from "../fleet/use-live-fleet";
import { inUnits } from "../format/quantities";
import { buzzOutcome } from "../receipts/haptics";
import { showReceipt, type Receipt } from "../receipts/receipt-store";
import { useUnits } from "../settings/preferences-store";
import { openSpot } from "./open-spot";
import { describeRelease, nameVehicles } from "./spot-wording";
import { refreshSpots } from "./use-spots";

function useHoldWrite<Input, Reply>(
  call: (input: Input) => Call<Reply>,
  receiptFor: (reply: Reply, input: Input) => Receipt,
  onDone?: () => void,
): Write<Input, Reply> {
  const client = useQueryClient();
  const units = useUnits();
  return useWrite({
    call,
    // Later than this, the first try's reply would no longer say how the hold stands.
    retryWithinMs: MINUTE_MS,
    onSuccess: (reply, input) => {
      const receipt = receiptFor(reply, input);
      showReceipt({ ...receipt, message: inUnits(receipt.message, units) });
      buzzOutcome(!receipt.failed);
      onDone?.();
    },
    // After a refusal too, since it means that the screen was out of date.
    onSettled: async (reply, error) => {
      if (reply || isRefusal(error))
        await Promise.all([refreshSpots(client), refreshVehicles(client)]);
    },
  });
}

export interface ReserveRequest {
  spotId: string;
  vehicleIds: string[];
}

export function useReserve(
  onReserved: () => void,
  { linksToSpot }: { linksToSpot: boolean },
): Write<ReserveRequest, ReservationList> {
  return useHoldWrite(
    ({ spotId, vehicleIds }: ReserveRequest) => ({
      path: pathTo("spots", spotId, "reservations"),
      body: { vehicleIds },
      reply: reservationListSchema,
    }),
    ({ items }, { spotId }) => ({
      message: `${nameVehicles(items.map(({ vehicleCode }) => vehicleCode))} reserved into ${items[0]?.spotName}`,
      ...(linksToSpot && { action: { label: "Open spot", onPress: () => openSpot(spotId) } }),
    }),
    onReserved,
  );
}

export function useRelease({ id }: Reservation): Write<void, Reservation> {
  return useHoldWrite<void, Reservation>(
    () => ({ path: pathTo("reservations", id, "release"), reply: reservationSchema }),
    (released) => describeRelease({ items: [released], reasons: {} }, []),
  );
}

export function useReleaseAll(spotId: string): Write<Reservation[], ReleaseOutcome> {
  return useHoldWrite(
    (holds: Reservation[]) => ({
      path: pathTo("spots", spotId, "release"),
      body: { reservationIds: holds.map(({ id }) => id) },
      reply: releaseOutcomeSchema,
    }),
    describeRelease,
  );
}

export function useCancelHold({ id }: Reservation): Write<void, Reservation> {
  return useHoldWrite<void, Reservation>(
    () => ({ path: pathTo("reservations", id, "cancel"), reply: reservationSchema }),
    ({ vehicleCode }) => ({ message: `Reservation for ${vehicleCode} cancelled` }),
  );
}
