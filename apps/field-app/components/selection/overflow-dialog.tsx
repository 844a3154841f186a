import { MAX_JOB_VEHICLES } from "@kerbhound/domain/bulk-job";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";

import { countOf } from "../../lib/format/quantities";
import { useMyPosition } from "../../lib/location/my-position";
import {
  selectNearest,
  useSelectedIds,
  useSelectionStore,
} from "../../lib/selection/selection-store";
import { QuestionDialog } from "../ui/question-dialog";

const LIMIT = `One job takes up to ${MAX_JOB_VEHICLES} vehicles`;

export function OverflowDialog({ vehicles }: { vehicles: readonly LiveVehicle[] }): ReactNode {
  const { size } = useSelectedIds();
  const from = useMyPosition() ? "you" : "the middle of the map";
  const room = MAX_JOB_VEHICLES - size;
  const cancel = (): void => useSelectionStore.setState({ overflow: null });

  return room > 0 ? (
    <QuestionDialog
      title={`${countOf(vehicles.length, "vehicle")} match`}
      message={`${LIMIT}${size > 0 ? `, and you have selected ${size} already` : ""}. You can take the ${room} nearest to ${from}.`}
      confirm={{ label: `Select nearest ${room}`, onPress: () => selectNearest(vehicles) }}
      onCancel={cancel}
    />
  ) : (
    <QuestionDialog
      title="The selection is full"
      message={`${LIMIT}. Send these first, or leave some out.`}
      confirm={{
        label: "Review selection",
        onPress: () => useSelectionStore.setState({ overflow: null, sheet: "review" }),
      }}
      onCancel={cancel}
    />
  );
}
