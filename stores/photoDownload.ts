import type { TransferOptions } from '@/services/httpTransfer';
import type { Services } from '@/services/services';

/** Stores the image at `imageUrl` like a picked photo. Returns its file name, or null on failure. */
export async function downloadPhoto(
  { imageDownloader, logger, photoStorage }: Services,
  imageUrl: string,
  options: TransferOptions,
): Promise<string | null> {
  try {
    const result = await imageDownloader.downloadImage(imageUrl, options);
    if (result.status === 'failed') return null;
    return await photoStorage.importPhoto(result.temporaryUri);
  } catch (error) {
    logger.logError(error);
    return null;
  }
}
