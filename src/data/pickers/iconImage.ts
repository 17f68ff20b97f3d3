import { getDocumentAsync } from 'expo-document-picker';
import { SaveFormat } from 'expo-image-manipulator';

import { AppError } from '@core/model/appError';

import { fitImage } from './fitImage';
import type { EncodedImage } from './pickerTypes';
import { openTemporaryFile } from './temporaryFile';

export interface ChosenIcon extends EncodedImage {
  /** The file's name without its extension. */
  name: string;
}

const MAX_BYTES = 256 * 1024;
const LONG_EDGE_PX = 64;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

/** Null if the user backs out. */
export async function chooseIconImage(): Promise<ChosenIcon | null> {
  const asset = (await getDocumentAsync({ type: 'image/png', base64: false })).assets?.[0];
  if (!asset) return null;
  const { source, discard } = await openTemporaryFile(asset.uri);
  try {
    const head = await source.read(0, PNG_SIGNATURE.length);
    if (PNG_SIGNATURE.some((byte, index) => head[index] !== byte)) {
      throw new AppError('library:iconNotPng', 'An icon must be a PNG image');
    }
    if (source.size > MAX_BYTES) {
      throw new AppError('library:iconTooLarge', 'An icon may be 256 KB at most');
    }
    const image = await fitImage(asset.uri, LONG_EDGE_PX, { format: SaveFormat.PNG });
    return { ...image, name: asset.name.replace(/\.png$/i, '') };
  } finally {
    discard();
  }
}
