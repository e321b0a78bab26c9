import { unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';

import { BackupError } from '@/domain/backup/backupError';
import { LIMITS } from '@/domain/backup/format';
import { readBackup } from '@/domain/backup/readBackup';

import { readBackupBytes, readContent } from './readBytes';
import {
  editEntries,
  editJsonEntry,
  editPhotoHeader,
  LAMP_ENTRY,
  MANIFEST_ENTRY,
  PHOTO_ENTRY,
  readBackupFixture,
} from '../../fixtures/backupVariants';

type Entry = [name: string, bytes: Uint8Array];

const FIXTURE = readBackupFixture();
const ENTRIES: Entry[] = Object.entries(unzipSync(FIXTURE));

/** Deflates each entry and gives it a data descriptor, as macOS does. */
function zipEntries(entries: Entry[]): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, bytes] of entries) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function renameEntries(getName: (name: string) => string): Entry[] {
  return ENTRIES.map(([name, bytes]) => [getName(name), bytes]);
}

function encodeJsonEntries(encodeText: (text: string) => Uint8Array): Entry[] {
  return ENTRIES.map(([name, bytes]) => [
    name,
    name.endsWith('.json') ? encodeText(Buffer.from(bytes).toString()) : bytes,
  ]);
}

function invertByte(offset: number): Uint8Array {
  return FIXTURE.map((byte, index) => (index === offset ? ~byte : byte));
}

test.each<[string, Entry[]]>([
  ['deflated entries', ENTRIES],
  ['another order', [...ENTRIES].reverse()],
  ['an enclosing directory', renameEntries((name) => `Téléchargements/copy 2/${name}`)],
  ['backslashes', renameEntries((name) => `backup/${name}`.replaceAll('/', '\\'))],
  [
    'macOS metadata',
    [
      ['__MACOSX/._unbought.json', Uint8Array.of(0, 5)],
      ['photos/', Uint8Array.of()],
      ['photos/.DS_Store', Uint8Array.of(0, 1)],
      ...ENTRIES,
    ],
  ],
  ['a byte order mark', encodeJsonEntries((text) => Buffer.from(`\ufeff${text}\r\n`))],
])('a backup zipped again with %s has the same content', async (_description, entries) => {
  expect(await readContent(zipEntries(entries))).toEqual(await readContent(FIXTURE));
});

test.each([
  ['an empty file', 'truncated', Uint8Array.of()],
  ['half of a backup', 'truncated', FIXTURE.subarray(0, FIXTURE.length / 2)],
  ['a backup without its last byte', 'truncated', FIXTURE.subarray(0, -1)],
  ['a CSV file', 'foreign', Buffer.from('Item,Price\r\nLamp,84.50\r\n')],
  ['a zip file without entries', 'foreign', zipSync({})],
  ['a zip file without a manifest', 'foreign', zipEntries(ENTRIES.slice(1))],
  ['another format name', 'foreign', editJsonEntry(MANIFEST_ENTRY, { format: 'other' })],
  [
    'a zip file of two backups',
    'foreign',
    zipEntries([...ENTRIES, ...renameEntries((name) => `older/${name}`)]),
  ],
  ['version 2', 'newer_version', editJsonEntry(MANIFEST_ENTRY, { version: 2, settings: [] })],
  ['a changed byte in a photo', 'corrupted', invertByte(FIXTURE.indexOf('WEBP'))],
  [
    'a changed digit in a price',
    'corrupted',
    Buffer.from(FIXTURE.toString('latin1').replace('8450', '9450'), 'latin1'),
  ],
  ['an entry beyond the end', 'corrupted', editPhotoHeader('localHeaderOffset', FIXTURE.length)],
  ['an understated size', 'corrupted', editPhotoHeader('byteCount', 10, zipEntries(ENTRIES))],
  [
    'JSON in Latin-1',
    'corrupted',
    zipEntries(encodeJsonEntries((text) => Buffer.from(text, 'latin1'))),
  ],
  ['an encrypted entry', 'unsupported_zip', editPhotoHeader('flags', 1)],
  ['a bzip2 entry', 'unsupported_zip', editPhotoHeader('compressionMethod', 12)],
  ['a missing photo', 'inconsistent', editEntries((entries) => delete entries[PHOTO_ENTRY])],
  ['a missing challenge', 'inconsistent', editEntries((entries) => delete entries[LAMP_ENTRY])],
  ['an oversized entry', 'too_large', editPhotoHeader('byteCount', LIMITS.entryByteCount + 1)],
])('%s is refused as %s', async (_description, code, bytes) => {
  await expect(readBackupBytes(bytes)).rejects.toMatchObject({ code });
});

test('the total limit applies to the sum of the uncompressed entries', async () => {
  const bytes = editPhotoHeader('byteCount', LIMITS.totalByteCount);

  await expect(readBackupBytes(bytes)).rejects.toThrow('totalByteCount must be at most');
});

test('an oversized file is refused without being read', async () => {
  const file = { byteCount: LIMITS.totalByteCount + 1, readBytes: jest.fn() };

  await expect(readBackup(file, jest.fn())).rejects.toMatchObject({ code: 'too_large' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('changing any one byte causes a refusal or leaves the content equal', async () => {
  const expectedContent = await readContent(FIXTURE);

  for (const offset of FIXTURE.keys()) {
    const result = await readContent(invertByte(offset)).catch((error: unknown) => error);
    if (!(result instanceof BackupError)) expect(result).toEqual(expectedContent);
  }
});
