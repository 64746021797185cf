import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../../../mobile/src/services/files';

/** Picks through the file chooser, downloads a shared file and logs shared text. */
export function createBrowserFiles(): Files {
  return {
    pickDocument: async () => {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
    },
    shareFile: async ({ name, mimeType, text }) => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    shareText: async (text) => console.log(text),
  };
}
