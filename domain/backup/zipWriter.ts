import { buf as calculateCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { assertWithinLimit } from './format';
import { STORE_METHOD } from './zipDirectory';

// fflate defaults to the device's clock, and fails if that is outside the years 1980 to 2099.
const ENTRY_MODIFICATION_TIME = '2027-01-01T12:00:00';

/** Passes each entry to `appendBytes` uncompressed, since most of the content is WebP data. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => void) {
  let totalByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    totalByteCount += chunk.length;
    assertWithinLimit('totalByteCount', totalByteCount);
    appendBytes(chunk);
  });

  return {
    writeEntry(name: string, bytes: Uint8Array): void {
      assertWithinLimit('entryByteCount', bytes.length);
      // fflate's `ZipPassThrough` takes almost twice as long for the checksum without a JIT.
      const entry: ZipInputFile = {
        filename: name,
        compression: STORE_METHOD,
        size: bytes.length,
        crc: calculateCrc32(bytes),
        mtime: ENTRY_MODIFICATION_TIME,
      };
      zip.add(entry);
      entry.ondata?.(null, new Uint8Array(bytes), true);
    },
    writeCentralDirectory: () => zip.end(),
  };
}
