import type { Sharer } from '@/lib/ports';

import type { BrowserFileStore } from './fileStore';

/** Downloads the file instead of opening a share sheet. */
export function createSharer(files: BrowserFileStore): Sharer {
  return {
    async shareFile(file, mimeType) {
      // An in-memory copy, because the stored file may be deleted while it downloads.
      const contents = await (await files.readBlob(file)).arrayBuffer();
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
      link.download = file.name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
