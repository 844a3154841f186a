import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useServices } from "../../lib/services/services";
import { signOut } from "../../lib/session/sign-out";
import { UnsentWorkNotice } from "../tasks/unsent-work-notice";
import { Button } from "../ui/button";
import { QuestionDialog } from "../ui/question-dialog";

export function SignOutButton(): ReactNode {
  const [asking, setAsking] = useState(false);
  const services = useServices();
  const wayBack = useOffline()
    ? "You are offline, and cannot sign in again until that ends."
    : "You will need a new code to sign in again.";
  return (
    <>
      <Button label="Sign out" icon="log-out-outline" large grow onPress={() => setAsking(true)} />
      {asking && (
        <QuestionDialog
          title="Sign out?"
          message={`The fleet's data is removed from this phone. ${wayBack}`}
          confirm={{
            label: "Sign out",
            kind: "danger",

            onPress: () => void signOut(services),
          }}
          onCancel={() => setAsking(false)}
        >
          <UnsentWorkNotice />
        </QuestionDialog>
      )}
    </>
  );
}
