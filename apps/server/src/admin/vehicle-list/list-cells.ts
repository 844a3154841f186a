import type { ListField } from "./list-columns.ts";

const OUTER_BLANKS = /^[\s\p{Cf}]+|(?<![\s\p{Cf}])[\s\p{Cf}]+$/gu;
/** Ways to stop a spreadsheet from reading digits as a number: ="007", "007" and '007. */
const KEPT_AS_TEXT = /^=?"([^"]*)"$|^'(\d+)$/;

const ROUNDED_NUMBER = /^\d([.,]\d+E\+?|E\+)\d+$/i;
const FORMATTED_NUMBER = /^\d+[.,]0{1,2}$|^\d{1,3}([,.'’\s]\d{3}){4,}([.,]0+)?$/;
const USE_A_TEXT_COLUMN = "Take the ids from their source again, into a column formatted as text";

export function tidyCell(cell: string): string {
  return cell
    .normalize("NFC")
    .replace(/\p{Zs}/gu, " ")
    .replace(OUTER_BLANKS, "")
    .replace(KEPT_AS_TEXT, "$1$2");
}

export function holdsMostlyImeis(deviceIds: string[]): boolean {
  return deviceIds.filter((id) => /^\d{15}$/.test(id)).length * 2 >= deviceIds.length;
}

/** Says how saving the file has spoiled a value, if it has. Such a value is never guessed at. */
export function findDamage(
  field: ListField,
  value: string,
  amongImeis: boolean,
): string | undefined {
  if (value.includes("\uFFFD")) return 'is not UTF-8 text. Save the list as "CSV UTF-8"';
  if (/\p{Cc}/u.test(value)) return "holds a line break or a control character. Check its quotes";
  if (field === "model") return undefined;
  if (ROUNDED_NUMBER.test(value)) return `was rounded by a spreadsheet. ${USE_A_TEXT_COLUMN}`;
  if (FORMATTED_NUMBER.test(value)) return `was formatted as a number. ${USE_A_TEXT_COLUMN}`;
  if (field === "deviceId" && amongImeis && /^[1-9]\d{12,13}$/.test(value)) {
    return `is shorter than the other IMEIs, as if it lost a leading zero. ${USE_A_TEXT_COLUMN}`;
  }
  return undefined;
}
