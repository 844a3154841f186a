import type { ComponentProps, ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { FailureNotice } from "./notice";
import { OfflineBanner } from "./offline-banner";
import { QuestionDialog } from "./question-dialog";

interface Props extends Omit<ComponentProps<typeof QuestionDialog>, "children"> {
  /** The write that `confirm` starts. */
  write: { isPending: boolean; error: Error | null };
}

/** Asks before a write, and stays open to show how it goes. */
export function WriteDialog({ write, confirm, ...dialog }: Props): ReactNode {
  const offline = useOffline();
  return (
    <QuestionDialog confirm={{ ...confirm, disabled: offline, busy: write.isPending }} {...dialog}>
      <OfflineBanner message="Nothing can be sent." />
      {!offline && <FailureNotice error={write.error} onRetry={confirm.onPress} />}
    </QuestionDialog>
  );
}
