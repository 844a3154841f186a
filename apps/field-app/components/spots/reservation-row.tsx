import { isPlaced } from "@kerbhound/domain/geo";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { Reservation } from "@kerbhound/domain/reservation";
import { isInSpot, type SpotCircle } from "@kerbhound/domain/spot-rules";
import { isLowBattery } from "@kerbhound/domain/vehicle-state";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatBattery } from "../../lib/format/quantities";
import { useMomentFormat } from "../../lib/format/use-formats";
import { useMe } from "../../lib/session/use-me";
import { describeEnding, RESERVATION_LOOKS } from "../../lib/spots/spot-wording";
import { useStatusNow, useTimeLeft } from "../../lib/spots/use-hold-clock";
import { useRelease } from "../../lib/spots/use-reservations";
import { openVehicle } from "../../lib/vehicles/open-vehicle";
import { Badge } from "../ui/badge";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { CancelHoldButton } from "./cancel-hold-button";
import { ReleaseButton } from "./release-button";
import { ReleaseFailure } from "./release-failure";

interface Props {
  reservation: Reservation;
  spot: SpotCircle;
  /** Undefined until the live fleet has loaded. */
  vehicle: LiveVehicle | undefined;
}

/** Apart from its row, so that the clock redraws these digits alone. */
function TimeLeft({ hold }: { hold: Reservation }): ReactNode {
  return (
    <Text kind="figure" ink="secondary">
      {useTimeLeft(hold)}
    </Text>
  );
}

function HoldRow({ reservation: hold, spot, vehicle }: Props): ReactNode {
  const { operator, fleet } = useMe();
  const releasing = useRelease(hold);
  const release = (): void => releasing.mutate();
  const arrived = !!vehicle && isInSpot(spot, vehicle);
  const dropOldFailure = useEffectEvent(() => releasing.isError && releasing.reset());
  useEffect(() => void (arrived && dropOldFailure()), [arrived]);
  const whereabouts = arrived
    ? "In the spot"
    : vehicle && !isPlaced(vehicle)
      ? "No GPS fix"
      : "On its way";

  return (
    <Column gap={6} style={styles.row}>
      <Row gap={2}>
        <Touchable onPress={() => openVehicle({ id: hold.vehicleId })} style={styles.words}>
          <Row>
            <Text kind="code" numberOfLines={1} style={styles.code}>
              {hold.vehicleCode}
            </Text>
            {vehicle && (
              <Text
                kind="figure"
                ink={isLowBattery(vehicle.batteryPct, fleet.batteryLowPct) ? "danger" : "secondary"}
              >
                {formatBattery(vehicle.batteryPct)}
              </Text>
            )}
          </Row>
          <Text kind="label" ink="secondary">
            {whereabouts} · <TimeLeft hold={hold} /> left
          </Text>
          {hold.operatorId !== operator.id && (
            <Text kind="label" ink="secondary" numberOfLines={1}>
              {hold.operatorName}
            </Text>
          )}
        </Touchable>
        <CancelHoldButton hold={hold} />
        <ReleaseButton
          label="Release"
          name={`Release ${hold.vehicleCode}`}
          kind={arrived ? "primary" : "secondary"}
          vehicles={vehicle ? [vehicle] : []}
          busy={releasing.isPending}
          onPress={release}
        />
      </Row>
      {releasing.error && <ReleaseFailure error={releasing.error} onRetry={release} />}
    </Column>
  );
}

function EndedRow({ ended }: { ended: Reservation }): ReactNode {
  return (
    <Row style={styles.row}>
      <Touchable onPress={() => openVehicle({ id: ended.vehicleId })} style={styles.words}>
        <Text kind="code" ink="secondary" numberOfLines={1}>
          {ended.vehicleCode}
        </Text>
        <Text kind="label" ink="secondary">
          {describeEnding(ended, useMomentFormat())}
        </Text>
      </Touchable>
      <Badge {...RESERVATION_LOOKS[ended.status]} />
    </Row>
  );
}

export function ReservationRow(props: Props): ReactNode {
  const status = useStatusNow(props.reservation);
  return status === "held" ? (
    <HoldRow {...props} />
  ) : (
    <EndedRow ended={{ ...props.reservation, status }} />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 8 },
  words: { flex: 1 },
  code: { flexShrink: 1 },
});
