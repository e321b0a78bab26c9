import { PNG } from 'pngjs';

import type { ImageName } from './shopCatalog';

/** Wider than a stored photo, so that an import has to resize it. */
const IMAGE_SIZE = 1000;
/** Shapes use coordinates from 0 to this value. */
const CANVAS_SIZE = 100;
const OPAQUE_ALPHA = 0xff;
const BACKGROUND_COLOR = 0xf3ece1;

interface Shape {
  color: number;
  containsPoint(x: number, y: number): boolean;
}

type Box = [centerX: number, centerY: number, width: number, height: number];

function createRoundedBox(color: number, box: Box, radius: number): Shape {
  const [centerX, centerY, width, height] = box;
  return {
    color,
    containsPoint(x, y) {
      const distanceX = Math.max(Math.abs(x - centerX) - width / 2 + radius, 0);
      const distanceY = Math.max(Math.abs(y - centerY) - height / 2 + radius, 0);
      return distanceX ** 2 + distanceY ** 2 <= radius ** 2;
    },
  };
}

/** The shapes of each image, from front to back. */
const SHAPES: Record<ImageName, Shape[]> = {
  headphones: [
    createRoundedBox(0xc98d5a, [33, 64, 8, 30], 4),
    createRoundedBox(0xc98d5a, [67, 64, 8, 30], 4),
    createRoundedBox(0x2f3e4e, [26, 64, 16, 25], 7),
    createRoundedBox(0x2f3e4e, [74, 64, 16, 25], 7),
    createRoundedBox(BACKGROUND_COLOR, [50, 85, 100, 50], 1),
    createRoundedBox(BACKGROUND_COLOR, [50, 60, 46, 68], 23),
    createRoundedBox(0x44586d, [50, 60, 57, 80], 28),
  ],
  lamp: [
    createRoundedBox(0x7d9478, [50, 32, 44, 30], 4),
    createRoundedBox(0xffd98a, [50, 47, 12, 12], 6),
    createRoundedBox(0xa97c2f, [50, 81, 30, 5], 2.5),
    createRoundedBox(0xc79a45, [50, 64, 3, 34], 1),
  ],
  casserole: [
    createRoundedBox(0xa8481f, [50, 44, 64, 4], 2),
    createRoundedBox(0xcf6532, [50, 54, 58, 38], 11),
    createRoundedBox(0xa8481f, [50, 52, 76, 5], 2.5),
    createRoundedBox(0x29231d, [50, 32.5, 12, 6], 2.5),
  ],
  camera: [
    createRoundedBox(0xffffff, [47, 52, 4, 4], 2),
    createRoundedBox(0x1d2630, [50, 55, 21, 21], 10.5),
    createRoundedBox(0xf7f4ee, [50, 55, 31, 31], 15.5),
    createRoundedBox(0xffd98a, [70, 36, 9, 6], 2),
    createRoundedBox(0x6fa3ad, [50, 52, 62, 48], 9),
    createRoundedBox(0xa8481f, [33, 27, 10, 6], 2),
  ],
};

const imageCache = new Map<string, Uint8Array>();

function drawImage(shapes: Shape[]): Uint8Array {
  const scale = CANVAS_SIZE / IMAGE_SIZE;
  const image = new PNG({ width: IMAGE_SIZE, height: IMAGE_SIZE });
  image.data.fill(OPAQUE_ALPHA);
  for (let y = 0; y < IMAGE_SIZE; y += 1) {
    for (let x = 0; x < IMAGE_SIZE; x += 1) {
      const frontShape = shapes.find((shape) => shape.containsPoint(x * scale, y * scale));
      // Each pixel is four bytes: RGB, then alpha.
      image.data.writeUIntBE(frontShape?.color ?? BACKGROUND_COLOR, 4 * (y * IMAGE_SIZE + x), 3);
    }
  }
  return PNG.sync.write(image);
}

/** Returns the PNG at `path`, or null if the shop has none. */
export function findProductImage(path: string): Uint8Array | null {
  const shapes = Object.entries(SHAPES).find(([name]) => path === `/images/${name}.png`)?.[1];
  if (!shapes) return null;
  const image = imageCache.get(path) ?? drawImage(shapes);
  imageCache.set(path, image);
  return image;
}
