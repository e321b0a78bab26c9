import type { FileExchange } from '@/services/fileExchange';

import { collectContent, createPickedFile } from '../fakes/fakeFileExchange';

/** Shares by downloading, and picks through a file input. */
export function createPreviewFileExchange(): FileExchange {
  return {
    async shareFile(file) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await collectContent(file)]));
      link.download = file.fileName;
      link.click();
    },
    async pickFile() {
      const input = document.createElement('input');
      input.type = 'file';
      await new Promise((resolve) => {
        input.onchange = input.oncancel = resolve;
        input.click();
      });
      const file = input.files?.[0];
      return file ? createPickedFile(new Uint8Array(await file.arrayBuffer())) : null;
    },
  };
}
