import type { Registration } from "@kerbhound/domain/gateway";

export type ListField = keyof Registration;
export type ListColumns = Record<ListField, number>;

/** What suppliers call each column, in lower case and without spaces or punctuation. */
const HEADINGS: Record<ListField, RegExp> = {
  code: /^(vehicle|scooter|bike)?code$/,
  deviceId: /^(iot)?(device(id)?|(device)?imei(no|number)?)$|^iotid$/,
  model: /^(vehicle|scooter|bike)?model(name)?$/,
};
export const LIST_FIELDS = Object.keys(HEADINGS) as ListField[];

function isHeadingOf(field: ListField, cell: string): boolean {
  return HEADINGS[field].test(cell.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ""));
}

export function countHeadings(cells: string[]): number {
  return LIST_FIELDS.filter((field) => cells.some((cell) => isHeadingOf(field, cell))).length;
}

export function findColumns(header: string[]): ListColumns {
  const columnOf = (field: ListField): number => {
    const [heading, rival] = header.filter((cell) => isHeadingOf(field, cell));
    if (heading === undefined) {
      const name = field === "deviceId" ? "deviceId (or IMEI)" : field;
      const found = header.filter(Boolean).join(", ");
      throw new Error(`The list has no ${name} column. Its columns are: ${found}.`);
    }
    if (rival !== undefined) {
      throw new Error(`Both "${heading}" and "${rival}" could be the ${field} column. Rename one.`);
    }
    return header.indexOf(heading);
  };
  return { code: columnOf("code"), deviceId: columnOf("deviceId"), model: columnOf("model") };
}
