import { setImmediate } from "node:timers/promises";

/** A poll takes about three turns of the event loop, and may wait this long in each. */
const LONGEST_TURN_MS = 0.5;

/** Walks a long or lazy sequence, and lets waiting requests be served in between. */
export async function eachUnhurried<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  await setImmediate();
  let turnEnds = performance.now() + LONGEST_TURN_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() > turnEnds) {
      await setImmediate();
      turnEnds = performance.now() + LONGEST_TURN_MS;
    }
  }
}

/** Leaves out the items for which `convert` gives nothing. */
export async function mapUnhurried<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item) => Result | undefined,
): Promise<Result[]> {
  const results: Result[] = [];
  await eachUnhurried(items, (item) => {
    const result = convert(item);
    if (result !== undefined) results.push(result);
  });
  return results;
}

export function collectUnhurried<Item>(items: Iterable<Item>): Promise<Item[]> {
  return mapUnhurried(items, (item) => item);
}
