import type { IncomingMessage, ServerResponse } from 'node:http';

import { findProductImage } from './productImages';
import { REDIRECTS, SHOP_MOUNT_PATH, SHOP_ORIGIN } from './shopCatalog';
import { findShopPage } from './shopPages';

const HTML_HEADERS = { 'Content-Type': 'text/html; charset=utf-8' };
const OVERSIZED_PAGE_LENGTH = 11 * 1024 * 1024;
const SLOW_CHUNK_INTERVAL_MS = 500;

/** Keeps sending bytes without ending, so that an idle timeout would never expire. */
function streamEndlessly(response: ServerResponse): void {
  const timer = setInterval(() => response.write(' '), SLOW_CHUNK_INTERVAL_MS);
  response.on('close', () => clearInterval(timer));
}

function sendResponse(path: string, response: ServerResponse): void {
  const image = findProductImage(path);
  const page = findShopPage(`${SHOP_ORIGIN}${path}`);

  if (image) {
    response.writeHead(200, { 'Content-Type': 'image/png' }).end(image);
  } else if (!page) {
    response.writeHead(404, HTML_HEADERS).end('<h1>Page not found</h1>');
  } else if (path in REDIRECTS) {
    response.writeHead(302, { Location: `${SHOP_MOUNT_PATH}${REDIRECTS[path]}` }).end();
  } else if (path === '/blocked') {
    response.writeHead(403, HTML_HEADERS).end('<h1>Access denied</h1>');
  } else if (path === '/slow') {
    streamEndlessly(response.writeHead(200, HTML_HEADERS));
  } else if (path === '/oversized') {
    response.writeHead(200, HTML_HEADERS).end(page.html.padEnd(OVERSIZED_PAGE_LENGTH));
  } else {
    response.writeHead(200, HTML_HEADERS).end(page.html);
  }
}

/** Answers requests under `SHOP_MOUNT_PATH`, and calls `next` for all others. */
export function handleShopRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const [path = ''] = request.url?.split('?') ?? [];
  if (!path.startsWith(`${SHOP_MOUNT_PATH}/`)) return next();
  sendResponse(path.slice(SHOP_MOUNT_PATH.length), response);
}
