import type { TransferOptions } from '@/services/httpTransfer';
import type { Services } from '@/services/services';

export type PhotoErrorCode = 'photo_too_large' | 'photo_failed';

export interface PhotoDownloadResult {
  fileName?: string;
  errorCode?: PhotoErrorCode;
}

/** Stores the image at `imageUrl` like a picked photo. It never rejects. */
export async function downloadPhoto(
  { imageDownloader, logger, photoStorage }: Services,
  imageUrl: string,
  options: TransferOptions,
): Promise<PhotoDownloadResult> {
  try {
    const result = await imageDownloader.downloadImage(imageUrl, options);
    if (result.status === 'failed') {
      return { errorCode: result.errorCode === 'too_large' ? 'photo_too_large' : 'photo_failed' };
    }
    return { fileName: await photoStorage.importPhoto(result.temporaryUri) };
  } catch (error) {
    logger.logError(error);
    return { errorCode: 'photo_failed' };
  }
}
