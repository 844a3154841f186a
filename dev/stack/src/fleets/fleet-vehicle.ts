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
