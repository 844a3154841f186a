import { SECOND_MS } from "@kerbhound/domain/durations";
import { BrandMark } from "@kerbhound/field-app/components/ui/brand-mark";
import type { InsightPush } from "@kerbhound/field-app/lib/services/push-channel";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";

import type { LocalPushChannel } from "./local-push-channel";
import { SystemNotification } from "./system-notification";

const SHOWN_IN_FRONT_MS = 8 * SECOND_MS;

/** The latest push. It soon leaves an app that is in use, and waits over one in the background. */
export function PushNotification({ channel }: { channel: LocalPushChannel }): ReactNode {
  const [push, setPush] = useState<InsightPush | null>(null);
  useEffect(() => channel.onReceive(setPush), [channel]);
  useEffect(() => {
    if (!push || AppState.currentState === "background") return;
    const timer = setTimeout(() => setPush(null), SHOWN_IN_FRONT_MS);
    return () => clearTimeout(timer);
  }, [push]);
  if (!push) return null;

  return (
    <SystemNotification
      icon={<BrandMark size={34} />}
      title={push.title}
      body={push.body}
      onPress={() => {
        setPush(null);
        channel.tap(push);
      }}
      onDismiss={() => setPush(null)}
    />
  );
}
