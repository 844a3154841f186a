import type { JobWork } from "@kerbhound/domain/bulk-job";
import { FAILURE_REASONS, refusalOf } from "@kerbhound/domain/job-rules";
import { changeTags } from "@kerbhound/domain/tags";

import type { ReversibleEdit } from "../activity/activity.repository.ts";
import type { WantedEdit } from "../vehicles/vehicle-edits.service.ts";
import type { TargetVehicle } from "../vehicles/vehicles.repository.ts";

export type EditWork = Exclude<JobWork, { kind: "hardware" }>;

export function editFor(work: EditWork, vehicle: TargetVehicle): WantedEdit {
  if (work.kind === "mode") return { vehicle, mode: work.payload.mode };
  const tags = changeTags(vehicle.tags, work.payload);
  return { vehicle, tags, refusal: refusalOf(work, vehicle) };
}

export function reverse(edit: ReversibleEdit, vehicle: TargetVehicle): WantedEdit {
  const editedSince = edit.setAgain || vehicle.version !== edit.version;
  const refusal = editedSince ? FAILURE_REASONS.changedSince : undefined;
  return edit.kind === "tags"
    ? { vehicle, refusal, tags: edit.before }
    : { vehicle, refusal, mode: edit.before, spotId: edit.leftSpotId ?? vehicle.spotId };
}
