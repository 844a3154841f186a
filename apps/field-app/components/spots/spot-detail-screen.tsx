import type { Spot } from "@kerbhound/domain/spot";
import { freeSlots } from "@kerbhound/domain/spot-rules";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { dotted } from "../../lib/format/quantities";
import { useDistanceAway } from "../../lib/format/use-formats";
import { useLocationGranted } from "../../lib/location/my-position";
import { useDirections } from "../../lib/location/use-directions";
import { useIsSupervisor } from "../../lib/session/use-me";
import { useUnits } from "../../lib/settings/preferences-store";
import { openSpotEditor } from "../../lib/spots/open-spot";
import { describeRadius, describeRoom } from "../../lib/spots/spot-wording";
import { useSpot, useSpots } from "../../lib/spots/use-spots";
import { Button } from "../ui/button";
import { Loaded } from "../ui/loaded";
import { DetailScreen, ScrollBody } from "../ui/screen";
import { SquareButton } from "../ui/square-button";
import { PickVehiclesSheet } from "./pick-vehicles-sheet";
import { FillCard } from "./spot-card";
import { SpotPicture } from "./spot-picture";
import { PresentVehicles, SpotReservations } from "./spot-reservations";

const NOWHERE = { lat: null, lng: null };

/** A link lists its vehicles best first. A full spot keeps them all, so that it says why it refuses. */
function picksThatFit(ids: string, spot: Spot): string[] {
  return ids.split(",").slice(0, freeSlots(spot) || undefined);
}

function SpotButtons({ spot, onReserve }: { spot: Spot; onReserve: () => void }): ReactNode {
  const offline = useOffline();
  const takesMore = spot.active && freeSlots(spot) > 0;
  return (
    <>
      {useIsSupervisor() && <Button label="Edit" large onPress={() => openSpotEditor(spot.id)} />}
      <Button
        label={takesMore ? "Reserve vehicles" : describeRoom(spot)}
        icon={takesMore ? "add" : undefined}
        kind="primary"
        large
        grow
        disabled={offline || !takesMore}
        onPress={onReserve}
      />
    </>
  );
}

/** Its top is drawn from the list of spots until the server answers, so it opens at once. */
export function SpotDetailScreen(): ReactNode {
  const openDirections = useDirections();
  const { id, reserve } = useLocalSearchParams<{ id: string; reserve?: string }>();
  const query = useSpot(id);
  const listed = useSpots({ enabled: false }).data?.items;
  const spot = query.data ?? listed?.find((one) => one.id === id);
  const away = useDistanceAway(spot ?? NOWHERE);
  const located = useLocationGranted();
  const units = useUnits();
  const [picking, setPicking] = useState(false);

  function closeSheet(): void {
    setPicking(false);
    if (reserve !== undefined) router.setParams({ reserve: undefined });
  }

  return (
    <DetailScreen
      title={spot?.name ?? "Spot"}
      subtitle={dotted(spot && describeRadius(spot, units), away && `${away} away`)}
      actions={
        spot &&
        located && (
          <SquareButton
            name="Navigate"
            icon="navigate-outline"
            kind="sunken"
            onPress={() => openDirections(spot)}
          />
        )
      }
      footer={spot && <SpotButtons spot={spot} onReserve={() => setPicking(true)} />}
    >
      <ScrollBody key={id}>
        {spot && (
          <>
            <SpotPicture spot={spot} presentIds={query.data?.presentIds ?? []} />
            <FillCard spot={spot} title={describeRoom(spot)} />
          </>
        )}
        <Loaded query={query} shape={spot ? "part" : "detail"}>
          {(detail) => (
            <>
              <SpotReservations spot={detail} />
              <PresentVehicles ids={detail.presentIds} />
            </>
          )}
        </Loaded>
      </ScrollBody>
      {spot && (picking || (reserve !== undefined && query.data)) && (
        <PickVehiclesSheet
          spot={spot}
          firstIds={reserve ? picksThatFit(String(reserve), spot) : []}
          onClose={closeSheet}
        />
      )}
    </DetailScreen>
  );
}
