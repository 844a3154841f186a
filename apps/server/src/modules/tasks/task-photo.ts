import { PHOTO_EDGE } from "@kerbhound/domain/task";
import sharp from "sharp";

import type { BodyAllowance } from "../../common/bodies/body-limit.decorator.ts";
import { Refusal } from "../../common/errors/refusal.ts";

const MOST_BYTES = 15_000_000;
const MOST_PIXELS = 120_000_000;
const DATA_URL_HEAD = /^data:[\w/+.-]*;base64,/;

/** Room for the largest photo in base64, with its notes and vehicles. */
export const PHOTO_ALLOWANCE: BodyAllowance = {
  bytes: 21_500_000,
  message: "A photo can be at most 15 MB",
};

// The other decoders, SVG's among them, never see an upload.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["Jpeg", "Png", "Webp"].map((kind) => `VipsForeignLoad${kind}Buffer`) });
// No photo is read twice.
sharp.cache(false);

function refuseAsUnreadable(): never {
  throw new Refusal(400, "not_an_image", "The photo is not a whole JPEG, PNG or WebP image");
}

/** Gives an upright JPEG of a modest size, with none of the camera's metadata. */
export async function preparePhoto(base64: string): Promise<Buffer> {
  const upload = Buffer.from(base64.replace(DATA_URL_HEAD, ""), "base64");
  if (upload.length === 0) refuseAsUnreadable();
  if (upload.length > MOST_BYTES) throw new Refusal(413, "too_large", PHOTO_ALLOWANCE.message);

  const image = sharp(upload, { failOn: "error", limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsUnreadable);
  if (width * height > MOST_PIXELS)
    throw new Refusal(413, "too_large", "A photo can be at most 120 megapixels");
  return image
    .autoOrient()
    .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer()
    .catch(refuseAsUnreadable);
}
