import Table from "cli-table3";
import type { Command } from "commander";

/** A command's result, for a program and for a person. */
export interface AdminOutcome {
  json: unknown;
  text: string;
}

export type AdminAction<Options> = (options: Options, command: Command) => Promise<void>;

export function printing<Options>(
  work: (options: Options) => Promise<AdminOutcome>,
): AdminAction<Options> {
  return async (options, command) => {
    const { json, text } = await work(options);
    console.log(command.optsWithGlobals().json ? JSON.stringify(json) : text);
  };
}

/** Draws rows under their keys as headings. */
export function drawTable(rows: Record<string, string | number>[], whenEmpty = ""): string {
  if (!rows[0]) return whenEmpty;
  const table = new Table({
    head: Object.keys(rows[0]),
    style: { head: [], border: [], compact: true },
  });
  table.push(...rows.map((row) => Object.values(row)));
  return table.toString();
}
