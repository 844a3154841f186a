import { tzOffset } from "@date-fns/tz";
import type { Me } from "@kerbhound/domain/me";
import { createContext, use } from "react";

export const MeContext = createContext<Me | null>(null);

/** Hermes on iOS lacks some zones' names, such as Asia/Kolkata. Staff work in their fleet's zone. */
export function withUsableZone(me: Me): Me {
  if (!Number.isNaN(tzOffset(me.fleet.timezone, new Date()))) return me;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { ...me, fleet: { ...me.fleet, timezone: timeZone } };
}

/** The signed-in operator and their fleet. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error("A signed-in screen was rendered without a session");
  return me;
}

export function useIsSupervisor(): boolean {
  return useMe().operator.role === "supervisor";
}
