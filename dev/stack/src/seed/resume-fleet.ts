import { HOUR_MS, SECOND_MS } from "@kerbhound/domain/durations";

import { GatewayLink, isoTime } from "../simulator/gateway-link.ts";
import { sendHistory } from "../simulator/history.ts";
import { PARKED, tripEnded, TYPICAL_METRES_PER_SECOND } from "../simulator/rides.ts";
import type { Backend } from "./backend.ts";
import type { DevDatabase, FinishedSeed } from "./dev-database.ts";
import { isInChicago } from "./fleet-plan.ts";

/** Longer than a hold lasts, so that no invented trip cancels one. */
const LEAST_GAP_TO_FILL_MS = HOUR_MS;

/** Ends the rides that the last run left under way, and fills in the riding since then. */
export async function resumeFleet(
  backend: Backend,
  database: DevDatabase,
  { fleetId, gatewayKey, source }: FinishedSeed,
): Promise<{ fleetId: string; gateway: GatewayLink }> {
  const gateway = new GatewayLink(backend.callerWith(gatewayKey));

  const open = await database.openTrips();
  await gateway.send(
    "reports",
    // Just after its last report, which still has to tell when the last run stopped.
    open.map(({ deviceId, seenAt }) => ({
      deviceId,
      at: isoTime(seenAt.getTime() + 1),
      ...PARKED,
    })),
  );
  await gateway.send(
    "trips",
    open.map(({ id, deviceId, startedAt, seenAt, ...end }) => {
      const seconds = (seenAt.getTime() - startedAt.getTime()) / SECOND_MS;
      const trip = { id, deviceId, startedAt: startedAt.toISOString() };
      return tripEnded(trip, end, seenAt.getTime(), seconds * TYPICAL_METRES_PER_SECOND);
    }),
  );

  const stoppedMs = await database.lastReportMs();
  if (isInChicago(source) && Date.now() - stoppedMs > LEAST_GAP_TO_FILL_MS) {
    await sendHistory(gateway, await gateway.listVehicles(), stoppedMs);
  }
  return { fleetId, gateway };
}
