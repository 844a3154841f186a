import type { LiveVehicle } from "./live-fleet.ts";

export type Searchable = Pick<LiveVehicle, "key" | "code" | "deviceId">;

/** The ways one code can be typed. */
interface Spelling {
  /** "V-0042" is "v0042". */
  compact: string;
  /** "V-0042" is "v42". */
  bare: string;
}

interface Entry extends Spelling {
  code: string;
  deviceId: string;
  device: string;
  /** The last run of digits, without its leading zeros. */
  number: string;
  /** All of the above in one string, so that one scan rules a vehicle out. */
  haystack: string;
}

/** Lower is better. Up to SAME_NUMBER a hit names the vehicle; past it, it only resembles it. */
const RANK = {
  asTyped: 0,
  sameCode: 1,
  sameDevice: 2,
  sameBareCode: 3,
  sameNumber: 4,
  prefix: 5,
  part: 6,
  devicePart: 7,
};
const SHORTEST_DEVICE_PART = 5;
/** Accents too, once they are decomposed. */
const SEPARATORS = /[^\p{L}\p{N}]/gu;
const LEADING_ZEROS = /(^|\D)0+(?=\d)/g;

function spell(text: string): Spelling {
  const lower = text.normalize("NFKD").toLowerCase();
  return {
    compact: lower.replace(SEPARATORS, ""),
    bare: lower.replace(LEADING_ZEROS, "$1").replace(SEPARATORS, ""),
  };
}

// By vehicle key. A poll replaces vehicle objects, but their codes almost never change.
const entries: Entry[] = [];

function entryOf({ key, code, deviceId }: Searchable): Entry {
  const known = entries[key];
  if (known?.code === code && known.deviceId === deviceId) return known;
  const { compact, bare } = spell(code);
  const device = deviceId.toLowerCase().replace(SEPARATORS, "");
  const number = /0*(\d+)\D*$/.exec(code)?.[1] ?? "";
  const haystack = [compact, bare, device].join(" ");
  return (entries[key] = { code, deviceId, compact, bare, device, number, haystack });
}

/** Does the first search's one-off work ahead of time. */
export function prepareSearch(vehicles: readonly Searchable[]): void {
  vehicles.forEach(entryOf);
}

function rankOf(entry: Entry, typed: string, { compact, bare }: Spelling): number | undefined {
  if (entry.compact === compact) return entry.code === typed ? RANK.asTyped : RANK.sameCode;
  if (entry.device === compact && compact.length >= SHORTEST_DEVICE_PART) return RANK.sameDevice;
  if (entry.bare === bare) return RANK.sameBareCode;
  if (entry.number === bare) return RANK.sameNumber;
  if (
    entry.compact.startsWith(compact) ||
    entry.bare.startsWith(bare) ||
    entry.number.startsWith(bare)
  ) {
    return RANK.prefix;
  }
  if (entry.compact.includes(compact)) return RANK.part;
  const inDevice =
    compact.length >= SHORTEST_DEVICE_PART
      ? entry.device.includes(compact)
      : entry.device === compact;
  return inDevice ? RANK.devicePart : undefined;
}

/** The hits for one code, indexed by rank. */
function hitsByRank<Found extends Searchable>(
  vehicles: readonly Found[],
  typed: string,
): Found[][] {
  const ranks = Object.values(RANK).map((): Found[] => []);
  const spelling = spell(typed);
  const { compact, bare } = spelling;
  if (!compact) return ranks;
  for (const vehicle of vehicles) {
    const entry = entryOf(vehicle);
    if (!entry.haystack.includes(compact) && (bare === compact || !entry.haystack.includes(bare)))
      continue;
    const rank = rankOf(entry, typed, spelling);
    if (rank !== undefined) ranks[rank]?.push(vehicle);
  }
  return ranks;
}

function bestNamed<Found>(ranks: Found[][]): Found[] {
  return ranks.slice(0, RANK.sameNumber + 1).find((hits) => hits.length > 0) ?? [];
}

/** The vehicles that a whole code or device id names: none, one, or several if it is ambiguous. */
export function vehiclesNamed<Found extends Searchable>(
  vehicles: readonly Found[],
  code: string,
): Found[] {
  return bestNamed(hitsByRank(vehicles, code.trim()));
}

export interface SearchResult<Found> {
  /** Best first; for a list, in the list's order. */
  hits: Found[];
  isList: boolean;
  /** The codes of a list that name no vehicle. */
  missing: string[];
}

/**
 * A one-line field turns pasted line breaks into spaces, so every word may be a code. Yet "V 42" is
 * one code, so each word is first tried with the next.
 */
function findListed<Found extends Searchable>(
  vehicles: readonly Found[],
  words: string[],
): SearchResult<Found> {
  const pairs = words.map((word, at) => (/\d/.test(word) ? "" : `${word} ${words[at + 1] ?? ""}`));
  // One pass narrows the fleet, so that 200 codes do not cost 200 scans of it.
  const wanted = new Set(
    [...words, ...pairs].flatMap((code): string[] => Object.values(spell(code))),
  );
  wanted.delete("");
  const candidates = vehicles.filter((vehicle) => {
    const { compact, bare, number, device } = entryOf(vehicle);
    return wanted.has(compact) || wanted.has(bare) || wanted.has(number) || wanted.has(device);
  });

  const hits = new Set<Found>();
  const missing = new Set<string>();
  for (let at = 0; at < words.length; at++) {
    let named = vehiclesNamed(candidates, pairs[at]!);
    if (named.length > 0) at++;
    else named = vehiclesNamed(candidates, words[at]!);
    if (named.length === 0) missing.add(words[at]!);
    for (const vehicle of named) hits.add(vehicle);
  }
  return { hits: [...hits], isList: true, missing: [...missing] };
}

/** Finds one code as it is typed, or every code of a pasted list. */
export function searchVehicles<Found extends Searchable>(
  vehicles: readonly Found[],
  text: string,
): SearchResult<Found> {
  const words = text.split(/[\s,;]+/).filter((word) => spell(word).compact);
  // "12 34" is two vehicles, though it would also spell V-1234.
  const surelyList = words.length > 1 && /[,;\t\r\n]|^[\d ]+$/.test(text.trim());
  const hits = surelyList ? [] : ([] as Found[]).concat(...hitsByRank(vehicles, text.trim()));
  return hits.length === 0 && words.length > 1
    ? findListed(vehicles, words)
    : { hits, isList: false, missing: [] };
}
