import type { Files, TextFile } from '../../../mobile/src/services/files';

/** `sizeBytes` defaults to the UTF-8 length of `text`. */
export type FakeDocument = { name: string; text: string; sizeBytes?: number };

export type FakeFiles = Files & {
  sharedFiles: TextFile[];
  sharedTexts: string[];
  /** With null, the initial value, the user cancels the picker. */
  setPickedDocument(document: FakeDocument | null): void;
};

export function createFakeFiles(): FakeFiles {
  const sharedFiles: TextFile[] = [];
  const sharedTexts: string[] = [];
  let pickedDocument: FakeDocument | null = null;
  return {
    sharedFiles,
    sharedTexts,
    setPickedDocument: (document) => {
      pickedDocument = document;
    },
    pickDocument: async () => {
      if (!pickedDocument) return null;
      const { name, text, sizeBytes = new TextEncoder().encode(text).length } = pickedDocument;
      return { name, sizeBytes, readText: async () => text };
    },
    shareFile: async (file) => void sharedFiles.push(file),
    shareText: async (text) => void sharedTexts.push(text),
  };
}
