import type { Insight } from "@kerbhound/domain/insight";
import type { ReactNode } from "react";

import { inUnits } from "../../lib/format/quantities";
import { useDismissInsight } from "../../lib/insights/use-insights";
import { useUnits } from "../../lib/settings/preferences-store";
import { WriteDialog } from "../ui/write-dialog";

interface Props {
  insight: Insight;
  onDismissed: () => void;
  onCancel: () => void;
}

export function DismissDialog({ insight, onDismissed, onCancel }: Props): ReactNode {
  const dismiss = useDismissInsight(onDismissed);
  const title = inUnits(insight.title, useUnits());
  return (
    <WriteDialog
      write={dismiss}
      title="Dismiss this insight?"
      message={`“${title}” leaves everyone's feed. It comes back after 24 hours if it is still true.`}
      confirm={{
        label: "Dismiss for 24 hours",
        onPress: () => dismiss.mutate(insight),
      }}
      cancelLabel="Keep it"
      onCancel={onCancel}
    />
  );
}
