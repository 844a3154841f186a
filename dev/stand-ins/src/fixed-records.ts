import type { StampedVehicle } from "@kerbhound/domain/feed-encode";
import type { Me } from "@kerbhound/domain/me";
import type { VehicleDetail } from "@kerbhound/domain/vehicle-detail";
import { deriveState } from "@kerbhound/domain/vehicle-state";

export const FIXED_NOW = "2027-01-08T08:00:00.000Z";

function fixedId(serial: number): string {
  return `00000000-0000-4000-8000-${String(serial).padStart(12, "0")}`;
}

export const FIXED_ME: Me = {
  operator: {
    id: fixedId(901),
    authId: fixedId(902),
    fleetId: fixedId(900),
    role: "supervisor",
    displayName: "Renata Kowalski",
    email: "supervisor@example.com",
    createdAt: FIXED_NOW,
  },
  fleet: {
    id: fixedId(900),
    name: "Lakeshore Scooters",
    timezone: "America/Chicago",
    batteryLowPct: 20,
    offlineAfterMin: 10,
    idleAfterHours: 48,
  },
  pushToken: null,
  notifications: {
    demand_gap: true,
    low_battery_cluster: true,
    idle_too_long: true,
    damage_suspected: true,
    misparked: true,
  },
};

/** V-0041 to V-0043, a block apart from south to north. V-0042 is at 12%. */
export function fixedVehicles(): StampedVehicle[] {
  return [80, 12, 55].map((batteryPct, index) => ({
    key: index + 1,
    id: fixedId(41 + index),
    code: `V-00${41 + index}`,
    deviceId: `86107704000407${index}`,
    model: "Max G30",
    mode: "live",
    tags: [],
    flags: [],
    spotId: null,
    version: 1,
    heldUntilMs: null,
    batteryPct,
    lat: 41.892 + index / 1000,
    lng: -87.634,
    lastSeenMs: Date.parse(FIXED_NOW),
    inTrip: false,
    alarmOn: false,
    recordStamp: 1,
    moveStamp: 1,
  }));
}

export function detailOf(vehicle: StampedVehicle): VehicleDetail {
  return {
    ...vehicle,
    fleetId: FIXED_ME.fleet.id,
    tags: [...vehicle.tags],
    state: deriveState(vehicle, Date.parse(FIXED_NOW), FIXED_ME.fleet.offlineAfterMin),
    rangeKm: 4.8,
    fixAt: FIXED_NOW,
    lastSeenAt: FIXED_NOW,
    hardware: {
      vehicleId: vehicle.id,
      locked: true,
      iotOnline: true,
      signalDbm: -71,
      alarmOn: false,
      headlightOn: false,
      tippedOver: false,
      firmware: "4.12.1",
      updatedAt: FIXED_NOW,
    },
    trips: [],
    tasks: [],
    insights: [],
    activity: [],
    lastCommand: null,
    hold: null,
  };
}
