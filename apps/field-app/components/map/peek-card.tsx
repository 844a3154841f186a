import { isPlaced } from "@kerbhound/domain/geo";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { clearFilters } from "../../lib/filters/filter-store";
import { dotted } from "../../lib/format/quantities";
import { useAge, useDistanceAway } from "../../lib/format/use-formats";
import { useLocationGranted } from "../../lib/location/my-position";
import { useDirections } from "../../lib/location/use-directions";
import { closePeek } from "../../lib/map/map-store";
import { toggleSelected, useIsSelected } from "../../lib/selection/selection-store";
import { openVehicle } from "../../lib/vehicles/open-vehicle";
import { MODE_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { OnTheWay } from "../tasks/on-the-way";
import { Button } from "../ui/button";
import { Column, Row } from "../ui/layout";
import { Notice } from "../ui/notice";
import { SquareButton } from "../ui/square-button";
import { Text } from "../ui/text";
import { BatteryMeter } from "../vehicles/battery-meter";
import { RingButton } from "../vehicles/ring-button";
import { FlagBadges, StateBadge, TagLabels } from "../vehicles/vehicle-badges";
import { FloatingCard } from "./floating-card";

function PeekFacts({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const away = useDistanceAway(vehicle);
  const age = useAge(vehicle.lastSeenMs);
  // Always two lines, so that the ticking age cannot change the card's height.
  return (
    <Column grow gap={2}>
      <Text kind="label" ink="secondary" numberOfLines={1}>
        {dotted(vehicle.model, MODE_LOOKS[vehicle.mode].label)}
      </Text>
      <Text kind="label" ink="secondary" numberOfLines={1}>
        {dotted(
          isPlaced(vehicle) ? away && `${away} away` : "No GPS fix",
          age ? `Seen ${age}` : "Never seen",
        )}
      </Text>
    </Column>
  );
}

export const PeekCard = memo(function PeekCard({
  vehicle,
  hidden,
}: {
  vehicle: LiveVehicle;
  hidden: boolean;
}): ReactNode {
  const openDirections = useDirections();
  const selected = useIsSelected(vehicle.id);
  const granted = useLocationGranted();
  return (
    <FloatingCard name={vehicle.code}>
      <Row gap={4} style={styles.head}>
        <Row grow wrap style={styles.names}>
          <Text kind="codeTitle" style={styles.code}>
            {vehicle.code}
          </Text>
          <StateBadge state={vehicle.state} />
        </Row>
        <BatteryMeter batteryPct={vehicle.batteryPct} />
        <SquareButton name="Close card" icon="close-outline" kind="bare" onPress={closePeek} />
      </Row>
      <Row>
        <PeekFacts vehicle={vehicle} />
        {granted && isPlaced(vehicle) && (
          <SquareButton
            name="Navigate"
            icon="navigate-outline"
            kind="sunken"
            onPress={() => openDirections(vehicle)}
          />
        )}
      </Row>
      {vehicle.flags.length + vehicle.tags.length > 0 && (
        <Row wrap gap={6}>
          <FlagBadges flags={vehicle.flags} />
          <TagLabels tags={vehicle.tags} most={Math.max(0, 3 - 2 * vehicle.flags.length)} />
        </Row>
      )}
      <OnTheWay vehicleId={vehicle.id} />
      {hidden && (
        <Notice
          tone="warning"
          icon="eye-off"
          message="Hidden by your filters"
          action={{ label: "Clear filters", onPress: clearFilters }}
        />
      )}
      <Row>
        <RingButton vehicle={vehicle} />
        <Button
          label={selected ? "Selected" : "Select"}
          icon={selected ? "checkbox" : "checkbox-outline"}
          grow
          onPress={() => toggleSelected([vehicle])}
        />
        <Button label="Details" kind="primary" grow onPress={() => openVehicle(vehicle)} />
      </Row>
    </FloatingCard>
  );
});

const styles = StyleSheet.create({
  // The close button's target reaches into the card's padding.
  head: { marginTop: -10, marginRight: -10, marginBottom: -8 },
  names: { rowGap: 4, paddingVertical: 10 },
  code: { flexShrink: 1 },
});
