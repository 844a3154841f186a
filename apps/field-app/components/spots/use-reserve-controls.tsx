import type { Spot } from "@kerbhound/domain/spot";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { serverNow } from "../../lib/backend/server-clock";
import { useLiveVehicles } from "../../lib/fleet/use-live-fleet";
import { planReserve } from "../../lib/spots/reserve-plan";
import { nameVehicles } from "../../lib/spots/spot-wording";
import { useReserve } from "../../lib/spots/use-reservations";
import { Button } from "../ui/button";
import { FailureNotice, Notice } from "../ui/notice";
import { OfflineBanner } from "../ui/offline-banner";

interface Draft {
  spot: Spot | undefined;
  vehicleIds: Iterable<string>;
  /** What the sheet asks for. The other was given. */
  choosing: "spot" | "vehicles";
  onReserved: () => void;
  onClose: () => void;
}

const PROMPTS = { spot: "Choose a spot", vehicles: "Pick vehicles" };

/** The foot of either Reserve sheet: what will happen, and the button that does it. */
export function useReserveControls({ spot, vehicleIds, choosing, onReserved, onClose }: Draft): {
  notice: ReactNode;
  footer: ReactNode;
  onClose: () => void;
} {
  const offline = useOffline();
  const reserving = useReserve(onReserved, { linksToSpot: choosing === "spot" });
  const { vehicles, leftOut, refusal } = planReserve(
    spot,
    useLiveVehicles(vehicleIds),
    serverNow(),
  );
  const request =
    spot && vehicles.length > 0
      ? { spotId: spot.id, vehicleIds: vehicles.map(({ id }) => id) }
      : undefined;
  const send = (): void => request && reserving.mutate(request);
  const wasTried = JSON.stringify(request) === JSON.stringify(reserving.variables);

  return {
    onClose,
    notice: (
      <>
        {!!leftOut && <Notice tone="warning" message={leftOut} />}
        {refusal ? (
          <Notice tone="danger" {...refusal} />
        ) : (
          wasTried && <FailureNotice error={reserving.error} onRetry={send} />
        )}
        <OfflineBanner message="Nothing can be reserved." />
      </>
    ),
    footer: (
      <>
        <Button label="Cancel" large onPress={onClose} />
        <Button
          label={
            request
              ? `Reserve ${nameVehicles(vehicles.map(({ code }) => code))}`
              : spot && leftOut
                ? "None can be reserved"
                : PROMPTS[choosing]
          }
          kind="primary"
          large
          grow
          disabled={!request || !!refusal || offline}
          busy={reserving.isPending}
          onPress={send}
        />
      </>
    ),
  };
}
