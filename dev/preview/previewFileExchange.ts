import type { FileExchange } from '@/services/fileExchange';

import { collectContent } from '../fakes/fakeFileExchange';

/** Shares by downloading, and picks through a file input. */
export function createPreviewFileExchange(): FileExchange {
  return {
    async shareFile(file) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await collectContent(file)]));
      link.download = file.fileName;
      link.click();
    },
    async pickFile(assertByteCount) {
      const input = document.createElement('input');
      input.type = 'file';
      await new Promise((resolve) => {
        input.onchange = input.oncancel = resolve;
        input.click();
      });
      const file = input.files?.[0];
      if (!file) return null;
      assertByteCount(file.size);
      return {
        byteCount: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        closeFile() {},
      };
    },
    async deleteExpiredFiles() {},
  };
}
