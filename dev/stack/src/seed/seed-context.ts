import type { Vehicle } from "@kerbhound/domain/vehicle";

import type { SeededRandom } from "../fleets/random.ts";
import type { GatewayLink } from "../simulator/gateway-link.ts";
import type { Crew } from "./crew.ts";

export interface SeedContext {
  /** Every test login, signed in: `crew.supervisor.post(path, body)`, `crew.operator.id`. */
  crew: Crew;
  /** As the earlier steps left them. None is in a trip. */
  vehicles: Vehicle[];
  /** The simulator starts after the last step, so a vehicle moved by a report stays there. */
  gateway: GatewayLink;
  random: SeededRandom;
}
