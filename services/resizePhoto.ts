import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_PHOTO_WIDTH = 800;
const WEBP_QUALITY = 0.8;

/**
 * Writes a temporary image at most 800 px wide and returns its URI. Re-encoding drops EXIF data.
 * WebP keeps a transparent background, which JPEG would turn black on Android.
 */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const sourceImage = await context.renderAsync();
    // `resize` would also enlarge a narrower image.
    const width = Math.min(sourceImage.width, MAX_PHOTO_WIDTH);
    const resizedImage = await context.resize({ width }).renderAsync();
    const { uri } = await resizedImage.saveAsync({
      format: SaveFormat.WEBP,
      compress: WEBP_QUALITY,
    });
    sourceImage.release();
    resizedImage.release();
    return uri;
  } finally {
    context.release();
  }
}
