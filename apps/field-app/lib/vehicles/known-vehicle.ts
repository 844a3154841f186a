import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { VehicleDetail } from "@kerbhound/domain/vehicle-detail";

/** What is known of a vehicle from either the live fleet or its own record. */
export type KnownVehicle = Pick<LiveVehicle, keyof LiveVehicle & keyof VehicleDetail>;
