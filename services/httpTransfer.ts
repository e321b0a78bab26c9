import { type AxiosInstance, isAxiosError } from 'axios';

import { upgradeToHttps } from '@/domain/webPage';

export const TRANSFER_TIMEOUT_MS = 10_000;
const MAX_TRANSFER_BYTE_COUNT = 10 * 1024 * 1024;

// Many shops refuse the default, which names okhttp or CFNetwork.
const MOBILE_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Mobile/15E148 Safari/604.1';

export type TransferErrorCode =
  'cancelled' | 'timeout' | 'too_large' | 'blocked' | 'not_found' | 'unreachable';

const ERROR_CODES_BY_HTTP_STATUS: Record<number, TransferErrorCode> = {
  401: 'blocked',
  403: 'blocked',
  404: 'not_found',
  410: 'not_found',
  429: 'blocked',
  503: 'blocked',
};

export interface TransferOptions {
  /** The value of the Accept-Language header. */
  acceptLanguage: string;
  signal: AbortSignal;
}

export type TransferResult<Payload> =
  ({ status: 'completed' } & Payload) | { status: 'failed'; errorCode: TransferErrorCode };

interface ResourceRequest extends TransferOptions {
  url: string;
  accept: string;
  responseType: 'text' | 'arraybuffer';
}

function classifyError(error: unknown): TransferErrorCode {
  const httpStatus = isAxiosError(error) ? error.response?.status : undefined;
  return ERROR_CODES_BY_HTTP_STATUS[httpStatus ?? 0] ?? 'unreachable';
}

/** Sends a GET request without cookies, within the time and size limits. It never rejects. */
export async function fetchResource<Body>(
  httpClient: AxiosInstance,
  { url, accept, acceptLanguage, responseType, signal }: ResourceRequest,
): Promise<TransferResult<{ body: Body; finalUrl: string }>> {
  if (signal.aborted) return { status: 'failed', errorCode: 'cancelled' };
  const requestUrl = upgradeToHttps(url);
  const controller = new AbortController();
  let abortCode: TransferErrorCode | undefined;

  function abortTransfer(errorCode: TransferErrorCode): void {
    abortCode ??= errorCode;
    controller.abort();
  }

  const cancelTransfer = () => abortTransfer('cancelled');
  signal.addEventListener('abort', cancelTransfer);
  // On iOS, the `timeout` option limits idle time only.
  const timer = setTimeout(() => abortTransfer('timeout'), TRANSFER_TIMEOUT_MS);

  try {
    const { data, request } = await httpClient.get<Body>(requestUrl, {
      responseType,
      signal: controller.signal,
      withCredentials: false,
      headers: {
        Accept: accept,
        'Accept-Language': acceptLanguage,
        'Cache-Control': 'no-store',
        'User-Agent': MOBILE_USER_AGENT,
      },
      // The XHR adapter ignores the `maxContentLength` option.
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_TRANSFER_BYTE_COUNT) abortTransfer('too_large');
      },
    });
    return { status: 'completed', body: data, finalUrl: request?.responseURL || requestUrl };
  } catch (error) {
    return { status: 'failed', errorCode: abortCode ?? classifyError(error) };
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', cancelTransfer);
  }
}
