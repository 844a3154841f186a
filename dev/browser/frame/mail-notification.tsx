import { SystemNotification } from "@kerbhound/dev-stand-ins/system-notification";
import { Icon } from "@kerbhound/field-app/components/ui/icon";
import { useSessionStore } from "@kerbhound/field-app/lib/session/session-store";
import { useState, type ReactNode } from "react";

import { copyText } from "./copy-text";
import { useInbox } from "./use-inbox";

function NewestMail({ to }: { to: string }): ReactNode {
  const mail = useInbox().find((one) => one.to === to);
  const [dismissedId, setDismissedId] = useState<number>();
  if (!mail || mail.id === dismissedId) return null;
  return (
    <SystemNotification
      icon={<Icon name="mail" size={28} ink="info" />}
      title={mail.subject}
      body="Dev inbox · tap to copy"
      onPress={() => copyText(mail.code ?? "")}
      onDismiss={() => setDismissedId(mail.id)}
    />
  );
}

/** Shows the sign-in mail while the app waits for its code. */
export function MailNotification(): ReactNode {
  const email = useSessionStore(({ awaitedCode }) => awaitedCode?.email);
  return email ? <NewestMail to={email} /> : null;
}
