/** Persist an image's `fileName`, never its URI: the iOS container path changes with an app update. */
export interface Images {
  /** Stores the picked photo as a small square JPEG. Resolves to its file name, or null when the user cancels. */
  pickSquareImage(): Promise<string | null>;
  getUri(fileName: string): string;
  /** Resolves to the value to append to a `FormData`, or null when the file does not exist. */
  getUploadPart(fileName: string): Promise<Blob | null>;
  listFileNames(): Promise<string[]>;
  /** A no-op when the file does not exist. */
  deleteImage(fileName: string): Promise<void>;
}
