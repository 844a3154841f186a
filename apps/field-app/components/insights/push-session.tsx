import { useQueryClient } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";

import { openInsight } from "../../lib/insights/open-insight";
import { refreshInsights } from "../../lib/insights/use-insights";
import { useTappedPushStore } from "../../lib/push/tapped-push-store";
import { usePushToken } from "../../lib/push/use-push-settings";
import { useServices } from "../../lib/services/services";

/** Registers this phone for the operator's pushes, and opens the one that was tapped. */
export function PushSession(): ReactNode {
  const { push } = useServices();
  const client = useQueryClient();
  usePushToken();
  useEffect(() => push?.onReceive(() => void refreshInsights(client)), [push, client]);

  const { insightId } = useTappedPushStore();
  useEffect(() => {
    if (!insightId) return;
    useTappedPushStore.setState({ insightId: null });
    openInsight(insightId);
  }, [insightId]);
  return null;
}
