import { isDeepStrictEqual } from "node:util";

import { eachUnhurried, mapUnhurried } from "../../common/unhurried.ts";
import type { Finding, KnownFinding } from "./insights.types.ts";

interface FindingChanges {
  raised: Finding[];
  updated: KnownFinding[];
  closedIds: string[];
}

interface Likeness {
  found: Finding;
  known: KnownFinding;
  shared: number;
}

function subjectsOf({ cell, vehicleIds }: Finding): string[] {
  return cell === null ? vehicleIds : [cell];
}

/** Two findings may be the same one when they share at least half of the smaller's subjects. */
function likenesses(found: Finding, knownBySubject: Map<string, KnownFinding[]>): Likeness[] {
  const subjects = subjectsOf(found);
  const sharedWith = new Map<KnownFinding, number>();
  for (const subject of subjects) {
    for (const known of knownBySubject.get(subject) ?? []) {
      if (known.kind === found.kind) sharedWith.set(known, (sharedWith.get(known) ?? 0) + 1);
    }
  }
  return [...sharedWith]
    .filter(([known, shared]) => 2 * shared >= Math.min(subjects.length, subjectsOf(known).length))
    .map(([known, shared]) => ({ found, known, shared }));
}

/** What must be stored so that the open findings are those just found, less the dismissed. */
export async function reconcileFindings(
  allFound: Finding[],
  allKnown: KnownFinding[],
): Promise<FindingChanges> {
  const knownBySubject = new Map<string, KnownFinding[]>();
  await eachUnhurried(allKnown, (known) => {
    for (const subject of subjectsOf(known)) {
      knownBySubject.set(subject, knownBySubject.get(subject)?.concat(known) ?? [known]);
    }
  });
  const likestFirst = (await mapUnhurried(allFound, (found) => likenesses(found, knownBySubject)))
    .flat()
    .sort((a, b) => b.shared - a.shared || Number(a.known.dismissed) - Number(b.known.dismissed));

  const unplaced = new Set(allFound);
  const unseen = new Set(allKnown.filter(({ dismissed }) => !dismissed));
  const updated: KnownFinding[] = [];
  await eachUnhurried(likestFirst, ({ found, known }) => {
    // A dismissal covers every piece of a group that splits. An open finding follows the largest.
    if (known.dismissed) unplaced.delete(found);
    else if (unseen.has(known) && unplaced.delete(found)) {
      unseen.delete(known);
      const current = { ...known, ...found };
      if (!isDeepStrictEqual(current, known)) updated.push(current);
    }
  });
  return { raised: [...unplaced], updated, closedIds: [...unseen].map(({ id }) => id) };
}
