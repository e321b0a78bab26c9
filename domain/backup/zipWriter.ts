import { Zip, ZipPassThrough } from 'fflate';

import { assertWithinLimit } from './format';

// fflate defaults to the device's clock, and fails if that is outside the years 1980 to 2099.
const ENTRY_MODIFICATION_TIME = '2027-01-01T12:00:00';

/** Passes each entry to `appendBytes` uncompressed, since most of the content is JPEG data. */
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
      const entry = new ZipPassThrough(name);
      entry.mtime = ENTRY_MODIFICATION_TIME;
      zip.add(entry);
      entry.push(bytes, true);
    },
    writeCentralDirectory: () => zip.end(),
  };
}
