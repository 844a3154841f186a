import type { Spot, SpotDetail, SpotEdit, SpotFields } from "@kerbhound/domain/spot";
import { isInSpot } from "@kerbhound/domain/spot-rules";
import { Injectable } from "@nestjs/common";

import { notFound } from "../../common/errors/refusal.ts";
import { ReservationsRepository } from "../holds/reservations.repository.ts";
import { SpotsRepository, type StoredSpot } from "./spots.repository.ts";

const ENDED_RESERVATIONS_SHOWN = 20;

function counted({ heldIds, released, ...fields }: StoredSpot): {
  spot: Spot;
  presentIds: string[];
} {
  const presentIds = (released ?? [])
    .filter(([, lat, lng]) => isInSpot(fields, { lat, lng }))
    .map(([id]) => id);
  const spot = Object.assign(fields, {
    reservedCount: heldIds?.length ?? 0,
    presentCount: presentIds.length,
    inUseCount: heldIds ? new Set([...heldIds, ...presentIds]).size : presentIds.length,
  });
  return { spot, presentIds };
}

@Injectable()
export class SpotsService {
  constructor(
    private readonly spots: SpotsRepository,
    private readonly reservations: ReservationsRepository,
  ) {}

  async list(fleetId: string): Promise<Spot[]> {
    return (await this.spots.all(fleetId)).map((stored) => counted(stored).spot);
  }

  async get(fleetId: string, id: string): Promise<Spot> {
    return counted(await this.stored(fleetId, id)).spot;
  }

  async detail(fleetId: string, id: string): Promise<SpotDetail> {
    const { spot, presentIds } = counted(await this.stored(fleetId, id));
    const limit = spot.reservedCount + ENDED_RESERVATIONS_SHOWN;
    const reservations = await this.reservations.latestAt(fleetId, id, limit);
    return { ...spot, presentIds, reservations };
  }

  async create(fleetId: string, fields: SpotFields): Promise<Spot> {
    const { id } = await this.spots.add(fleetId, fields);
    return this.get(fleetId, id);
  }

  async edit(fleetId: string, id: string, edit: SpotEdit): Promise<Spot> {
    await this.spots.edit(fleetId, id, edit);
    return this.get(fleetId, id);
  }

  private async stored(fleetId: string, id: string): Promise<StoredSpot> {
    const stored = await this.spots.find(fleetId, id);
    if (!stored) throw notFound("Spot");
    return stored;
  }
}
