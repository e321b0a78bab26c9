import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// The images are wider than a stored photo, so that an import has to resize them.
const IMAGE_DIRECTORY = path.join(__dirname, 'images');

/** Returns the PNG file that `urlPath`, such as `/images/lamp.png`, names. */
export function findProductImage(urlPath: string): Uint8Array | null {
  const fileName = readdirSync(IMAGE_DIRECTORY).find((name) => urlPath === `/images/${name}`);
  return fileName ? readFileSync(path.join(IMAGE_DIRECTORY, fileName)) : null;
}
