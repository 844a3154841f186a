import type { Reservation } from "@kerbhound/domain/reservation";

import { useTicking } from "../backend/server-clock";
import { formatCountdown } from "../format/times";

/** "31:12", kept current. The phone's idea of the server's clock may lag the hold's first second. */
export function useTimeLeft({ createdAt, expiresAt }: Reservation): string {
  return useTicking((nowMs) =>
    formatCountdown(Date.parse(expiresAt) - Math.max(nowMs, Date.parse(createdAt))),
  );
}

/** Its status by the clock, so that a hold runs out on time even with no network. */
export function useStatusNow({ status, expiresAt }: Reservation): Reservation["status"] {
  return useTicking((nowMs) =>
    status === "held" && nowMs >= Date.parse(expiresAt) ? "expired" : status,
  );
}
