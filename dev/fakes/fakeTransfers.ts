import type { WebPage } from '@/domain/webPage';
import type { TransferErrorCode, TransferOptions, TransferResult } from '@/services/httpTransfer';
import type { ImageDownloader } from '@/services/imageDownloader';
import type { PageFetcher } from '@/services/pageFetcher';

import { findShopPage } from '../shop/shopPages';

export interface FakeTransferControls {
  requests: ({ url: string } & TransferOptions)[];
  /** When set, each transfer fails with it. */
  errorCode: TransferErrorCode | null;
  /**
   * Leaves the next transfer unresolved until the returned function is called. It then completes
   * even if it was cancelled, like a reply that was already on its way.
   */
  deferNextTransfer(): () => void;
}

function createFakeTransfer<Payload>(getResult: (url: string) => TransferResult<Payload>) {
  const deferrals: Promise<void>[] = [];
  const controls: FakeTransferControls = {
    requests: [],
    errorCode: null,
    deferNextTransfer() {
      let completeTransfer = () => {};
      deferrals.push(new Promise((resolve) => (completeTransfer = resolve)));
      return completeTransfer;
    },
  };

  async function runTransfer(
    url: string,
    options: TransferOptions,
  ): Promise<TransferResult<Payload>> {
    controls.requests.push({ url, ...options });
    await deferrals.shift();
    const { errorCode } = controls;
    return errorCode ? { status: 'failed', errorCode } : getResult(url);
  }

  return { controls, runTransfer };
}

/** Returns the stand-in shop's pages without a server. */
export function createFakePageFetcher(): PageFetcher & FakeTransferControls {
  const { controls, runTransfer } = createFakeTransfer<{ page: WebPage }>((url) => {
    const page = findShopPage(url);
    return page ? { status: 'completed', page } : { status: 'failed', errorCode: 'not_found' };
  });
  return Object.assign(controls, { fetchPage: runTransfer });
}

export function createFakeImageDownloader(): ImageDownloader & FakeTransferControls {
  const { controls, runTransfer } = createFakeTransfer<{ temporaryUri: string }>((url) => ({
    status: 'completed',
    temporaryUri: `file:///cache${new URL(url).pathname}`,
  }));
  return Object.assign(controls, { downloadImage: runTransfer });
}
