import type { ReactNode } from "react";

import { isRefusal } from "../../lib/backend/call-failure";
import { useOffline } from "../../lib/backend/connection-store";
import { BlankSlate } from "./blank-slate";
import { FailureNotice } from "./notice";
import { Skeleton } from "./skeleton";

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** What stands in for data that has not come: a skeleton, or the reason and a way to try again. */
export function NotLoaded({
  query: { error, refetch },
  rows = 6,
}: {
  query: Loadable<unknown>;
  rows?: number;
}): ReactNode {
  if (useOffline()) {
    return (
      <BlankSlate
        icon="cloud-offline-outline"
        tone="warning"
        title="Not saved on this phone"
        message="This will load by itself when you are back online."
      />
    );
  }
  if (isRefusal(error)) {
    const title = error.status === 400 ? "Nothing at this link" : error.message;
    return (
      <BlankSlate
        icon="help-circle-outline"
        title={title}
        message="The link may be wrong, or meant for another fleet."
      />
    );
  }
  return error ? <FailureNotice error={error} onRetry={refetch} /> : <Skeleton rows={rows} />;
}

/** Over data that could not be refreshed. Offline, the banner has said so already. */
export function RefreshFailure({ query }: { query: Loadable<unknown> }): ReactNode {
  return !useOffline() && <FailureNotice error={query.error} onRetry={query.refetch} />;
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data === undefined) return <NotLoaded query={query} />;
  return (
    <>
      <RefreshFailure query={query} />
      {children(query.data)}
    </>
  );
}
