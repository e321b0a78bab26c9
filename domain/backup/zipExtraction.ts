import { buf as calculateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { BackupError } from './backupError';
import { assertWithinLimit } from './format';
import {
  DEFLATE_METHOD,
  type RandomAccessFile,
  readCompressedBytes,
  STORE_METHOD,
  type ZipEntry,
} from './zipDirectory';

// Deflate expands at most 1,032 times, so one chunk yields at most 17 MB.
const INFLATE_CHUNK_LENGTH = 16_384;

/** Stops at the first chunk that exceeds the declared `byteCount`, where `set` throws. */
function inflateEntry({ name, byteCount }: ZipEntry, compressedBytes: Uint8Array): Uint8Array {
  const output = new Uint8Array(byteCount);
  let outputOffset = 0;
  const inflater = new Inflate((chunk) => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_LENGTH) {
      const endOffset = offset + INFLATE_CHUNK_LENGTH;
      const isFinal = endOffset >= compressedBytes.length;
      inflater.push(compressedBytes.subarray(offset, endOffset), isFinal);
    }
  } catch (cause) {
    throw new BackupError('corrupted', `${name} does not inflate to ${byteCount} bytes`, { cause });
  }
  return output;
}

/** Skips the checksum, so use it only on an entry that `extractVerifiedEntry` has accepted. */
export async function extractEntry(file: RandomAccessFile, entry: ZipEntry): Promise<Uint8Array> {
  const { name, isEncrypted, compressionMethod, byteCount } = entry;
  if (isEncrypted) throw new BackupError('unsupported_zip', `${name} is encrypted`);
  if (compressionMethod !== STORE_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new BackupError('unsupported_zip', `${name} has compressionMethod ${compressionMethod}`);
  }
  assertWithinLimit('entryByteCount', byteCount);
  const bytes = await readCompressedBytes(file, entry);
  return compressionMethod === DEFLATE_METHOD ? inflateEntry(entry, bytes) : bytes;
}

export async function extractVerifiedEntry(file: RandomAccessFile, entry: ZipEntry) {
  const bytes = await extractEntry(file, entry);
  if (bytes.length !== entry.byteCount || calculateCrc32(bytes) !== entry.crc32) {
    throw new BackupError('corrupted', `${entry.name} does not match its byteCount and crc32`);
  }
  return bytes;
}
