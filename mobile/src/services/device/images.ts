import { File, Paths } from 'expo-file-system';
import type { Images } from '../images';
import { pickSquareJpeg } from './pickSquareJpeg';

/** The system can purge the cache directory, so images are stored in the document directory. */
function getImageFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export function createDeviceImages(generateId: () => string): Images {
  return {
    pickSquareImage: async () => {
      const temporaryUri = await pickSquareJpeg();
      if (!temporaryUri) return null;
      const fileName = `${generateId()}.jpg`;
      await new File(temporaryUri).move(getImageFile(fileName));
      return fileName;
    },
    getUri: (fileName) => getImageFile(fileName).uri,
    getUploadPart: async (fileName) => {
      const file = getImageFile(fileName);
      return file.exists ? file : null;
    },
    listFileNames: async () =>
      Paths.document
        .list()
        .map(({ name }) => name)
        .filter((name) => name.endsWith('.jpg')),
    deleteImage: async (fileName) => {
      const file = getImageFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
