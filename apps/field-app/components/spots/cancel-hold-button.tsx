import type { Reservation } from "@kerbhound/domain/reservation";
import { mayCancelHold } from "@kerbhound/domain/spot-rules";
import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useMe } from "../../lib/session/use-me";
import { useCancelHold } from "../../lib/spots/use-reservations";
import { SquareButton } from "../ui/square-button";
import { WriteDialog } from "../ui/write-dialog";

function CancelDialog({ hold, onClose }: { hold: Reservation; onClose: () => void }): ReactNode {
  const cancelling = useCancelHold(hold);
  const holder = hold.operatorId === useMe().operator.id ? "you" : hold.operatorName;
  const cancel = (): void => cancelling.mutate(undefined, { onSuccess: onClose });
  return (
    <WriteDialog
      write={cancelling}
      title="Cancel this reservation?"
      message={`${hold.vehicleCode} will lose the slot that ${holder} reserved for it.`}
      confirm={{
        label: "Cancel reservation",
        kind: "danger",
        onPress: cancel,
      }}
      cancelLabel="Keep it"
      onCancel={onClose}
    />
  );
}

export function CancelHoldButton({ hold }: { hold: Reservation }): ReactNode {
  const [asking, setAsking] = useState(false);
  const offline = useOffline();
  if (!mayCancelHold(useMe().operator, hold)) return null;
  return (
    <>
      <SquareButton
        name={`Cancel the reservation for ${hold.vehicleCode}`}
        icon="close-outline"
        kind="bare"
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {asking && <CancelDialog hold={hold} onClose={() => setAsking(false)} />}
    </>
  );
}
