import { useState, type ReactNode } from "react";

import { isRefusal } from "../../lib/backend/call-failure";
import { useOffline } from "../../lib/backend/connection-store";
import { BlankSlate } from "./blank-slate";
import { FailureNotice, Notice } from "./notice";
import { Skeleton, type Shape } from "./skeleton";

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

const UNSAVED = "Not saved on this phone";
const WILL_LOAD = "It will load when you are back online.";

/** What stands in for data that has not come: a skeleton, or the reason and a way to try again. */
export function NotLoaded({ query, shape }: { query: Loadable<unknown>; shape: Shape }): ReactNode {
  const offline = useOffline();
  // A query forgets its error at each new try, which would take Retry from under the finger.
  const [lastError, setLastError] = useState(query.error);
  const error = offline ? null : (query.error ?? lastError);
  if (error !== lastError) setLastError(error);

  if (offline) {
    return shape === "part" ? (
      <Notice tone="neutral" icon="cloud-offline" message={UNSAVED} note={WILL_LOAD} />
    ) : (
      <BlankSlate icon="cloud-offline-outline" tone="warning" title={UNSAVED} message={WILL_LOAD} />
    );
  }
  if (!error) return <Skeleton shape={shape} />;
  if (shape === "part") return <FailureNotice error={error} onRetry={query.refetch} />;
  if (isRefusal(error)) {
    return (
      <BlankSlate
        icon="help-circle-outline"
        title={error.status === 400 ? "Nothing at this link" : error.message}
        message="The link may be wrong, or meant for another fleet."
      />
    );
  }
  return (
    <BlankSlate
      icon="alert-circle-outline"
      tone="danger"
      title="This did not load"
      message={error.message}
      action={{
        label: "Retry",
        icon: "refresh-outline",
        busy: !query.error,
        onPress: () => void query.refetch(),
      }}
    />
  );
}

/** Over data that could not be refreshed. Offline, the banner has said so already. */
export function RefreshFailure({ query }: { query: Loadable<unknown> }): ReactNode {
  return !useOffline() && <FailureNotice error={query.error} onRetry={query.refetch} />;
}

export function Loaded<Data>({
  query,
  shape,
  children,
}: {
  query: Loadable<Data>;
  shape: Shape;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data === undefined) return <NotLoaded query={query} shape={shape} />;
  return (
    <>
      <RefreshFailure query={query} />
      {children(query.data)}
    </>
  );
}
