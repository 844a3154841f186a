import { insightKindSchema, type InsightKind } from "@kerbhound/domain/insight";
import { openSettings } from "expo-linking";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { KIND_WORDS } from "../../lib/insights/insight-labels";
import { useKindToggle, usePushToken } from "../../lib/push/use-push-settings";
import { showReceipt } from "../../lib/receipts/receipt-store";
import { useServices } from "../../lib/services/services";
import { useMe } from "../../lib/session/use-me";
import { FLAG_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { RowCard, Section } from "../ui/card";
import { Notice } from "../ui/notice";
import { OnOffRow } from "../ui/on-off-row";

function openPhoneSettings(): void {
  openSettings().catch(() =>
    showReceipt({ message: "The phone's settings would not open", failed: true }),
  );
}

function WhyNoPushes(): ReactNode {
  const { push } = useServices();
  const { data: token, isError, refetch } = usePushToken();
  const offline = useOffline();
  if (!push) {
    return (
      <Notice
        tone="info"
        message="This build of Kerbhound has no push service, so it gets no notifications. New findings still show under Insights."
      />
    );
  }
  if (token === null) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        message="This phone blocks Kerbhound's notifications. New findings still show under Insights."
        action={{ label: "Allow", onPress: openPhoneSettings }}
      />
    );
  }
  if (token || !isError || offline) return null;
  return (
    <Notice
      tone="danger"
      message="This phone could not be set up for notifications."
      action={{ label: "Retry", onPress: () => void refetch() }}
    />
  );
}

function KindToggle({ kind }: { kind: InsightKind }): ReactNode {
  const saved = useMe().notifications[kind];
  const toggle = useKindToggle(kind);
  return (
    <OnOffRow
      icon={FLAG_LOOKS[kind].icon}
      label={FLAG_LOOKS[kind].label}
      note={KIND_WORDS[kind].meaning}
      on={toggle.isPending ? toggle.variables : saved}
      disabled={useOffline()}
      onChange={toggle.mutate}
    />
  );
}

export function NotificationSettings(): ReactNode {
  return (
    <Section title="Notifications">
      <WhyNoPushes />
      <RowCard>
        {insightKindSchema.options.map((kind) => (
          <KindToggle key={kind} kind={kind} />
        ))}
      </RowCard>
    </Section>
  );
}
