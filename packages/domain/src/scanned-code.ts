import { vehiclesNamed, type Searchable } from "./vehicle-search.ts";

function decoded(part: string): string {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
}

/** The text itself and, for a link, each segment of its path and each value of its query. */
function candidatesIn(scanned: string): string[] {
  const link = /^[a-z][a-z\d+.-]*:\/\/(.*)$/i.exec(scanned)?.[1] ?? scanned;
  return [scanned, ...link.split(/[/?&#]/).map((part) => decoded(part.replace(/^[^=]*=/, "")))];
}

/** The one vehicle that a QR code names, if it names exactly one. */
export function vehicleScanned<Found extends Searchable>(
  vehicles: readonly Found[],
  scanned: string,
): Found | undefined {
  const digitsOf = (text: string): string => text.replace(/\D/g, "");
  const named = candidatesIn(scanned.trim()).flatMap((candidate) =>
    // A sticker prints every digit. Without this, the "v2" or "2" in any link would name V-0002.
    vehiclesNamed(vehicles, candidate).filter(({ code, deviceId }) =>
      [digitsOf(code), digitsOf(deviceId)].includes(digitsOf(candidate)),
    ),
  );
  return new Set(named).size === 1 ? named[0] : undefined;
}
