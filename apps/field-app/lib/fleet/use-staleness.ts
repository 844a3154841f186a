import { SECOND_MS } from "@kerbhound/domain/durations";
import type { LiveFleet } from "@kerbhound/domain/live-fleet";

import { useTicking } from "../backend/server-clock";
import { formatAge } from "../format/times";

const STALE_AFTER_MS = 10 * SECOND_MS;

/** "Last update 12 s ago", or null while the fleet is fresh. */
export function useStaleness({ serverTimeMs }: LiveFleet): string | null {
  return useTicking((nowMs) =>
    nowMs - serverTimeMs > STALE_AFTER_MS ? `Last update ${formatAge(serverTimeMs, nowMs)}` : null,
  );
}
