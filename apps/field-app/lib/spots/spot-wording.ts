import type { ReleaseOutcome, Reservation } from "@kerbhound/domain/reservation";
import type { Spot } from "@kerbhound/domain/spot";
import { CANCEL_CAUSES, freeSlots, SPOT_FULL } from "@kerbhound/domain/spot-rules";

import { countOf, dotted, formatDistance, type Units } from "../format/quantities";
import type { Receipt } from "../receipts/receipt-store";
import type { Look } from "../theme/look";

export const RESERVATION_LOOKS: Record<Reservation["status"], Omit<Look, "icon">> = {
  held: { label: "Held", tone: "warning" },
  released: { label: "Released", tone: "success" },
  expired: { label: "Expired", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

/** "3/10". */
export function fillOf({ inUseCount, capacity }: Spot): string {
  return `${inUseCount}/${capacity}`;
}

export function describeRoom(spot: Spot): string {
  if (!spot.active) return "Inactive";
  return freeSlots(spot) > 0 ? `${countOf(freeSlots(spot), "slot")} free` : SPOT_FULL;
}

/** In metres it is the very figure that the supervisor set, which a distance would round. */
export function describeRadius({ radiusM }: Spot, units: Units): string {
  return `Radius ${units === "metric" ? `${radiusM} m` : formatDistance(radiusM, units)}`;
}

/** The code of one vehicle, or else their number. */
export function nameVehicles(codes: readonly string[]): string {
  return codes.length === 1 ? codes[0]! : countOf(codes.length, "vehicle");
}

export function describeEnding(ended: Reservation, moment: (at: string) => string): string {
  const { releasedAt, cancelledAt, expiresAt, cancelReason } = ended;
  const how = cancelReason
    ? `Ended ${CANCEL_CAUSES[cancelReason]}`
    : releasedAt
      ? "Placed"
      : "Slot freed";
  return dotted(how, moment(releasedAt ?? cancelledAt ?? expiresAt));
}

export function describeRelease({ items, reasons }: ReleaseOutcome, asked: Reservation[]): Receipt {
  const refused = asked.find(({ id }) => reasons[id]);
  if (!refused) {
    const subject = nameVehicles(items.map(({ vehicleCode }) => vehicleCode));
    return { message: `${subject} released and live` };
  }
  return {
    message: `Released ${items.length} of ${asked.length}. ${refused.vehicleCode}: ${reasons[refused.id]}`,
    failed: true,
  };
}
