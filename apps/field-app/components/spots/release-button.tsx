import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import { isLowBattery } from "@kerbhound/domain/vehicle-state";
import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { firstFew, formatBattery } from "../../lib/format/quantities";
import { useMe } from "../../lib/session/use-me";
import { Button, type ButtonProps } from "../ui/button";
import { QuestionDialog } from "../ui/question-dialog";

/** Asks first if it would put a flat vehicle in front of riders. */
export function ReleaseButton({
  vehicles,
  onPress,
  ...button
}: ButtonProps & { vehicles: readonly LiveVehicle[] }): ReactNode {
  const { batteryLowPct } = useMe().fleet;
  const offline = useOffline();
  // What was asked about is what goes ahead, whatever a poll brings meanwhile.
  const [question, setQuestion] = useState<{ flat: string[]; release: () => void }>();

  function press(): void {
    const flat = vehicles
      .filter(({ batteryPct }) => isLowBattery(batteryPct, batteryLowPct))
      .map(({ code, batteryPct }) => `${code} (${formatBattery(batteryPct)})`);
    if (flat.length > 0) setQuestion({ flat, release: onPress });
    else onPress();
  }

  return (
    <>
      <Button {...button} disabled={offline || !!button.disabled} onPress={press} />
      {question && (
        <QuestionDialog
          title="Release with a low battery?"
          message={`Riders will be offered ${firstFew(question.flat, 4)}, below this fleet's ${batteryLowPct}%.`}
          confirm={{
            label: "Release anyway",
            disabled: offline,
            onPress: () => {
              setQuestion(undefined);
              question.release();
            },
          }}
          onCancel={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
