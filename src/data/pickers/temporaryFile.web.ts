import { sourceOfBlob } from '../blobs/browserBytes';
import type { TemporaryFile } from './pickerTypes';

/** In a browser, pickers hand over `blob:` addresses. */
export async function openTemporaryFile(uri: string): Promise<TemporaryFile> {
  const blob = await (await fetch(uri)).blob();
  return { source: sourceOfBlob(blob), discard: () => discardTemporaryFile(uri) };
}

export function discardTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
