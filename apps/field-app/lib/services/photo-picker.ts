export type PhotoSource = "camera" | "library";

export interface PhotoPicker {
  /** A JPEG in base64, or null if the user backed out. A rejection's message is fit to show. */
  pick(source: PhotoSource): Promise<string | null>;
  /** The photo of a pick during which Android ended the app, given once. */
  recover(): Promise<string | null>;
}
