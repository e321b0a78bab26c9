import { strFromU8 } from 'fflate';

import { BackupError } from './backupError';
import { assertWithinLimit } from './format';

// fflate cannot locate the entries: `unzipSync` needs the whole file in memory, and `Unzip` ends an
// entry at the first bytes that resemble a zip signature, which a photo can contain.
// The field offsets are those of PKWARE's APPNOTE.TXT, sections 4.3.7, 4.3.12 and 4.3.16.

const LOCAL_HEADER_SIGNATURE = 'PK\x03\x04';
const LOCAL_HEADER_LENGTH = 30;
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const CENTRAL_HEADER_LENGTH = 46;
const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_MARKER = 0xffffffff;

export const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;

export interface RandomAccessFile {
  byteCount: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** Signed, as the crc-32 package returns it. */
  crc32: number;
  compressedByteCount: number;
  byteCount: number;
  localHeaderOffset: number;
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function decodeLatin1(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

async function readRange(file: RandomAccessFile, offset: number, length: number) {
  if (offset + length > file.byteCount) {
    throw new BackupError('corrupted', `range ${offset}+${length} exceeds ${file.byteCount} bytes`);
  }
  assertWithinLimit('entryByteCount', length);
  return file.readBytes(offset, length);
}

async function readCentralDirectory(file: RandomAccessFile): Promise<Uint8Array> {
  const tailLength = Math.min(file.byteCount, END_RECORD_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await file.readBytes(file.byteCount - tailLength, tailLength);
  const recordOffset = decodeLatin1(tail).lastIndexOf(END_RECORD_SIGNATURE);

  if (recordOffset < 0 || recordOffset + END_RECORD_LENGTH > tailLength) {
    const signature = decodeLatin1(await file.readBytes(0, LOCAL_HEADER_SIGNATURE.length));
    const code = LOCAL_HEADER_SIGNATURE.startsWith(signature) ? 'truncated' : 'foreign';
    throw new BackupError(code, 'file has no end of central directory record');
  }

  const record = createDataView(tail.subarray(recordOffset));
  const directoryLength = record.getUint32(12, true);
  const directoryOffset = record.getUint32(16, true);
  if (directoryOffset === ZIP64_MARKER) throw new BackupError('unsupported_zip', 'file uses Zip64');
  return readRange(file, directoryOffset, directoryLength);
}

function parseCentralHeader(bytes: Uint8Array): { entry: ZipEntry; headerLength: number } {
  if (
    bytes.length < CENTRAL_HEADER_LENGTH ||
    decodeLatin1(bytes.subarray(0, 4)) !== CENTRAL_HEADER_SIGNATURE
  ) {
    throw new BackupError('corrupted', 'central directory has an invalid header');
  }
  const header = createDataView(bytes);
  const nameEndOffset = CENTRAL_HEADER_LENGTH + header.getUint16(28, true);
  const extraFieldLength = header.getUint16(30, true);
  const commentLength = header.getUint16(32, true);
  return {
    headerLength: nameEndOffset + extraFieldLength + commentLength,
    entry: {
      // Windows PowerShell separates directories with backslashes.
      name: decodeLatin1(bytes.subarray(CENTRAL_HEADER_LENGTH, nameEndOffset)).replaceAll(
        '\\',
        '/',
      ),
      isEncrypted: (header.getUint16(8, true) & 1) === 1,
      compressionMethod: header.getUint16(10, true),
      crc32: header.getInt32(16, true),
      compressedByteCount: header.getUint32(20, true),
      byteCount: header.getUint32(24, true),
      localHeaderOffset: header.getUint32(42, true),
    },
  };
}

/** Enforces the total size limit before anything is decompressed. */
export async function listZipEntries(file: RandomAccessFile): Promise<ZipEntry[]> {
  assertWithinLimit('totalByteCount', file.byteCount);
  const directory = await readCentralDirectory(file);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const { entry, headerLength } = parseCentralHeader(directory.subarray(offset));
    entries.push(entry);
    offset += headerLength;
  }
  const uncompressedByteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  assertWithinLimit('totalByteCount', uncompressedByteCount);
  return entries;
}

export async function readCompressedBytes(file: RandomAccessFile, entry: ZipEntry) {
  const { localHeaderOffset, compressedByteCount } = entry;
  const header = createDataView(await readRange(file, localHeaderOffset, LOCAL_HEADER_LENGTH));
  const nameLength = header.getUint16(26, true);
  const extraFieldLength = header.getUint16(28, true);
  const dataOffset = localHeaderOffset + LOCAL_HEADER_LENGTH + nameLength + extraFieldLength;
  return readRange(file, dataOffset, compressedByteCount);
}
