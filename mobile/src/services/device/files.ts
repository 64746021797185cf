import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Files } from '../files';

export const deviceFiles: Files = {
  pickDocument: async () => {
    // No MIME filter: Android providers report .ics and .csv files under inconsistent types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // On iOS, `file.text` rejects invalid UTF-8, which the parsers expect as U+FFFD.
    const readText = async (): Promise<string> => new TextDecoder().decode(await file.bytes());
    return { name: asset.name, sizeBytes: file.size, readText };
  },
  shareFile: async ({ name, mimeType, text }) => {
    // The receiving app may read the file after the sheet closes, so it stays in the cache.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
