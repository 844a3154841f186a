import fc from "fast-check";
import { expect, test } from "vitest";

import { readVehicleList } from "../src/admin/vehicle-list/read-vehicle-list.ts";

const VEHICLES = [
  { code: "007", deviceId: "013500000000017", model: "Cargo, long" },
  { code: "B-12", deviceId: "353500000000025", model: "Straße 10" },
];
const HEADER = "code,deviceId,model";
const FIRST = '007,013500000000017,"Cargo, long"';
const SECOND = "B-12,353500000000025,Straße 10";

const read = (text, encoding = "utf8") => readVehicleList(Buffer.from(text, encoding));
function vehiclesIn(text, encoding?) {
  const { entries, problems } = read(text, encoding);
  expect(problems).toEqual([]);
  return entries.map(({ vehicle }) => vehicle);
}

test.each([
  ["commas", `${HEADER}\n${FIRST}\n${SECOND}\n`],
  ["mixed line ends and none at the end", `${HEADER}\r${FIRST}\r\n${SECOND}`],
  [
    "a byte-order mark and semicolons",
    "\uFEFFsep=;\r\nCODE;Device_ID;Model\r\n007;013500000000017;Cargo, long\r\nB-12;353500000000025;Straße 10\r\n",
  ],
  [
    "UTF-16 with padded cells",
    "\uFEFFCode\tIMEI\tModel\n007\t 013500000000017 \t Cargo, long \nB-12\t353500000000025\t  Straße 10\n",
    "utf16le",
  ],
  [
    "a title, blank rows and other columns",
    'Model list,,,\n,,,\nIMEI no.,Frame,Model,Bike code\n013500000000017,x,"Cargo, long",007\n\n353500000000025,y,Straße 10,B-12\n,,,\n',
  ],
  [
    "spaces typed around the commas",
    `code, deviceId, model\n"007" , 013500000000017, "Cargo, long"\n${SECOND}`,
  ],
  [
    "digits guarded as text",
    `${HEADER}\n'007,"=""013500000000017""","Cargo, long"\nB-12,="353500000000025",Straße 10`,
  ],
  [
    "invisible characters from a web page",
    `${HEADER}\n${FIRST}\n\u200BB-12,\u202A353500000000025\u202C,Straße\u00A010`,
  ],
  ["a comma ending every row", `${HEADER}\n${FIRST},\n${SECOND},`],
  ["two lists joined", `\uFEFF${HEADER}\n${FIRST}\n\uFEFF${HEADER}\n${SECOND}`],
])("a list with %s reads as the clean one", (_form, text, encoding?) => {
  expect(vehiclesIn(text, encoding)).toEqual(VEHICLES);
});

test.each([
  ["B-12,3.535E+14,City", "rounded by a spreadsheet"],
  ['B-12,"3,535E+14",City', "rounded by a spreadsheet"],
  ["B-12,353500000000025.00,City", "formatted as a number"],
  ['B-12,"353,500,000,000,025",City', "formatted as a number"],
  ["B-12,13500000000025,City", "lost a leading zero"],
  ["B-12,353500000000025,Cargo, long", "more cells than the header"],
  ['B-12,353500000000025,"City\nB-13,353500000000033,City"', "line break"],
  [SECOND, "not UTF-8", "latin1"],
])("the row %j is named as %s", (row, cause, encoding?) => {
  const { problems } = read(`Title\n${HEADER}\n${FIRST}\n\n${row}\n`, encoding);
  expect(problems).toEqual([{ row: 5, reason: expect.stringContaining(cause) }]);
});

test.each([
  ["", "no row that names the columns"],
  [FIRST, "no row that names the columns"],
  [HEADER, "no vehicles"],
  ["code,model\n007,City", "no deviceId (or IMEI) column"],
  ["code,IMEI,Device ID,model\n007,1,2,City", 'Both "IMEI" and "Device ID"'],
  [`${HEADER}\n007,1,"City\n`, "Quote Not Closed"],
])("the file %j is refused with its cause", (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});

test("ids that only look like numbers are kept", () => {
  const ids = ["12E45", "10.0.0.100", "42", "0042"];
  const text = [HEADER, ...ids.map((id, n) => `V-${n},${id},City`)].join("\n");
  expect(vehiclesIn(text).map(({ deviceId }) => deviceId)).toEqual(ids);
});

test("a model's text survives every delimiter and encoding", () => {
  const model = fc
    .string({ unit: fc.constantFrom(...`aZ9 ,;|"'=éß一自転車नी🛴`) })
    .map((text) => `M${text}X`);
  const delimiters = fc.constantFrom(",", ";", "\t", "|");
  const encodings = fc.constantFrom("utf8", "utf16le");
  fc.assert(
    fc.property(
      fc.array(model, { minLength: 1 }),
      delimiters,
      encodings,
      (models, delimiter, encoding) => {
        const rows = models.map((text, n) => [
          `V-${n}`,
          `D-${n}`,
          `"${text.replaceAll('"', '""')}"`,
        ]);
        const text = [HEADER.split(","), ...rows].map((row) => row.join(delimiter)).join("\r\n");
        expect(vehiclesIn(`\uFEFF${text}`, encoding).map(({ model }) => model)).toEqual(models);
      },
    ),
    { seed: 23 },
  );
});
