import axios, { type AxiosInstance } from 'axios';

import type { WebPage } from '@/domain/webPage';

import { fetchResource, type TransferOptions, type TransferResult } from './httpTransfer';

export interface PageFetcher {
  /** It never rejects. */
  fetchPage(url: string, options: TransferOptions): Promise<TransferResult<{ page: WebPage }>>;
}

export function createPageFetcher(httpClient: AxiosInstance = axios): PageFetcher {
  return {
    async fetchPage(url, options) {
      const result = await fetchResource<string>(httpClient, {
        ...options,
        url,
        accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
        responseType: 'text',
      });
      if (result.status === 'failed') return result;
      return { status: 'completed', page: { url: result.finalUrl, html: result.body } };
    },
  };
}
