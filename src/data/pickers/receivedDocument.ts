import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedDocument } from './pickerTypes';
import { createScratchFolder } from './scratchFolder';
import { openTemporaryFile } from './temporaryFile';

/** Takes a file that another app asked this one to open. */
export async function receiveDocument(uri: string, fallbackName: string): Promise<PickedDocument> {
  // A content provider may not allow seeking, so the file is copied. The copy gets a name of ours:
  // copying into a folder would use the sender's name for it, which may hold "../".
  const copy = new File(createScratchFolder(), 'received');
  const original = new File(uri);
  await original.copy(copy);
  if (Platform.OS === 'ios' && uri.includes('/Documents/Inbox/')) original.delete();
  // Some mail apps end the address with a number instead of the file's name.
  const name = /[^:]+\.(kml|kmz|gpx|xml|zip)$/i.exec(original.name)?.[0] ?? fallbackName;
  return { name, ...(await openTemporaryFile(copy.uri)) };
}
