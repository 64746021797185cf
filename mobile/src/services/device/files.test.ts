import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { deviceFiles } from './files';

const { getDocumentAsync } = requireNativeModule('ExpoDocumentPicker');
const { shareAsync } = requireNativeModule('ExpoSharing');

const exportFile = { name: 'dogear.json', mimeType: 'application/json', text: '{}' };

function pickDocument(content: string | Uint8Array) {
  const file = new File(Paths.cache, '1.csv');
  file.write(content);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'French.csv', uri: file.uri }] });
  return deviceFiles.pickDocument();
}

describe('pickDocument', () => {
  it('returns null when the user cancels the picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickDocument()).toBeNull();
  });

  it('returns the original name and the size in bytes', async () => {
    expect(await pickDocument('élève')).toMatchObject({ name: 'French.csv', sizeBytes: 7 });
  });

  it('reads UTF-8 text', async () => {
    const { readText } = await pickDocument('élève');

    expect(await readText()).toBe('élève');
  });

  it('reads invalid UTF-8 with replacement characters', async () => {
    const { readText } = await pickDocument(Buffer.from('élève', 'latin1'));

    expect(await readText()).toBe('\uFFFDl\uFFFDve');
  });
});

describe('shareFile', () => {
  it('shares a named file in the cache directory', async () => {
    await deviceFiles.shareFile(exportFile);

    expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'dogear.json').uri, {
      mimeType: 'application/json',
    });
  });

  it('overwrites an earlier file of the same name', async () => {
    await deviceFiles.shareFile({ ...exportFile, text: '{"version":1}' });

    await deviceFiles.shareFile(exportFile);

    expect(await new File(Paths.cache, 'dogear.json').text()).toBe('{}');
  });
});
