import { isPlaced, metresBetween, type MaybePlaced } from "@kerbhound/domain/geo";

import { serverNow, useTicking } from "../backend/server-clock";
import { useMyPosition } from "../location/my-position";
import { useMe } from "../session/use-me";
import { useUnits } from "../settings/preferences-store";
import { formatDistance } from "./quantities";
import { formatAge, formatMoment } from "./times";

/** "8 s ago", kept current. Takes a time in milliseconds or as the API gives it. */
export function useAge(at: number | string | null | undefined): string | null {
  const atMs = typeof at === "string" ? Date.parse(at) : at;
  return useTicking((nowMs) => (atMs == null ? null : formatAge(atMs, nowMs)));
}

/** Formats the API's times in the fleet's time zone. */
export function useMomentFormat(): (at: string) => string {
  const { timezone } = useMe().fleet;
  return (at) => formatMoment(Date.parse(at), serverNow(), timezone);
}

/** Null without the user's position, or the thing's. */
export function useMetresAway(thing: MaybePlaced): number | null {
  const myPosition = useMyPosition();
  return myPosition && isPlaced(thing) ? metresBetween(myPosition, thing) : null;
}

/** "140 m", in the user's units. */
export function useDistanceAway(thing: MaybePlaced): string | null {
  const metres = useMetresAway(thing);
  const units = useUnits();
  return metres === null ? null : formatDistance(metres, units);
}
