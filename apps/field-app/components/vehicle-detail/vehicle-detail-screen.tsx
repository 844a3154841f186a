import { isPlaced } from "@kerbhound/domain/geo";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useLiveVehicle } from "../../lib/fleet/use-live-fleet";
import { dotted } from "../../lib/format/quantities";
import { useAge } from "../../lib/format/use-formats";
import { useLocationGranted } from "../../lib/location/my-position";
import { useDirections } from "../../lib/location/use-directions";
import { useVehicleDetail } from "../../lib/vehicles/use-vehicle-detail";
import { VehicleInsights } from "../insights/vehicle-insights";
import { ReserveVehicle } from "../spots/reserve-vehicle";
import { VehicleSpot } from "../spots/vehicle-spot";
import { VehicleTasks } from "../tasks/vehicle-tasks";
import { Button } from "../ui/button";
import { Loaded } from "../ui/loaded";
import { DetailScreen, ScrollBody } from "../ui/screen";
import { ActivityLog } from "./activity-log";
import { CommandTiles } from "./command-tiles";
import { HardwarePanel } from "./hardware-panel";
import { ModeAndTags } from "./mode-and-tags";
import { TripList } from "./trip-list";
import { VehicleOverview } from "./vehicle-overview";

/** Its top is drawn from the live fleet until the server answers, so it opens at once, and offline. */
export function VehicleDetailScreen(): ReactNode {
  const openDirections = useDirections();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVehicleDetail(id);
  const detail = query.data;
  const live = useLiveVehicle(id);
  const vehicle = detail ?? live;
  const fixAge = useAge(detail?.fixAt);
  const destination = useLocationGranted() && vehicle && isPlaced(vehicle) && vehicle;

  return (
    <DetailScreen
      codeTitle={!!vehicle}
      title={vehicle?.code ?? "Vehicle"}
      subtitle={dotted(vehicle?.model, detail && (fixAge ? `GPS fix ${fixAge}` : "No GPS fix"))}
      footer={
        vehicle && (
          <>
            <ReserveVehicle vehicle={vehicle} grow={!destination} />
            {destination && (
              <Button
                label="Navigate"
                icon="navigate"
                kind="primary"
                large
                grow
                onPress={() => openDirections(destination)}
              />
            )}
          </>
        )
      }
    >
      <ScrollBody key={id}>
        {vehicle && (
          <>
            <VehicleOverview vehicle={vehicle} rangeKm={detail?.rangeKm ?? null} />
            <CommandTiles vehicle={vehicle} headlightOn={detail?.hardware.headlightOn ?? false}>
              <ModeAndTags vehicle={vehicle} />
            </CommandTiles>
          </>
        )}
        <Loaded query={query} shape={vehicle ? "part" : "detail"}>
          {(loaded) => (
            <>
              <VehicleSpot vehicle={loaded} />
              <HardwarePanel vehicle={loaded} />
              <VehicleInsights vehicle={loaded} />
              <VehicleTasks vehicle={loaded} />
              <TripList vehicle={loaded} />
              <ActivityLog activity={loaded.activity} />
            </>
          )}
        </Loaded>
      </ScrollBody>
    </DetailScreen>
  );
}
