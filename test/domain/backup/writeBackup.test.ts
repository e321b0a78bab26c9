import { Unzip, unzipSync } from 'fflate';

import { LIMITS } from '@/domain/backup/format';
import { writeBackup } from '@/domain/backup/writeBackup';

import { readContent } from './readBytes';
import {
  LAMP_ENTRY,
  MANIFEST_ENTRY,
  PHOTO_ENTRY,
  SHOES_ENTRY,
} from '../../fixtures/backupVariants';
import { SNAPSHOT_V1 } from '../../fixtures/version1';

const PHOTO_WITH_SIGNATURES = Uint8Array.from(
  Buffer.from(
    ['', 'PK\x07\x08', 'PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06', ''].join('\0'.repeat(50)),
  ),
);

async function writeBytes({ snapshot = SNAPSHOT_V1, photo = Uint8Array.of(1, 2, 3) } = {}) {
  const chunks: Uint8Array[] = [];
  await writeBackup(snapshot, {
    createdAt: '2027-01-08T09:00:00.000Z',
    findPhoto: async () => photo,
    appendBytes: (chunk) => chunks.push(chunk),
    reportProgress: async () => {},
  });
  return Buffer.concat(chunks);
}

afterEach(() => jest.restoreAllMocks());

test('another zip reader finds the documented entries', async () => {
  expect(Object.keys(unzipSync(await writeBytes()))).toEqual([
    MANIFEST_ENTRY,
    LAMP_ENTRY,
    PHOTO_ENTRY,
    SHOES_ENTRY,
  ]);
});

describe('a photo that contains zip signatures', () => {
  test('is read back whole', async () => {
    const { photos } = await readContent(await writeBytes({ photo: PHOTO_WITH_SIGNATURES }));

    expect(photos).toEqual([PHOTO_WITH_SIGNATURES]);
  });

  test("is truncated by fflate's streaming Unzip, which the reader therefore avoids", async () => {
    let byteCount = 0;
    const unzip = new Unzip((entry) => {
      if (entry.name !== PHOTO_ENTRY) return;
      entry.ondata = (_error, chunk) => (byteCount += chunk.length);
      entry.start();
    });

    unzip.push(await writeBytes({ photo: PHOTO_WITH_SIGNATURES }), true);

    expect(byteCount).toBe(50);
  });
});

test('the file can be written with the clock set to 1970', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(0);

  await expect(writeBytes()).resolves.toBeDefined();
});

test('rows that a restore would refuse are not written', async () => {
  const checkIns = [{ ...SNAPSHOT_V1.checkIns[0], date: '2020-01-01' }];

  await expect(writeBytes({ snapshot: { ...SNAPSHOT_V1, checkIns } })).rejects.toMatchObject({
    code: 'inconsistent',
  });
});

test.each([
  ['totalByteCount', 2000],
  ['entryByteCount', 100],
  ['challengeCount', 1],
] as const)('a file above the %s limit is not written', async (limitName, limit) => {
  jest.replaceProperty(LIMITS, limitName, limit);

  await expect(writeBytes()).rejects.toMatchObject({ code: 'too_large' });
});
