import { pickSquareJpeg } from '../../../mobile/src/services/device/pickSquareJpeg';
import type { Images } from '../../../mobile/src/services/images';

const KEY_PREFIX = 'dev.image.';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result)));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

/** Stores each image in localStorage as a data URL, so that a queued upload survives a reload. */
export function createBrowserImages(generateId: () => string): Images {
  return {
    pickSquareImage: async () => {
      const blobUrl = await pickSquareJpeg();
      if (!blobUrl) return null;
      const fileName = `${generateId()}.jpg`;
      localStorage.setItem(KEY_PREFIX + fileName, await readDataUrl(await fetchBlob(blobUrl)));
      return fileName;
    },
    getUri: (fileName) => localStorage.getItem(KEY_PREFIX + fileName) ?? '',
    getUploadPart: async (fileName) => {
      const dataUrl = localStorage.getItem(KEY_PREFIX + fileName);
      return dataUrl
        ? new File([await fetchBlob(dataUrl)], fileName, { type: 'image/jpeg' })
        : null;
    },
    listFileNames: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
    deleteImage: async (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  };
}
