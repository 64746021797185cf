import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('returns null when the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickDocument()).toBeNull();
});

it('returns the name and size of a document without reading it', async () => {
  const file = { size: 2048, text: jest.fn() };
  File.mockImplementation(() => file);
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'term.ics', uri: 'file:///cache/1.ics' }],
  });

  const document = await deviceFiles.pickDocument();

  expect(document).toMatchObject({ name: 'term.ics', sizeBytes: 2048 });
  expect(file.text).not.toHaveBeenCalled();
});

it('shares text as a named file in the cache directory', async () => {
  const write = jest.fn();
  File.mockImplementation((...segments) => ({ uri: segments.join('/'), create: jest.fn(), write }));

  await deviceFiles.shareFile({ name: 'dogear.json', mimeType: 'application/json', text: '{}' });

  expect(write).toHaveBeenCalledWith('{}');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/dogear.json', {
    mimeType: 'application/json',
  });
});
