import { useEffect, type ReactNode } from "react";

import { useTappedPushStore } from "../../lib/push/tapped-push-store";
import { useServices } from "../../lib/services/services";

/** Listens from launch and while signed out, so that no tap is lost. `PushSession` acts on it. */
export function PushListener(): ReactNode {
  const { push } = useServices();
  useEffect(
    () => push?.onOpen(({ insightId }) => useTappedPushStore.setState({ insightId })),
    [push],
  );
  return null;
}
