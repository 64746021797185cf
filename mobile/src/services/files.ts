export type PickedDocument = {
  name: string;
  sizeBytes: number;
  /** Separate from picking, so that the caller can reject a file by `sizeBytes` without loading it. */
  readText(): Promise<string>;
};

export type TextFile = { name: string; mimeType: string; text: string };

export interface Files {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
