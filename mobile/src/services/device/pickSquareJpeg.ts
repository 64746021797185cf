import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_SIZE_PIXELS = 512;
const JPEG_QUALITY = 0.85;

/**
 * Resolves to the URI of a temporary file, or null when the user cancels. Re-encoding converts HEIC
 * and drops GPS tags.
 */
export async function pickSquareJpeg(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (!asset) return null;

  // The picker may report a size of 0, and its crop is not always square.
  const sourceImage = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const cropSize = Math.min(sourceImage.width, sourceImage.height);
  const outputSize = Math.min(cropSize, MAX_SIZE_PIXELS);
  const squareImage = await ImageManipulator.manipulate(sourceImage)
    .crop({
      originX: Math.floor((sourceImage.width - cropSize) / 2),
      originY: Math.floor((sourceImage.height - cropSize) / 2),
      width: cropSize,
      height: cropSize,
    })
    .resize({ width: outputSize, height: outputSize })
    .renderAsync();
  const { uri } = await squareImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}
