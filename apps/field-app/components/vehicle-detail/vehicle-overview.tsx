import { isPlaced } from "@kerbhound/domain/geo";
import { isLowBattery } from "@kerbhound/domain/vehicle-state";
import { memo, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { distanceParts, NO_VALUE } from "../../lib/format/quantities";
import { useMetresAway } from "../../lib/format/use-formats";
import { areaAround, toWorld } from "../../lib/map/camera";
import { flyToVehicle } from "../../lib/map/map-store";
import { goToMap } from "../../lib/navigation/go-back";
import { useMe } from "../../lib/session/use-me";
import { useUnits } from "../../lib/settings/preferences-store";
import type { KnownVehicle } from "../../lib/vehicles/known-vehicle";
import { MODE_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { MapPicture } from "../map/map-picture";
import { pinMarker } from "../map/vehicle-markers";
import { Badge } from "../ui/badge";
import { Row } from "../ui/layout";
import { FigureTile, TileGrid } from "../ui/tile";
import { StateBadge, TagLabels } from "../vehicles/vehicle-badges";

/** The rest are in the tag editor. */
const MOST_TAGS = 6;

export const VehicleOverview = memo(function VehicleOverview({
  vehicle,
  rangeKm,
}: {
  vehicle: KnownVehicle;
  rangeKm: number | null;
}): ReactNode {
  const { batteryLowPct } = useMe().fleet;
  const greyed = useOffline();
  const units = useUnits();
  const metresAway = useMetresAway(vehicle);
  const { batteryPct } = vehicle;
  function showOnMap(): void {
    flyToVehicle(vehicle);
    goToMap();
  }
  return (
    <>
      <Row wrap gap={6}>
        <StateBadge state={vehicle.state} />
        <Badge {...MODE_LOOKS[vehicle.mode]} />
        <TagLabels tags={vehicle.tags} most={MOST_TAGS} />
      </Row>
      {isPlaced(vehicle) && (
        <MapPicture
          area={areaAround([toWorld(vehicle)])}
          markers={[pinMarker(vehicle, { batteryLowPct, greyed }, true)]}
          onPress={showOnMap}
        />
      )}
      <TileGrid>
        <FigureTile
          label="Battery"
          {...(batteryPct === null
            ? { figure: NO_VALUE }
            : { figure: String(batteryPct), unit: "%" })}
          ink={isLowBattery(batteryPct, batteryLowPct) ? "danger" : "text"}
        />
        <FigureTile
          label="Range"
          {...(rangeKm === null ? { figure: NO_VALUE } : distanceParts(rangeKm * 1000, units))}
        />
        {metresAway !== null && <FigureTile label="Away" {...distanceParts(metresAway, units)} />}
      </TileGrid>
    </>
  );
});
