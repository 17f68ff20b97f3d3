import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedDocument } from './pickerTypes';
import { createScratchFolder } from './scratchFolder';
import { discardTemporaryFile, openTemporaryFile } from './temporaryFile';

export function isDocumentUri(uri: string): boolean {
  return /^(content|file):\/\//i.test(uri);
}

/** The file name that ends an address. Mail apps give only a number there. */
function findNameIn(uri: string): string | undefined {
  const path = uri.replace(/[?#].*/, '').replace(/(%[\da-f]{2})+/gi, decodeURIComponent);
  return /[^/:]+\.(kml|kmz|gpx|xml|zip)$/i.exec(path)?.[0];
}

/** Takes a file that another app asked this one to open. */
export async function receiveDocument(uri: string, fallbackName: string): Promise<PickedDocument> {
  // A content provider may not allow seeking, so the file is copied. The copy gets a name of ours:
  // copying into a folder would use the sender's name for it, which may hold "../".
  const copy = new File(createScratchFolder(), 'received');
  await new File(uri).copy(copy);
  if (Platform.OS === 'ios' && uri.includes('/Documents/Inbox/')) discardTemporaryFile(uri);
  return { name: findNameIn(uri) ?? fallbackName, ...(await openTemporaryFile(copy.uri)) };
}
