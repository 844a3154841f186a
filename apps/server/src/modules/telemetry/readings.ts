import type { DeviceReport } from "@kerbhound/domain/gateway";

import type { BinaryType } from "../../common/database/binary-array.ts";

interface ReadingColumn {
  field: Exclude<keyof DeviceReport, "deviceId" | "at">;
  name: string;
  type: BinaryType | "text";
}

/** Values that are reported together, and the column that dates them. */
interface Reading {
  time: string;
  columns: [ReadingColumn, ...ReadingColumn[]];
}

export const READINGS: Reading[] = [
  {
    time: "fix_at",
    columns: [
      { field: "lat", name: "lat", type: "float8" },
      { field: "lng", name: "lng", type: "float8" },
    ],
  },
  { time: "battery_at", columns: [{ field: "batteryPct", name: "battery_pct", type: "int2" }] },
  { time: "range_at", columns: [{ field: "rangeKm", name: "range_km", type: "float8" }] },
  { time: "signal_at", columns: [{ field: "signalDbm", name: "signal_dbm", type: "int2" }] },
  { time: "locked_at", columns: [{ field: "locked", name: "locked", type: "bool" }] },
  { time: "alarm_at", columns: [{ field: "alarmOn", name: "alarm_on", type: "bool" }] },
  { time: "headlight_at", columns: [{ field: "headlightOn", name: "headlight_on", type: "bool" }] },
  { time: "tipped_at", columns: [{ field: "tippedOver", name: "tipped_over", type: "bool" }] },
  { time: "firmware_at", columns: [{ field: "firmware", name: "firmware", type: "text" }] },
];
