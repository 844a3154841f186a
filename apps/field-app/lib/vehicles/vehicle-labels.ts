import type { HardwareAction } from "@kerbhound/domain/bulk-job";
import type { InsightKind } from "@kerbhound/domain/insight";
import type { VehicleMode, VehicleState } from "@kerbhound/domain/vehicle";

import type { IconName, Look } from "../theme/look";

export const STATE_LOOKS: Record<VehicleState, Look> = {
  available: { label: "Available", tone: "success", icon: "flash" },
  in_trip: { label: "In trip", tone: "info", icon: "navigate" },
  reserved: { label: "Reserved", tone: "warning", icon: "bookmark" },
  alarm: { label: "Alarm", tone: "danger", icon: "warning" },
  offline: { label: "Offline", tone: "neutral", icon: "cloud-offline" },
};

export const MODE_LOOKS: Record<VehicleMode, Look> = {
  live: { label: "Live", tone: "brand", icon: "radio-outline" },
  maintenance: { label: "Maintenance", tone: "warning", icon: "construct-outline" },
  collect: { label: "Collect", tone: "warning", icon: "cube-outline" },
  storage: { label: "Storage", tone: "neutral", icon: "archive-outline" },
  retired: { label: "Retired", tone: "neutral", icon: "ban-outline" },
};

/** `label` fits a tile; `verb` goes before a code or a count. */
export const ACTION_LOOKS: Record<HardwareAction, { label: string; verb: string; icon: IconName }> =
  {
    lock: { label: "Lock", verb: "Lock", icon: "lock-closed-outline" },
    unlock: { label: "Unlock", verb: "Unlock", icon: "lock-open-outline" },
    ring: { label: "Ring", verb: "Ring", icon: "volume-high-outline" },
    headlight_on: { label: "Light on", verb: "Light on for", icon: "flashlight" },
    headlight_off: { label: "Light off", verb: "Light off for", icon: "flashlight-outline" },
    reboot: { label: "Reboot IoT", verb: "Reboot", icon: "refresh-outline" },
    open_battery: { label: "Battery lid", verb: "Open battery of", icon: "battery-half-outline" },
  };

export const FLAG_LOOKS: Record<InsightKind, Look> = {
  demand_gap: { label: "Demand gap", tone: "brand", icon: "trending-up-outline" },
  low_battery_cluster: {
    label: "Low battery cluster",
    tone: "warning",
    icon: "battery-dead-outline",
  },
  idle_too_long: { label: "Idle too long", tone: "warning", icon: "hourglass-outline" },
  damage_suspected: { label: "Damage suspected", tone: "danger", icon: "bandage-outline" },
  misparked: { label: "Misparked", tone: "info", icon: "trail-sign-outline" },
};
