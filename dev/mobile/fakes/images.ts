import type { Images } from '../../../mobile/src/services/images';
import { generateFakeId } from './generateId';

export type FakeImages = Images & {
  storedImages: Map<string, Blob>;
  /** With null, the initial value, the user cancels the picker. */
  setPickedImage(image: Blob | null): void;
};

export function createFakeImages(): FakeImages {
  const storedImages = new Map<string, Blob>();
  let pickedImage: Blob | null = null;
  return {
    storedImages,
    setPickedImage: (image) => {
      pickedImage = image;
    },
    pickSquareImage: async () => {
      if (!pickedImage) return null;
      const fileName = `${generateFakeId()}.jpg`;
      storedImages.set(fileName, pickedImage);
      return fileName;
    },
    getUri: (fileName) => `file:///documents/${fileName}`,
    getUploadPart: async (fileName) => storedImages.get(fileName) ?? null,
    listFileNames: async () => [...storedImages.keys()],
    deleteImage: async (fileName) => void storedImages.delete(fileName),
  };
}
