import type { Login } from "../services/dev-routes.ts";

export const LOGINS = {
  supervisor: { email: "supervisor@example.com", name: "Renata Kowalski", role: "supervisor" },
  operator: { email: "operator@example.com", name: "Marcus Bell", role: "operator" },
  nightVan: { email: "night.van@example.com", name: "Luis Herrera", role: "operator" },
  northVan: { email: "north.van@example.com", name: "Aisha Coleman", role: "operator" },
  workshop: { email: "workshop@example.com", name: "Tom Nguyen", role: "operator" },
} as const satisfies Record<string, Login>;
