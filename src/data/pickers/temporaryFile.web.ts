import type { TemporaryFile } from './pickerTypes';

/** In a browser, pickers hand over `blob:` addresses. */
export async function openTemporaryFile(uri: string): Promise<TemporaryFile> {
  const blob = await (await fetch(uri)).blob();
  return {
    source: {
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    },
    discard: () => discardTemporaryFile(uri),
  };
}

export function discardTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
