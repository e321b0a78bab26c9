import { type AxiosInstance, create as createHttpClient } from 'axios';

import { SHOP_MOUNT_PATH, SHOP_ORIGIN } from './shopCatalog';

/** Returns a client that directs `SHOP_ORIGIN` to `serverOrigin`, and other hosts unchanged. */
export function createShopHttpClient(serverOrigin: string): AxiosInstance {
  const publicBaseUrl = `${SHOP_ORIGIN}/`;
  const localBaseUrl = `${serverOrigin}${SHOP_MOUNT_PATH}/`;
  const httpClient = createHttpClient();

  httpClient.interceptors.request.use((config) =>
    config.url?.startsWith(publicBaseUrl)
      ? { ...config, url: config.url.replace(publicBaseUrl, localBaseUrl) }
      : config,
  );
  httpClient.interceptors.response.use((response) => {
    // Node's adapter, which tests use, reports the final address on `res`.
    const finalUrl: string = response.request.responseURL ?? response.request.res.responseUrl;
    return { ...response, request: { responseURL: finalUrl.replace(localBaseUrl, publicBaseUrl) } };
  });
  return httpClient;
}
