import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createDeviceImages } from './images';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const { pickSquareImage, getUri, getUploadPart, listFileNames, deleteImage } = createDeviceImages(
  () => 'id',
);
const existingUris = new Set();

beforeEach(() => {
  existingUris.clear();
  Paths.document = 'file:///container-1';
  File.mockImplementation((...segments) => {
    const uri = segments.join('/');
    function deleteFile() {
      if (!existingUris.delete(uri)) throw new Error(`${uri} does not exist`);
    }
    return {
      uri,
      exists: existingUris.has(uri),
      delete: deleteFile,
      move: async (destination) => {
        deleteFile();
        existingUris.add(destination.uri);
      },
    };
  });
});

function mockPickedPhoto(width = 4000, height = 3000) {
  async function saveAsync({ format }) {
    const uri = `file:///cache/output.${format}`;
    existingUris.add(uri);
    return { uri };
  }
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/photo.heic' }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it('returns null when the user cancels the picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickSquareImage()).toBeNull();
});

it.each([
  [4000, 3000, { originX: 500, originY: 0, width: 3000, height: 3000 }],
  [200, 301, { originX: 0, originY: 50, width: 200, height: 200 }],
])('crops the center square of a %i × %i photo', async (width, height, expectedRectangle) => {
  const { crop } = mockPickedPhoto(width, height);

  await pickSquareImage();

  expect(crop).toHaveBeenCalledWith(expectedRectangle);
});

it.each([
  [3000, 512],
  [200, 200],
])('resizes a square of %i pixels to %i', async (size, expectedSize) => {
  const { resize } = mockPickedPhoto(size, size);

  await pickSquareImage();

  expect(resize).toHaveBeenCalledWith({ width: expectedSize, height: expectedSize });
});

it('moves the JPEG from the cache to the document directory', async () => {
  mockPickedPhoto();

  await pickSquareImage();

  expect([...existingUris]).toEqual(['file:///container-1/id.jpg']);
});

it('resolves a file name against the current container path', async () => {
  mockPickedPhoto();
  const fileName = await pickSquareImage();

  Paths.document = 'file:///container-2';

  expect(getUri(fileName)).toBe('file:///container-2/id.jpg');
});

it('returns no upload part for a deleted image', async () => {
  mockPickedPhoto();
  const fileName = await pickSquareImage();

  await deleteImage(fileName);

  expect(await getUploadPart(fileName)).toBeNull();
});

it('ignores the deletion of a missing image', async () => {
  await expect(deleteImage('missing.jpg')).resolves.toBeUndefined();
});

it('lists only the images of the document directory', async () => {
  Paths.document = { list: () => [{ name: 'SQLite' }, { name: 'id.jpg' }] };

  expect(await listFileNames()).toEqual(['id.jpg']);
});
