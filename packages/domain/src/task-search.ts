import { TASK_TYPE_NAMES } from "./task-rules.ts";
import { taskTypeSchema, type TaskType } from "./task.ts";
import { searchVehicles, vehiclesNamed, type Searchable } from "./vehicle-search.ts";

export type SearchableVehicle = Searchable & { id: string };

/** A task is found if it is of one of the types and, unless that is null, has one of the vehicles. */
export interface TaskSearch {
  types: readonly TaskType[];
  vehicleIds: ReadonlySet<string> | null;
}

/** Tasks are not ranked by likeness, so text that names a vehicle leaves out its lookalikes. */
function idsMeant(vehicles: readonly SearchableVehicle[], text: string): Set<string> {
  const typed = text.toLowerCase();
  const named = vehiclesNamed(vehicles, text);
  const isWholeCode = named.some(({ code }) => code.toLowerCase() === typed);
  const others = (isWholeCode ? [] : searchVehicles(vehicles, text).hits).filter(
    ({ code }) => named.length === 0 || code.toLowerCase().startsWith(typed),
  );
  return new Set([...named, ...others].map(({ id }) => id));
}

/** Reads text as a title, or any part of one: the words of a type, then one or more codes. */
export function readTaskSearch(text: string, vehicles: readonly SearchableVehicle[]): TaskSearch {
  let types = taskTypeSchema.options;
  let rest = text.trim().replace(/\s\+\d*$/, "");
  while (rest) {
    const [word = ""] = rest.split(/[\s_]/, 1);
    const fitting = types.filter((type) =>
      ` ${TASK_TYPE_NAMES[type]}`.toLowerCase().includes(` ${word.toLowerCase()}`),
    );
    // In a fleet with a C-12, "c 12" is that code and not the start of "Collect".
    if (!word || fitting.length === 0 || vehiclesNamed(vehicles, rest).length > 0) break;
    types = fitting;
    rest = rest.slice(word.length + 1).trim();
  }
  return { types, vehicleIds: rest ? idsMeant(vehicles, rest.trim()) : null };
}
