import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { dotted } from "../../lib/format/quantities";
import { useAge, useDistanceAway } from "../../lib/format/use-formats";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { openVehicle } from "../../lib/vehicles/open-vehicle";
import { MODE_LOOKS, STATE_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { TickBox } from "../ui/tick-box";
import { Touchable } from "../ui/touchable";
import { Badge } from "../ui/badge";
import { BatteryMeter } from "./battery-meter";

/** Apart from its row, so that the clock and the user's steps redraw these words alone. */
function Whereabouts({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  return dotted(useDistanceAway(vehicle), useAge(vehicle.lastSeenMs) ?? "Never seen");
}

export interface VehicleRowProps {
  vehicle: LiveVehicle;
  /** Follows the state, in place of its distance and age. */
  note?: string | undefined;
  /** Shows a checkbox. A long press on the row toggles it too. */
  tick?: { ticked: boolean; onToggle: () => void };
  /** Opens the vehicle unless given. */
  onPress?: (vehicle: LiveVehicle) => void;
  /** A control at the row's end. */
  children?: ReactNode;
}

export function VehicleRow({
  vehicle,
  note,
  tick,
  onPress = openVehicle,
  children,
}: VehicleRowProps): ReactNode {
  const styles = useStyles();
  const offline = useOffline();
  const state = STATE_LOOKS[vehicle.state];
  return (
    <Row
      gap={0}
      style={joinStyles(styles, "row", { ticked: tick?.ticked, beforeControl: !!children })}
    >
      {tick && (
        <Touchable
          role="checkbox"
          aria-label={vehicle.code}
          aria-checked={tick.ticked}
          onPress={tick.onToggle}
          style={styles.tickTarget}
        >
          <TickBox ticked={tick.ticked} />
        </Touchable>
      )}
      <Touchable
        onPress={() => onPress(vehicle)}
        onLongPress={tick?.onToggle}
        style={joinStyles(styles, "body", { afterTick: !!tick })}
      >
        <Column grow>
          <Row wrap style={styles.names}>
            <Text kind="code" ink={offline ? "secondary" : "text"} style={styles.code}>
              {vehicle.code}
            </Text>
            {vehicle.mode !== "live" && (
              <Badge
                label={MODE_LOOKS[vehicle.mode].label}
                tone={offline ? "neutral" : MODE_LOOKS[vehicle.mode].tone}
              />
            )}
          </Row>
          <Text kind="label" ink="secondary" numberOfLines={1}>
            <Text kind="labelStrong" ink={offline ? "neutral" : state.tone}>
              {state.label}
            </Text>
            {" · "}
            {note ?? <Whereabouts vehicle={vehicle} />}
          </Text>
        </Column>
        <BatteryMeter batteryPct={vehicle.batteryPct} />
      </Touchable>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { minHeight: 60 },
  ticked: { backgroundColor: palette.wash.brand },
  beforeControl: { paddingRight: 8 },
  tickTarget: { width: 52, alignSelf: "stretch", alignItems: "center" },
  body: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  afterTick: { paddingLeft: 0 },
  names: { rowGap: 0 },
  // A long code wraps, since its end is what tells it apart.
  code: { flexShrink: 1 },
}));
