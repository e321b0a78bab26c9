import { Buffer } from 'node:buffer';
import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// 8 bits per channel, RGB, default compression and filtering, no interlacing.
const PIXEL_FORMAT = Buffer.from([8, 2, 0, 0, 0]);
const BYTES_PER_PIXEL = 3;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/** Encodes a square image. `getColor` returns a pixel as 0xRRGGBB. */
export function encodePng(size: number, getColor: (x: number, y: number) => number): Buffer {
  // Each row starts with its filter type, which stays 0.
  const rowLength = 1 + size * BYTES_PER_PIXEL;
  const rows = Buffer.alloc(size * rowLength);
  for (let y = 0; y < size; y += 1) {
    for (let x = 0; x < size; x += 1) {
      rows.writeUIntBE(getColor(x, y), y * rowLength + 1 + x * BYTES_PER_PIXEL, BYTES_PER_PIXEL);
    }
  }
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(size), encodeUint32(size), PIXEL_FORMAT])),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
