import type { Registration } from "@kerbhound/domain/gateway";
import { parse, type Options } from "csv-parse/sync";

import { findDamage, holdsMostlyImeis, tidyCell } from "./list-cells.ts";
import { countHeadings, findColumns, LIST_FIELDS } from "./list-columns.ts";

/** `row` counts from 1, as a spreadsheet shows it. */
export interface RowProblem {
  row: number;
  reason: string;
}

export interface VehicleList {
  entries: { row: number; vehicle: Registration }[];
  problems: RowProblem[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 50;
const MOST_ROWS = 100_000;
const LONGEST_QUOTED_VALUE = 40;

function readRows(file: Buffer, delimiter: string, options: Options = {}): string[][] {
  const rows = parse(file, {
    bom: true,
    // Lets a quote follow a typed space. The parser's own trimming garbles UTF-16.
    delimiter: [`${delimiter} `, delimiter],
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ...options,
  });
  return rows.map((cells) => cells.map(tidyCell));
}

/** The header is the first row that names the most columns, under whichever delimiter. */
function findHeader(file: Buffer): { delimiter: string; index: number; cells: string[] } {
  const [header] = DELIMITERS.flatMap((delimiter) =>
    readRows(file, delimiter, { to: HEADER_WITHIN_ROWS, skip_records_with_error: true }).map(
      (cells, index) => ({ delimiter, index, cells, headings: countHeadings(cells) }),
    ),
  ).toSorted((left, right) => right.headings - left.headings);
  if (header?.headings) return header;
  throw new Error(
    'Found no row that names the columns code, deviceId and model. Add one, and save the list as "CSV UTF-8".',
  );
}

/** Reads a supplier's list. Whether its vehicles can be registered is for the registry to say. */
export function readVehicleList(file: Buffer): VehicleList {
  const header = findHeader(file);
  const columns = findColumns(header.cells);
  const headerText = header.cells.join("");
  const lastRow = header.index + 1 + MOST_ROWS;
  const table = readRows(file, header.delimiter, { to: lastRow + 1 });
  if (table.length > lastRow)
    throw new Error("The list has over 100,000 rows. Import it in parts.");
  const rows = table
    .map((cells, index) => ({ row: index + 1, cells }))
    .slice(header.index + 1)
    .filter(({ cells }) => ![headerText, ""].includes(cells.join("")));
  if (rows.length === 0) throw new Error("The list has no vehicles under its header.");

  // A delimiter that ends every row is harmless. One more in a single row has shifted its values.
  const narrowest = rows.reduce((width, { cells }) => Math.min(width, cells.length), Infinity);
  const usualWidth = Math.max(header.cells.length, narrowest);
  const amongImeis = holdsMostlyImeis(rows.map(({ cells }) => cells[columns.deviceId] ?? ""));

  const list: VehicleList = { entries: [], problems: [] };
  for (const { row, cells } of rows) {
    const vehicle = {
      code: cells[columns.code] ?? "",
      deviceId: cells[columns.deviceId] ?? "",
      model: cells[columns.model] ?? "",
    };
    const reasons =
      cells.length > usualWidth || cells.slice(header.cells.length).some(Boolean)
        ? [
            `Has more cells than the header. Quote a value that holds ${JSON.stringify(header.delimiter)}`,
          ]
        : describeDamage(vehicle, amongImeis);
    if (reasons.length === 0) list.entries.push({ row, vehicle });
    else list.problems.push(...reasons.map((reason) => ({ row, reason })));
  }
  return list;
}

function describeDamage(vehicle: Registration, amongImeis: boolean): string[] {
  return LIST_FIELDS.flatMap((field) => {
    const damage = findDamage(field, vehicle[field], amongImeis);
    if (!damage) return [];
    return `${field} ${JSON.stringify(vehicle[field].slice(0, LONGEST_QUOTED_VALUE))} ${damage}`;
  });
}
