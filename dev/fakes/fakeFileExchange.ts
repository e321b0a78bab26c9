import type { FileExchange, OutgoingFile, PickedFile } from '@/services/fileExchange';

export interface FakeFileExchange extends FileExchange {
  sharedFiles: { fileName: string; mimeType: string; bytes: Uint8Array }[];
  /** The content that the picker returns. Null cancels it. */
  pickedBytes: Uint8Array | null;
  /** The picked files that have not been closed. */
  openFileCount: number;
}

export async function collectContent({ writeContent }: OutgoingFile) {
  const chunks: Uint8Array[] = [];
  await writeContent((chunk) => chunks.push(chunk));
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createPickedFile(bytes: Uint8Array): PickedFile {
  return {
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    closeFile() {},
  };
}

export function createFakeFileExchange(): FakeFileExchange {
  const fileExchange: FakeFileExchange = {
    sharedFiles: [],
    pickedBytes: null,
    openFileCount: 0,
    async shareFile(file) {
      const { fileName, mimeType } = file;
      fileExchange.sharedFiles.push({ fileName, mimeType, bytes: await collectContent(file) });
    },
    async pickFile(assertByteCount) {
      if (!fileExchange.pickedBytes) return null;
      assertByteCount(fileExchange.pickedBytes.length);
      fileExchange.openFileCount += 1;
      return {
        ...createPickedFile(fileExchange.pickedBytes),
        closeFile: () => void (fileExchange.openFileCount -= 1),
      };
    },
    async deleteExpiredFiles() {},
  };
  return fileExchange;
}
