import { File, FileMode } from 'expo-file-system';

import type { TemporaryFile } from './pickerTypes';

export async function openTemporaryFile(uri: string): Promise<TemporaryFile> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    source: {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
    },
    discard() {
      handle.close();
      discardTemporaryFile(uri);
    },
  };
}

export function discardTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
