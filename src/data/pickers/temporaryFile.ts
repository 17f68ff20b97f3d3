import { File } from 'expo-file-system';

import { sourceOfFile } from '../blobs/fileBytes';
import type { TemporaryFile } from './pickerTypes';

export async function openTemporaryFile(uri: string): Promise<TemporaryFile> {
  return { source: sourceOfFile(new File(uri)), discard: () => discardTemporaryFile(uri) };
}

export function discardTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
