import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fillFile } from '../blobs/fileBytes';
import { createScratchFolder } from '../pickers/scratchFolder';
import type { Delivery, Destination, OutgoingFile } from './sharingTypes';

function hasCode(error: unknown, code: string): boolean {
  return (error as { code?: string } | null)?.code === code;
}

async function writeToCache({ name, bytes }: OutgoingFile): Promise<File> {
  const folder = createScratchFolder();
  const file = new File(folder, name);
  try {
    file.create();
    await fillFile(file, bytes);
    return file;
  } catch (error) {
    folder.delete();
    throw error;
  }
}

/** Never overwrites: a name that is taken gets a number. */
async function copyInto(folder: Directory, file: File, name: string): Promise<void> {
  for (let copy = 2; ; copy++) {
    try {
      return await file.copy(folder);
    } catch (error) {
      if (!hasCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) throw error;
      file.rename(name.replace(/(\.\w+)?$/, ` (${copy})$1`));
    }
  }
}

/** Writes the whole file first, so that a failed or cancelled export hands over nothing. */
export async function deliverFile(outgoing: OutgoingFile, to: Destination): Promise<Delivery> {
  const file = await writeToCache(outgoing);
  // On iOS, "Save to Files" is part of the share sheet.
  if (to === 'share' || Platform.OS === 'ios') {
    await shareAsync(file.uri, { mimeType: outgoing.mimeType, dialogTitle: outgoing.name });
    return 'unknown';
  }
  try {
    await copyInto(await Directory.pickDirectoryAsync(), file, outgoing.name);
    return 'saved';
  } catch (error) {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return 'cancelled';
    throw error;
  } finally {
    file.delete();
  }
}
