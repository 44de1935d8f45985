import type { FileLocation, FilePicker } from '@/lib/ports';

import type { BrowserFileStore } from './fileStore';

function openFileDialog(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input may be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export function createFilePicker(files: BrowserFileStore): FilePicker {
  return {
    async pickFile() {
      const file = await openFileDialog();
      if (!file) return null;

      const location: FileLocation = { directory: 'imports', name: crypto.randomUUID() };
      await files.writeBlob(location, file);
      return { location, displayName: file.name, byteCount: file.size };
    },
  };
}
