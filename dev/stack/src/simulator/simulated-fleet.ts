import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@kerbhound/domain/durations";
import type { ClaimedCommand, CommandAnswer } from "@kerbhound/domain/gateway";
import type { Vehicle } from "@kerbhound/domain/vehicle";
import { isLowBattery } from "@kerbhound/domain/vehicle-state";

import { LOW_BATTERY_PCT, LOW_BATTERY_SHARE } from "../fleets/chicago-fleet.ts";
import type { SeededRandom } from "../fleets/random.ts";
import { carryOut, deliveryDelayMs } from "./command-rules.ts";
import { deviceOf, drain, reportOf, type SimulatedDevice } from "./device.ts";
import type { SentReport, SentTrip } from "./gateway-link.ts";
import { PARKED, planRide, RIDDEN, rideOn } from "./rides.ts";
import { circulates, type Trait } from "./traits.ts";

const RIDING_SHARE = 0.025;
const MOST_RIDES = 500;
const LEAST_PCT_TO_RENT = 15;
const PARKED_DRAIN_PCT_PER_MS = 0.3 / HOUR_MS;
const HEARTBEATS_PER_SECOND = 100;

interface Outbox {
  trips: SentTrip[];
  reports: SentReport[];
  answers: CommandAnswer[];
}

/** What the vehicles do. It has no clock or network of its own: what it would send waits here. */
export class SimulatedFleet {
  private devices = new Map<string, SimulatedDevice>();
  private reporting: SimulatedDevice[] = [];
  private riding: SimulatedDevice[] = [];
  private travelling: { command: ClaimedCommand; device: SimulatedDevice; dueMs: number }[] = [];
  private heartbeats = 0;
  private outbox: Outbox = { trips: [], reports: [], answers: [] };

  constructor(
    private readonly traitOf: (code: string) => Trait,
    private readonly random: SeededRandom,
  ) {}

  /** Takes the server's list. Rides begin only here, when modes and holds are freshly known. */
  follow(vehicles: Vehicle[], nowMs: number): void {
    const devices = vehicles.map((vehicle) => {
      const known = this.devices.get(vehicle.deviceId);
      if (known) return Object.assign(known, { vehicle });
      const device = deviceOf(vehicle, this.traitOf(vehicle.code));
      if (!device.silent) this.report(device);
      return device;
    });
    this.devices = new Map(devices.map((device) => [device.vehicle.deviceId, device]));
    this.reporting = devices.filter(({ silent }) => !silent);
    this.riding = devices.filter(({ ride }) => ride);

    const forRent = this.reporting.filter(
      ({ trait, ride, vehicle }) =>
        circulates(trait) && !ride && vehicle.mode === "live" && vehicle.state === "available",
    );
    this.swapBatteries(forRent);
    this.beginRides(forRent, nowMs);
  }

  /** Ridden vehicles report at every step, and parked ones in turn. */
  move(elapsedMs: number, nowMs: number): void {
    for (const device of this.riding) {
      const ended = rideOn(device, elapsedMs / SECOND_MS, nowMs);
      if (ended) this.outbox.trips.push(ended);
      this.report(device, ended ? PARKED : {});
    }
    this.riding = this.riding.filter(({ ride }) => ride);

    const count = this.reporting.length;
    const unhurriedMs = (count / HEARTBEATS_PER_SECOND) * SECOND_MS;
    const roundMs = Math.min(Math.max(unhurriedMs, MINUTE_MS), 5 * MINUTE_MS);
    const first = Math.ceil(this.heartbeats);
    this.heartbeats += count * Math.min(1, elapsedMs / roundMs);
    for (let turn = first; turn < this.heartbeats; turn++) {
      const device = this.reporting[turn % count];
      if (!device || device.ride) continue;
      if (circulates(device.trait)) drain(device, roundMs * PARKED_DRAIN_PCT_PER_MS);
      this.report(device);
    }
  }

  dispatch(commands: ClaimedCommand[], nowMs: number): void {
    for (const command of commands) {
      const device = this.devices.get(command.deviceId);
      const delayMs = device ? deliveryDelayMs(device, this.random) : null;
      if (!device || delayMs === null) continue;
      // A command never overtakes an earlier one to the same vehicle.
      const aheadMs = this.travelling.findLast((other) => other.device === device)?.dueMs ?? 0;
      this.travelling.push({ command, device, dueMs: Math.max(aheadMs, nowMs + delayMs) });
    }
  }

  deliverCommands(nowMs: number): void {
    for (const { command, device, dueMs } of this.travelling) {
      const outcome = dueMs <= nowMs ? carryOut(command, device, nowMs) : null;
      if (outcome?.report) this.outbox.reports.push(outcome.report);
      if (outcome) this.outbox.answers.push(outcome.answer);
    }
    this.travelling = this.travelling.filter(({ dueMs }) => dueMs > nowMs);
  }

  takeOutbox(): Outbox {
    const { outbox } = this;
    this.outbox = { trips: [], reports: [], answers: [] };
    return outbox;
  }

  private report(device: SimulatedDevice, changes: Partial<SentReport> = {}): void {
    this.outbox.reports.push({ ...reportOf(device, this.random), ...changes });
  }

  /** Stands for the crews out on the streets, who keep pace with the drain and no more. */
  private swapBatteries(forRent: SimulatedDevice[]): void {
    const isLow = ({ chargePct }: SimulatedDevice): boolean =>
      isLowBattery(chargePct && Math.round(chargePct), LOW_BATTERY_PCT);
    const lowCount = [...this.devices.values()].filter(isLow).length;
    const excess = lowCount - Math.ceil(this.devices.size * LOW_BATTERY_SHARE);
    for (const device of this.random.sample(forRent.filter(isLow), excess)) {
      device.chargePct = this.random.integer(94, 100);
      this.report(device);
    }
  }

  private beginRides(forRent: SimulatedDevice[], nowMs: number): void {
    const wanted = Math.min(MOST_RIDES, Math.ceil(this.devices.size * RIDING_SHARE));
    const charged = forRent.filter(({ chargePct }) => (chargePct ?? 0) >= LEAST_PCT_TO_RENT);
    for (const device of this.random.sample(charged, wanted - this.riding.length)) {
      device.ride = planRide(device, nowMs, this.random);
      if (!device.ride) continue;
      this.riding.push(device);
      this.outbox.trips.push(device.ride.trip);
      this.report(device, RIDDEN);
    }
  }
}
