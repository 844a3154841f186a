/** A vehicle as a fleet begins with it: what the gateway registers, and its first report. */
export interface FleetVehicle {
  deviceId: string;
  code: string;
  model: string;
  at: string;
  lat: number | null;
  lng: number | null;
  batteryPct: number | null;
  rangeKm: number | null;
}

export function codeOfSerial(serial: number): string {
  return `V-${String(serial).padStart(4, "0")}`;
}

/** Zero for a code of another form, such as one that was imported later. */
export function serialOfCode(code: string): number {
  return Number(/^V-([0-9]+)$/.exec(code)?.[1] ?? 0);
}
