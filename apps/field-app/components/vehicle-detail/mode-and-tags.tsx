import { judgeWork } from "@kerbhound/domain/job-rules";
import { changeTags } from "@kerbhound/domain/tags";
import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { describeTagChange } from "../../lib/jobs/job-wording";
import type { KnownVehicle } from "../../lib/vehicles/known-vehicle";
import { EMPTY_TAG_DRAFT, readTagDraft } from "../../lib/vehicles/tag-draft";
import { MODE_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { TagChanger } from "../tags/tag-changer";
import { Notice } from "../ui/notice";
import { Tile } from "../ui/tile";
import { ModeTiles } from "../vehicles/mode-tiles";
import { VehicleEditSheet, type EditSheetProps } from "./vehicle-edit-sheet";

function ModeSheet({ vehicle, onClose }: EditSheetProps): ReactNode {
  const [mode, setMode] = useState(vehicle.mode);
  return (
    <VehicleEditSheet
      title="Change mode"
      subtitle={`${vehicle.code} is in ${MODE_LOOKS[vehicle.mode].label.toLowerCase()} mode`}
      vehicle={vehicle}
      work={{ kind: "mode", payload: { mode } }}
      edit={{ mode }}
      receipt={`${vehicle.code} is now in ${MODE_LOOKS[mode].label.toLowerCase()} mode`}
      onClose={onClose}
    >
      <ModeTiles
        chosen={mode}
        onChoose={setMode}
        isRefused={(option) =>
          judgeWork({ kind: "mode", payload: { mode: option } }, vehicle).outcome === "refuse"
        }
      />
      {vehicle.inTrip && (
        <Notice tone="info" message="In a trip, so it cannot be stored or retired." />
      )}
    </VehicleEditSheet>
  );
}

function TagSheet({ vehicle, onClose }: EditSheetProps): ReactNode {
  const [draft, setDraft] = useState(EMPTY_TAG_DRAFT);
  const { change = EMPTY_TAG_DRAFT } = readTagDraft(draft);
  return (
    <VehicleEditSheet
      tall
      title="Edit tags"
      subtitle={describeTagChange(change.add, change.remove) || vehicle.code}
      vehicle={vehicle}
      work={{ kind: "tags", payload: change }}
      edit={{ tags: changeTags(vehicle.tags, change) }}
      receipt={`Tags of ${vehicle.code} saved`}
      onClose={onClose}
    >
      <TagChanger vehicles={[vehicle]} draft={draft} onChange={setDraft} />
    </VehicleEditSheet>
  );
}

export function ModeAndTags({ vehicle }: { vehicle: KnownVehicle }): ReactNode {
  const offline = useOffline();
  const [editing, setEditing] = useState<"mode" | "tags" | null>(null);
  const close = (): void => setEditing(null);
  return (
    <>
      <Tile
        label="Mode"
        icon="swap-horizontal-outline"
        narrow
        disabled={offline}
        onPress={() => setEditing("mode")}
      />
      <Tile
        label="Tags"
        icon="pricetag-outline"
        narrow
        disabled={offline}
        onPress={() => setEditing("tags")}
      />
      {editing === "mode" && <ModeSheet vehicle={vehicle} onClose={close} />}
      {editing === "tags" && <TagSheet vehicle={vehicle} onClose={close} />}
    </>
  );
}
