import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createShopHttpClient } from '@/dev/shop/shopHttpClient';
import { handleShopRequest } from '@/dev/shop/shopMiddleware';

export type ShopServer = Awaited<ReturnType<typeof startShopServer>>;

/** Serves the stand-in shop on loopback. `httpClient` directs the shop's addresses to it. */
export async function startShopServer() {
  const server = createServer((request, response) =>
    handleShopRequest(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    server,
    httpClient: createShopHttpClient(`http://127.0.0.1:${port}`),
    async stopServer() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
