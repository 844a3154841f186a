/**
 * A parameter that the planner cannot look at, so that it takes a list for a short one and a fleet
 * for an average one, and goes by the index. Shown 200 ids it reads the whole table, and shown a
 * fleet newer than its statistics, it reads all of that fleet for each row.
 */
export function unplanned(position: number, type: string): string {
  return `(SELECT $${position}::${type})::${type}`;
}
