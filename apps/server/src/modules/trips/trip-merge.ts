import type { TripNotice } from "@kerbhound/domain/gateway";

import type { StoredTrip } from "./trips.repository.ts";

export function tripFrom(notice: TripNotice, vehicleId: string): StoredTrip {
  return {
    id: notice.id,
    vehicleId,
    startedAt: new Date(notice.startedAt).toISOString(),
    startLat: notice.startLat ?? null,
    startLng: notice.startLng ?? null,
    endedAt: notice.endedAt == null ? null : new Date(notice.endedAt).toISOString(),
    endLat: notice.endLat ?? null,
    endLng: notice.endLng ?? null,
    distanceKm: notice.distanceKm ?? null,
  };
}

/** An end outranks a start, whichever came first. The other only fills its blanks. */
export function mergeTrips(held: StoredTrip, sent: StoredTrip): StoredTrip {
  const [lead, other] = held.endedAt && !sent.endedAt ? [held, sent] : [sent, held];
  return {
    ...lead,
    startLat: lead.startLat ?? other.startLat,
    startLng: lead.startLng ?? other.startLng,
    endLat: lead.endLat ?? other.endLat,
    endLng: lead.endLng ?? other.endLng,
    distanceKm: lead.distanceKm ?? other.distanceKm,
  };
}
