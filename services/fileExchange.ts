import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { RandomAccessFile } from '@/domain/backup/zipDirectory';

import type { Clock } from './clock';

export interface OutgoingFile {
  fileName: string;
  mimeType: string;
  /** Produces the content in chunks, so that it is never in memory as a whole. */
  writeContent(appendBytes: (bytes: Uint8Array) => void): Promise<void>;
}

/** A private copy, which no other app can change between two reads. */
export interface PickedFile extends RandomAccessFile {
  /** Deletes the copy. */
  closeFile(): void;
}

/** Passes files to and from other apps. */
export interface FileExchange {
  /** Shares nothing if `writeContent` rejects. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to null if cancelled. `assertByteCount` throws to refuse a file before the copy. */
  pickFile(assertByteCount: (byteCount: number) => void): Promise<PickedFile | null>;
  /** Deletes the temporary files older than a day. Sharing and picking also do so. */
  deleteExpiredFiles(): Promise<void>;
}

const EXCHANGE_DIRECTORY_NAME = 'exchange';
// On Android, `shareAsync` can resolve before the receiving app has opened the file.
const RETENTION_MS = 86_400_000;

async function writeFile(file: File, writeContent: OutgoingFile['writeContent']): Promise<void> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContent((bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}

/** An Android content:// URI can be a pipe, which a file handle can neither seek nor read. */
async function openCopy(source: File, directory: Directory): Promise<PickedFile> {
  const file = new File(directory, 'picked');
  await source.copy(file);
  // `copy` transfers the size that the descriptor reports, 0 for a pipe; `bytes` reads to the end.
  if (file.size === 0) file.write(await source.bytes());

  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    closeFile() {
      handle.close();
      directory.delete();
    },
  };
}

export function createFileExchange(clock: Clock): FileExchange {
  const getCurrentTimeMs = () => Date.parse(clock.getCurrentTime().timestamp);

  async function deleteExpiredFiles(): Promise<void> {
    const exchangeDirectory = new Directory(Paths.cache, EXCHANGE_DIRECTORY_NAME);
    if (!exchangeDirectory.exists) return;
    for (const directory of exchangeDirectory.list()) {
      // The age is negative if the clock has moved back.
      const ageMs = getCurrentTimeMs() - Number(directory.name);
      if (Math.abs(ageMs) > RETENTION_MS) directory.delete();
    }
  }

  /** Runs `task` in a directory named after its creation time, which is deleted on rejection. */
  async function runInNewDirectory<Result>(task: (directory: Directory) => Promise<Result>) {
    await deleteExpiredFiles();
    const directory = new Directory(Paths.cache, EXCHANGE_DIRECTORY_NAME, `${getCurrentTimeMs()}`);
    directory.create({ intermediates: true });
    try {
      return await task(directory);
    } catch (error) {
      directory.delete();
      throw error;
    }
  }

  return {
    deleteExpiredFiles,

    shareFile: ({ fileName, mimeType, writeContent }) =>
      runInNewDirectory(async (directory) => {
        const file = new File(directory, fileName);
        await writeFile(file, writeContent);
        await shareAsync(file.uri, { mimeType });
      }),

    async pickFile(assertByteCount) {
      // No type filter: a provider can report a zip file under any of several MIME types.
      const { result: source } = await File.pickFileAsync();
      if (!source) return null;
      try {
        assertByteCount(source.size);
        return await runInNewDirectory((directory) => openCopy(source, directory));
      } finally {
        // iOS returns a temporary copy, whereas Android returns the user's own document.
        if (Platform.OS === 'ios') source.delete();
      }
    },
  };
}
