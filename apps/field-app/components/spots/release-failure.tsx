import { notInSpotSchema } from "@kerbhound/domain/reservation";
import type { ReactNode } from "react";

import { isRefusal } from "../../lib/backend/call-failure";
import { inUnits } from "../../lib/format/quantities";
import { useAge } from "../../lib/format/use-formats";
import { useUnits } from "../../lib/settings/preferences-store";
import { FailureNotice, Notice } from "../ui/notice";

/** A distance comes with the age of its fix, since the vehicle may be here and not have said so. */
export function ReleaseFailure({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  const units = useUnits();
  const details = isRefusal(error) ? notInSpotSchema.safeParse(error.details).data : undefined;
  const fixAge = useAge(details?.fixAt);
  if (!details?.metresAway) return <FailureNotice error={error} onRetry={onRetry} />;
  return (
    <Notice tone="danger" message={inUnits(error.message, units)} note={`GPS fix ${fixAge}`} />
  );
}
