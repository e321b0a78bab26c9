import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface OutgoingFile {
  fileName: string;
  mimeType: string;
  /** Produces the content in chunks, so that it is never in memory as a whole. */
  writeContent(appendBytes: (bytes: Uint8Array) => void): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  closeFile(): void;
}

/** Passes files to and from other apps. */
export interface FileExchange {
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to null if the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
}

export function createFileExchange(): FileExchange {
  return {
    async shareFile({ fileName, mimeType, writeContent }) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      const handle = file.open();
      await writeContent((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
      await shareAsync(file.uri, { mimeType });
    },
    async pickFile() {
      const { result: file } = await File.pickFileAsync();
      if (!file) return null;
      const handle = file.open();
      return {
        byteCount: file.size,
        async readBytes(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        closeFile: () => handle.close(),
      };
    },
  };
}
