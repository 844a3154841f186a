import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";

import type { VehicleRegistryService } from "../../modules/vehicles/vehicle-registry.service.ts";
import { readVehicleList, type RowProblem } from "./read-vehicle-list.ts";

export interface ListImport {
  fleet: string;
  file: string;
  dryRun?: boolean;
}

const MOST_BYTES = 20_000_000;
const MOST_PROBLEMS_SHOWN = 50;

async function loadFile(file: string): Promise<Buffer> {
  if (/\.(xlsx?|ods|numbers)$/i.test(file)) {
    throw new Error(`${file} is a workbook. Save its sheet as "CSV UTF-8", and import that.`);
  }
  const bytes = await buffer(createReadStream(file, { end: MOST_BYTES }));
  if (bytes.length > MOST_BYTES) throw new Error(`${file} is over 20 MB. Import it in parts.`);
  return bytes;
}

function describeProblems(problems: RowProblem[]): string {
  const lines = problems
    .toSorted((left, right) => left.row - right.row)
    .slice(0, MOST_PROBLEMS_SHOWN)
    .map(({ row, reason }) => `  Row ${row}: ${reason}`);
  if (problems.length > lines.length) lines.push(`  and ${problems.length - lines.length} more`);
  return ["Nothing was imported. Mend these rows:", ...lines].join("\n");
}

export async function importVehicleList(
  registry: VehicleRegistryService,
  { fleet, file, dryRun }: ListImport,
): Promise<{ added: number; updated: number; unchanged: number }> {
  const { entries, problems: damaged } = readVehicleList(await loadFile(file));
  // The sound rows are checked even when others are damaged, so that one run names every fault.
  const { problems: refused, ...counts } = await registry.importAll(
    fleet,
    entries.map(({ vehicle }) => vehicle),
    {
      dryRun: dryRun || damaged.length > 0,
      onProgress: (done, total) => {
        if (done < total) console.error(`Adding vehicles: ${done} of ${total}`);
      },
    },
  );

  const rowOf = (index: number): number => entries[index]!.row;
  const problems = damaged.concat(
    refused.map(({ index, field, reason, otherIndex }) => ({
      row: rowOf(index),
      reason:
        otherIndex === undefined
          ? `${field}: ${reason}`
          : `${reason}, first in row ${rowOf(otherIndex)}`,
    })),
  );
  if (problems.length > 0) throw new Error(describeProblems(problems));
  return counts;
}
