import { askDevStack, type DevInfo } from "@kerbhound/dev-stand-ins/dev-info";
import { SystemNotification } from "@kerbhound/dev-stand-ins/system-notification";
import { Icon } from "@kerbhound/field-app/components/ui/icon";
import { useSessionStore } from "@kerbhound/field-app/lib/session/session-store";
import { useEffect, useState, type ReactNode } from "react";

import { hasStoredToken } from "../browser-stores";
import { copyText } from "./copy-text";

function FirstLogin(): ReactNode {
  const [email, setEmail] = useState<string>();
  useEffect(() => {
    askDevStack<DevInfo>("info").then(
      ({ logins }) => setEmail(logins[0]?.email),
      () => {},
    );
  }, []);
  if (!email) return null;
  return (
    <SystemNotification
      icon={<Icon name="key" size={28} ink="info" />}
      title={email}
      body="Test login · tap to copy"
      onPress={() => copyText(email)}
      onDismiss={() => setEmail(undefined)}
    />
  );
}

/** Names a login over Sign-in, in a window too narrow for the list beside the app. */
export function LoginHint(): ReactNode {
  const needed = useSessionStore(({ session, awaitedCode }) => !session && !awaitedCode);
  return needed && window === window.top && !hasStoredToken() && <FirstLogin />;
}
