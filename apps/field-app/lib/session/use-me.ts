import type { Me } from "@kerbhound/domain/me";
import { createContext, use } from "react";

export const MeContext = createContext<Me | null>(null);

/** The signed-in operator and their fleet. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error("A signed-in screen was rendered without a session");
  return me;
}

export function useIsSupervisor(): boolean {
  return useMe().operator.role === "supervisor";
}
