import type { VehicleDetail } from "@kerbhound/domain/vehicle-detail";
import { memo, type ReactNode } from "react";

import { NO_VALUE } from "../../lib/format/quantities";
import { useAge, useMomentFormat } from "../../lib/format/use-formats";
import { RESULT_LOOKS } from "../../lib/jobs/job-wording";
import { describeOutcome } from "../../lib/vehicles/activity-wording";
import { RowCard, Section } from "../ui/card";
import { FactRow } from "../ui/fact-row";

function either(flag: boolean | null, whenTrue: string, whenFalse: string): string {
  return flag === null ? NO_VALUE : flag ? whenTrue : whenFalse;
}

export const HardwarePanel = memo(function HardwarePanel({
  vehicle,
}: {
  vehicle: VehicleDetail;
}): ReactNode {
  const { hardware, lastCommand, lat, lng, fixAt } = vehicle;
  const moment = useMomentFormat();
  const commandAge = useAge(lastCommand?.settledAt ?? lastCommand?.at);
  const seenAge = useAge(vehicle.lastSeenAt);
  return (
    <Section title="Hardware">
      <RowCard>
        {lastCommand && (
          <FactRow
            icon="flash-outline"
            label="Last command"
            note={commandAge ?? undefined}
            value={describeOutcome(lastCommand)}
            ink={RESULT_LOOKS[lastCommand.outcome].tone}
          />
        )}
        <FactRow
          icon="lock-closed-outline"
          label="Lock"
          value={either(hardware.locked, "Locked", "Unlocked")}
        />
        <FactRow
          icon="hardware-chip-outline"
          label="IoT"
          note={seenAge ? `Seen ${seenAge}` : "Never seen"}
          value={either(hardware.iotOnline, "Online", "Offline")}
          ink={hardware.iotOnline ? "success" : "neutral"}
        />
        <FactRow
          icon="cellular-outline"
          label="Signal"
          value={hardware.signalDbm === null ? NO_VALUE : `${hardware.signalDbm} dBm`}
          figure
        />
        <FactRow
          icon="notifications-outline"
          label="Alarm"
          value={either(hardware.alarmOn, "Sounding", "Off")}
          ink={hardware.alarmOn ? "danger" : "text"}
        />
        {hardware.tippedOver && (
          <FactRow icon="warning-outline" label="Stance" value="Tipped over" ink="warning" />
        )}
        <FactRow
          icon="flashlight-outline"
          label="Headlight"
          value={either(hardware.headlightOn, "On", "Off")}
        />
        <FactRow
          icon="location-outline"
          label="GPS fix"
          note={fixAt ? moment(fixAt) : undefined}
          value={lat === null || lng === null ? NO_VALUE : `${lat.toFixed(5)}, ${lng.toFixed(5)}`}
          figure
        />
        <FactRow
          icon="code-slash-outline"
          label="Firmware"
          value={hardware.firmware ?? NO_VALUE}
          figure
        />
        <FactRow icon="barcode-outline" label="Device" value={vehicle.deviceId} figure />
      </RowCard>
    </Section>
  );
});
