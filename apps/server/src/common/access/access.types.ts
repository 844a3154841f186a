import type { Role } from "@kerbhound/domain/operator";
import type { Request } from "express";

export interface OperatorCaller {
  kind: "operator";
  fleetId: string;
  id: string;
  role: Role;
  /** Identifies the session. */
  tokenHash: string;
}

export interface GatewayCaller {
  kind: "gateway";
  fleetId: string;
}

export type AnyCaller = OperatorCaller | GatewayCaller;

export type CallerRequest = Request & { caller?: AnyCaller; rawBody?: Buffer };
