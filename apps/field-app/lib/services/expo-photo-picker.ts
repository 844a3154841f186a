import { PHOTO_EDGE } from "@kerbhound/domain/task";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { PhotoPicker } from "./photo-picker";

/** A camera's full picture would take minutes to send over a poor network. */
async function toSmallJpeg({ assets }: ImagePicker.ImagePickerResult): Promise<string | null> {
  if (!assets?.[0]) return null;
  const { uri, width, height } = assets[0];
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_EDGE)
    context.resize(width > height ? { width: PHOTO_EDGE } : { height: PHOTO_EDGE });
  const image = await context.renderAsync().finally(() => context.release());
  const { base64 } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true })
    .finally(() => image.release());
  return base64!;
}

export const expoPhotoPicker: PhotoPicker = {
  async pick(source) {
    const camera = source === "camera";
    if (camera && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
      throw new Error("Allow Kerbhound to use the camera in your phone's settings.");
    const launch = camera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    try {
      return await toSmallJpeg(await launch({ mediaTypes: "images" }));
    } catch {
      throw new Error(
        camera
          ? "The camera gave no photo. Try again."
          : "That file is not an image. Choose another.",
      );
    }
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? toSmallJpeg(result) : null;
  },
};
