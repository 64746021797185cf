import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { createDeviceImages } from './images';

const nativeFileSystem = requireNativeModule('FileSystem');
const { manipulate } = requireNativeModule('ExpoImageManipulator');
const { launchImageLibraryAsync } = requireNativeModule('ExponentImagePicker');

const { pickSquareImage, getUri, getUploadPart, listFileNames, deleteImage } = createDeviceImages(
  () => 'id',
);

afterEach(() => {
  nativeFileSystem.__resetMockFileSystem();
});

function mockPickedPhoto(width = 4000, height = 3000) {
  async function saveAsync({ format }) {
    const file = new File(Paths.cache, 'output');
    file.write(format);
    return { uri: file.uri };
  }
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/photo.heic' }] });
  manipulate.mockReturnValue(context);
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

  expect(await new File(Paths.document, 'id.jpg').text()).toBe('jpeg');
  expect(Paths.cache.list()).toEqual([]);
});

it('resolves a file name against the document directory', () => {
  expect(getUri('id.jpg')).toBe(`${nativeFileSystem.documentDirectory}id.jpg`);
});

it('returns the stored file as the upload part', async () => {
  mockPickedPhoto();
  const fileName = await pickSquareImage();

  const uploadPart = await getUploadPart(fileName);

  expect(await uploadPart.text()).toBe('jpeg');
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
  new Directory(Paths.document, 'SQLite').create();
  new File(Paths.document, 'id.jpg').create();

  expect(await listFileNames()).toEqual(['id.jpg']);
});
