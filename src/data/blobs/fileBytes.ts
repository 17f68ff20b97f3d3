import { FileMode, type File } from 'expo-file-system';

import type { ByteSource, ByteStream } from '@core/bytes/byteSource';

export function sourceOfFile(file: File): ByteSource {
  return {
    size: file.size,
    read: async (offset, length) => {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** Writes the stream into `file`, which exists. */
export async function fillFile(file: File, stream: ByteStream): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of stream) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}
