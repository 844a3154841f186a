import { CANCEL_CAUSES } from "@kerbhound/domain/spot-rules";
import type { VehicleActivity } from "@kerbhound/domain/vehicle-detail";

import { describeTagChange } from "../jobs/job-wording";
import type { IconName } from "../theme/look";
import { ACTION_LOOKS, MODE_LOOKS } from "./vehicle-labels";

export function describeActivity({ kind, before, after }: VehicleActivity): {
  label: string;
  icon: IconName;
} {
  switch (kind) {
    case "command":
      return ACTION_LOOKS[after];
    case "mode":
      return {
        label:
          before === after
            ? `Kept in ${MODE_LOOKS[after].label.toLowerCase()} mode`
            : `${MODE_LOOKS[before].label} → ${MODE_LOOKS[after].label}`,
        icon: MODE_LOOKS[after].icon,
      };
    case "tags": {
      const added = after.filter((tag) => !before.includes(tag));
      const removed = before.filter((tag) => !after.includes(tag));
      return { label: describeTagChange(added, removed) || "Tags", icon: "pricetag-outline" };
    }
    case "device":
      return { label: "IoT unit replaced", icon: "hardware-chip-outline" };
    case "trip_closed":
      return { label: "Stuck trip closed", icon: "stop-circle-outline" };
    case "reserved":
      return { label: `Reserved into ${after}`, icon: "bookmark-outline" };
    case "released":
      return { label: `Released into ${after}`, icon: "golf-outline" };
    case "hold_cancelled":
      return {
        label: `Reservation for ${before} cancelled ${CANCEL_CAUSES[after]}`,
        icon: "close-circle-outline",
      };
  }
}

/** "Ring confirmed", "Lock failed: timed out". */
export function describeOutcome(command: VehicleActivity): string {
  const { label } = describeActivity(command);
  if (command.outcome === "failed") return `${label} failed: ${command.reason}`;
  return `${label} ${command.outcome === "ok" ? "confirmed" : "sent, waiting"}`;
}
