import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useIsSupervisor } from "../../lib/session/use-me";
import { openSpotEditor } from "../../lib/spots/open-spot";
import { BlankSlate } from "../ui/blank-slate";

const WHAT_A_SPOT_IS = "A spot is a place where the crew puts vehicles back on the street.";

export function NoSpots({ searched }: { searched: boolean }): ReactNode {
  const supervisor = useIsSupervisor();
  const offline = useOffline();
  if (searched) {
    return (
      <BlankSlate
        icon="search-outline"
        title="No spot has this name"
        message="Try one word of it."
      />
    );
  }
  return supervisor ? (
    <BlankSlate
      icon="golf-outline"
      title="No spots — create one"
      message={WHAT_A_SPOT_IS}
      action={{
        label: "Create a spot",
        kind: "primary",
        icon: "add-outline",
        disabled: offline,
        onPress: () => openSpotEditor(),
      }}
    />
  ) : (
    <BlankSlate
      icon="golf-outline"
      title="No spots yet"
      message={`${WHAT_A_SPOT_IS} Ask a supervisor to create one.`}
    />
  );
}
