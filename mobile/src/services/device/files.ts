import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Files } from '../files';

/** Reads invalid UTF-8 as U+FFFD, by which the parsers detect it. On iOS `text` rejects instead. */
function readText(file: File): Promise<string> {
  return file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
}

export const deviceFiles: Files = {
  pickDocument: async () => {
    // No MIME filter: Android providers report .ics and .csv files under inconsistent types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => readText(file) };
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
