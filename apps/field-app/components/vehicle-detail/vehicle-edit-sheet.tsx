import type { JobWork } from "@kerbhound/domain/bulk-job";
import { judgeWork } from "@kerbhound/domain/job-rules";
import type { VehicleEdit } from "@kerbhound/domain/vehicle";
import type { ReactNode } from "react";

import { isRefusal } from "../../lib/backend/call-failure";
import { showReceipt } from "../../lib/receipts/receipt-store";
import type { KnownVehicle } from "../../lib/vehicles/known-vehicle";
import { useEditVehicle } from "../../lib/vehicles/use-vehicle-detail";
import { SendButton } from "../jobs/send-button";
import { Button } from "../ui/button";
import { FailureNotice, Notice } from "../ui/notice";
import { OfflineBanner } from "../ui/offline-banner";
import { Sheet } from "../ui/sheet";

export interface EditSheetProps {
  vehicle: KnownVehicle;
  onClose: () => void;
}

interface Props extends EditSheetProps {
  title: string;
  subtitle: string;
  tall?: boolean;
  /** The change, and the values that it comes to. */
  work: JobWork;
  edit: Omit<VehicleEdit, "version">;
  receipt: string;
  children: ReactNode;
}

/** Saves against the version on screen. After a clash it keeps the user's choice for another try. */
export function VehicleEditSheet({ vehicle, work, edit, receipt, ...sheet }: Props): ReactNode {
  const saving = useEditVehicle(vehicle.id);
  const verdict = judgeWork(work, vehicle);
  const clashed = isRefusal(saving.error) && saving.error.code === "version_mismatch";

  function save(): void {
    const onSuccess = (): void => {
      showReceipt({ message: receipt });
      sheet.onClose();
    };
    saving.mutate({ version: vehicle.version, ...edit }, { onSuccess });
  }

  return (
    <Sheet
      {...sheet}
      notice={
        <>
          {verdict.outcome === "refuse" && (
            <Notice tone="danger" message={`Cannot be saved: ${verdict.reason}.`} />
          )}
          {clashed ? (
            <Notice
              tone="warning"
              message="Someone else just changed this vehicle. It has been reloaded: check it and save again."
            />
          ) : (
            <FailureNotice error={saving.error} onRetry={save} />
          )}
          <OfflineBanner message="Nothing can be sent." />
        </>
      }
      footer={
        <>
          <Button label="Cancel" large onPress={sheet.onClose} />
          <SendButton
            label="Save"
            icon="checkmark"
            work={work}
            subject={vehicle.code}
            disabled={verdict.outcome !== "apply"}
            busy={saving.isPending}
            onSend={save}
          />
        </>
      }
    />
  );
}
