import { useState } from "react";

/**
 * Until `occasion` changes, each row keeps its place and newcomers go last, so that nothing moves
 * under a finger. A row that leaves `ordered` stays for as long as it is `known`.
 */
export function useKeptOrder<Row extends { id: string }>(
  ordered: readonly Row[],
  occasion: string,
  known: readonly Row[] = ordered,
): Row[] {
  const [listed, setListed] = useState({ occasion, ids: new Set<string>() });
  const kept = listed.occasion === occasion ? listed.ids : [];
  const ids = new Set([...kept, ...ordered.map(({ id }) => id)]);
  if (listed.occasion !== occasion || ids.size > listed.ids.size) setListed({ occasion, ids });
  const byId = new Map(known.map((row) => [row.id, row]));
  return [...ids].flatMap((id) => byId.get(id) ?? []);
}
