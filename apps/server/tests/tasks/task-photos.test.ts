import sharp from "sharp";
import { expect, test } from "vitest";

import { createStockedFleet } from "../support/stocked-fleet.ts";
import { addTask, plainImage, samplePhoto } from "../support/task-samples.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const fleet = await createStockedFleet(server, 1);
const jpeg = await plainImage(800, 600).jpeg().toBuffer();
const padded = (size) => Buffer.concat([jpeg], size);

function claimingSide(pixels) {
  const copy = Buffer.from(jpeg);
  const frameHeader = copy.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) copy.writeUInt16BE(pixels, frameHeader + offset);
  return copy;
}

async function stored(photo) {
  const { photoUrl } = await addTask(fleet, { status: "done", photo });
  const { headers, body } = await fleet.operator.get(photoUrl);
  expect(headers.get("content-type")).toBe("image/jpeg");
  return sharp(body).metadata();
}

test("a photo is turned upright, made smaller and stripped of its metadata", async () => {
  const photo = await samplePhoto(
    plainImage(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: "Olga" }, IFD3: { GPSLatitude: "41/1 52/1 0/1" } })
      .jpeg(),
  );
  expect(Buffer.from(photo, "base64").includes("Olga")).toBe(true);
  const { width, height, exif, icc, orientation } = await stored(photo);
  expect({ width, height, exif, icc, orientation }).toEqual({ width: 1200, height: 1600 });
});

test.each(["png", "webp"])("a small %s keeps its size, as a JPEG", async (format) => {
  const metadata = await stored(await samplePhoto(plainImage(64, 48).toFormat(format)));
  expect(metadata).toMatchObject({ format: "jpeg", width: 64, height: 48 });
});

test("a photo of exactly 15 MB is taken", async () => {
  expect((await stored(padded(15_000_000).toString("base64"))).width).toBe(800);
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
test.each([
  ["text", 400, /not a whole JPEG/, () => Buffer.from("Not a picture")],
  ["an empty file", 400, /not a whole JPEG/, () => Buffer.alloc(0)],
  ["a drawing in SVG", 400, /not a whole JPEG/, () => Buffer.from(SVG)],
  ["half a JPEG", 400, /not a whole JPEG/, () => jpeg.subarray(0, jpeg.length / 2)],
  ["a byte over 15 MB", 413, /at most 15 MB/, () => padded(15_000_001)],
  ["17 MB", 413, /at most 15 MB/, () => padded(17_000_000)],
  ["too many pixels", 413, /120 megapixels/, () => claimingSide(30_000)],
])("%s is refused with %i, and the task stays in progress", async (_, status, message, file) => {
  const task = await addTask(fleet, { status: "in_progress" });
  const photo = file().toString("base64");
  const reply = await fleet.operator.post(`/tasks/${task.id}/complete`, { photo });
  expect(reply.status).toBe(status);
  expect(reply.body.error.message).toMatch(message);
  expect((await fleet.operator.get(`/tasks/${task.id}`)).body).toEqual(task);
});
