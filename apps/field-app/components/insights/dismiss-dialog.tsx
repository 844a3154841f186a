import type { Insight } from "@kerbhound/domain/insight";
import type { ReactNode } from "react";

import { useDismissInsight } from "../../lib/insights/use-insights";
import { FailureNotice } from "../ui/notice";
import { QuestionDialog } from "../ui/question-dialog";

interface Props {
  insight: Insight;
  onDismissed: () => void;
  onCancel: () => void;
}

export function DismissDialog({ insight, onDismissed, onCancel }: Props): ReactNode {
  const dismiss = useDismissInsight(onDismissed);
  return (
    <QuestionDialog
      title="Dismiss this insight?"
      message={`“${insight.title}” leaves everyone's feed. It comes back after 24 hours if it is still true.`}
      confirm={{
        label: "Dismiss for 24 hours",
        busy: dismiss.isPending,
        onPress: () => dismiss.mutate(insight),
      }}
      cancelLabel="Keep it"
      onCancel={onCancel}
    >
      <FailureNotice error={dismiss.error} />
    </QuestionDialog>
  );
}
