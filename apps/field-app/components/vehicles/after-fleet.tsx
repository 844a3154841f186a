import type { ReactNode } from "react";

import { useFleetQuery } from "../../lib/fleet/use-live-fleet";
import { NotLoaded } from "../ui/loaded";

/** For rows that are looked up in the live fleet, which a link can open ahead of. */
export function AfterFleet({ children }: { children: ReactNode }): ReactNode {
  const query = useFleetQuery({ select: () => true });
  return query.data ? children : <NotLoaded query={query} shape="part" />;
}
