import { MINUTE_MS } from "@kerbhound/domain/durations";
import { meSchema } from "@kerbhound/domain/me";
import { useEffect } from "react";

import { useRead } from "../backend/use-read";
import { useServices } from "../services/services";
import { updateMe } from "./session-store";

/** A role or a fleet's setting can be changed in the middle of a shift. */
export function useMeRefresh(): void {
  const services = useServices();
  const { data: me } = useRead(
    { path: "/me", reply: meSchema },
    { refetchInterval: 5 * MINUTE_MS },
  );
  useEffect(() => {
    if (me) updateMe(services, me);
  }, [services, me]);
}
