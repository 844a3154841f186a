import type { JobWork } from "@kerbhound/domain/bulk-job";
import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { dangerOf, describeWork, iconOfWork } from "../../lib/jobs/job-wording";
import { Button, type ButtonProps } from "../ui/button";
import { QuestionDialog } from "../ui/question-dialog";

interface WorkProps {
  work: JobWork;
  /** A vehicle's code, or a count of them. */
  subject: string;
  onSend: () => void;
}

export function DangerDialog({
  work,
  subject,
  onSend,
  onClose,
}: WorkProps & { onClose: () => void }): ReactNode {
  const label = describeWork(work, subject);
  function confirm(): void {
    onClose();
    onSend();
  }
  return (
    <QuestionDialog
      title={`${label}?`}
      message={dangerOf(work) ?? ""}
      confirm={{ label, kind: "danger", onPress: confirm }}
      onCancel={onClose}
    />
  );
}

/** The primary button that sends work, asking again first where the work is dangerous. */
export function SendButton({
  work,
  subject,
  onSend,
  disabled = false,
  ...button
}: WorkProps & Partial<ButtonProps>): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={describeWork(work, subject)}
        icon={iconOfWork(work)}
        kind="primary"
        large
        grow
        disabled={useOffline() || disabled}
        onPress={() => (dangerOf(work) ? setAsking(true) : onSend())}
        {...button}
      />
      {asking && (
        <DangerDialog
          work={work}
          subject={subject}
          onSend={onSend}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
