import type { Position } from "@kerbhound/domain/geo";
import type { Role } from "@kerbhound/domain/operator";

export interface DevInfo {
  fleetName: string;
  logins: { email: string; name: string; role: Role }[];
  location: Position;
}

export interface DevMail {
  id: number;
  to: string;
  subject: string;
  code: string | null;
  at: string;
}

/** Reads one of the calls that the dev stack serves beside the app. */
export async function askDevStack<Reply>(path: string, origin = ""): Promise<Reply> {
  const response = await fetch(`${origin}/dev/${path}`);
  return (await response.json()) as Reply;
}
