import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createFileExchange, type OutgoingFile } from '@/services/fileExchange';

import { directories, File, files, openUris, PIPE_URI } from './fileExchangeMocks';

jest.mock('expo-file-system', () => require('./fileExchangeMocks'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED_URI = Platform.select({
  ios: 'file:///tmp/Inbox/backup.zip',
  android: 'content://downloads/document/1',
});
/** On iOS the picked file is itself a temporary copy. */
const USER_DOCUMENT_URIS = Platform.select({ ios: [], android: [PICKED_URI] });

const OUTGOING_FILE: OutgoingFile = {
  fileName: 'backup.zip',
  mimeType: 'application/zip',
  async writeContent(appendBytes) {
    appendBytes(Uint8Array.of(1, 2));
    appendBytes(Uint8Array.of(3));
  },
};

const clock = createFakeClock('UTC');
const fileExchange = createFileExchange(clock);

function pickDocument({ uri = PICKED_URI, assertByteCount = (_byteCount: number) => {} } = {}) {
  files.set(uri, [10, 11, 12, 13]);
  File.pickFileAsync.mockResolvedValue({ result: new File(uri), canceled: false });
  return fileExchange.pickFile(assertByteCount);
}

beforeEach(() => {
  [files, directories, openUris].forEach((collection) => collection.clear());
  jest.mocked(shareAsync).mockReset();
});

describe('shareFile', () => {
  test('shares the complete, closed file under its name and type', async () => {
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      expect(files.get(uri)).toEqual([1, 2, 3]);
      expect(openUris.size).toBe(0);
    });

    await fileExchange.shareFile(OUTGOING_FILE);

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching('^file:///cache/.*/backup.zip$'),
      { mimeType: 'application/zip' },
    );
  });

  test('discards a partial file without sharing it', async () => {
    const writeContent = () => Promise.reject(new Error('disk is full'));

    await expect(fileExchange.shareFile({ ...OUTGOING_FILE, writeContent })).rejects.toThrow(
      'disk is full',
    );

    expect(shareAsync).not.toHaveBeenCalled();
    expect([...files.keys(), ...openUris]).toEqual([]);
  });

  test('keeps a recent file of the same name for a receiver that reads late', async () => {
    await fileExchange.shareFile(OUTGOING_FILE);
    clock.advanceDays(0.5);

    await fileExchange.shareFile(OUTGOING_FILE);

    expect(files.size).toBe(2);
  });

  test.each([2, -2])(
    'deletes an earlier file once the clock has moved %i days',
    async (dayCount) => {
      await fileExchange.shareFile(OUTGOING_FILE);
      clock.advanceDays(dayCount);

      await fileExchange.shareFile(OUTGOING_FILE);

      expect(files.size).toBe(1);
    },
  );
});

describe('pickFile', () => {
  test('resolves to null if the picker is cancelled', async () => {
    File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

    expect(await fileExchange.pickFile(jest.fn())).toBeNull();
  });

  test.each([PICKED_URI, PIPE_URI])('reads %s at any offset', async (uri) => {
    const file = await pickDocument({ uri });

    expect(file.byteCount).toBe(4);
    expect([...(await file.readBytes(2, 2))]).toEqual([12, 13]);
    expect([...(await file.readBytes(0, 1))]).toEqual([10]);
  });

  test("leaves only the user's document once the file is closed", async () => {
    const file = await pickDocument();

    file.closeFile();

    expect([...files.keys(), ...openUris]).toEqual(USER_DOCUMENT_URIS);
  });

  test('keeps no copy of a file whose size is refused', async () => {
    function assertByteCount(byteCount: number) {
      throw new Error(`refused ${byteCount} bytes`);
    }

    await expect(pickDocument({ assertByteCount })).rejects.toThrow('refused 4 bytes');

    expect([...files.keys()]).toEqual(USER_DOCUMENT_URIS);
  });
});
