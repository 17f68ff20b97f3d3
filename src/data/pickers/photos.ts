import { SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { AppError } from '@core/model/appError';

import { fitImage } from './fitImage';
import type { EncodedImage } from './pickerTypes';
import { discardTemporaryFile } from './temporaryFile';

export type PhotoOrigin = 'camera' | 'gallery';

export interface ChosenPhoto extends EncodedImage {
  /** Milliseconds since 1970. */
  takenAt: number | null;
}

const LONG_EDGE_PX = 2048;
const JPEG = { format: SaveFormat.JPEG, compress: 0.85 };

/** EXIF writes local time as `2024:05:17 14:03:22`, and its offset apart if at all. */
function readTakenAt({ exif }: ImagePickerAsset): number | null {
  const stamp = String(exif?.DateTimeOriginal).replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  const time = Date.parse(stamp + (exif?.OffsetTimeOriginal ?? ''));
  return Number.isNaN(time) ? null : time;
}

async function launchPicker(origin: PhotoOrigin, limit: number): Promise<ImagePickerAsset[]> {
  if (origin === 'gallery') {
    const options = { exif: true, allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return (await launchImageLibraryAsync(options)).assets ?? [];
  }
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new AppError('library:cameraDenied', 'The app may not use the camera');
  }
  return (await launchCameraAsync({ exif: true })).assets ?? [];
}

/**
 * Yields each photo as soon as it is ready, and none if the user backs out. `limit` is a hint to
 * the system's picker, which not all of them heed.
 */
export async function* choosePhotos(
  origin: PhotoOrigin,
  limit: number,
): AsyncIterable<ChosenPhoto> {
  const assets = await launchPicker(origin, limit);
  try {
    for (const asset of assets) {
      const takenAt = readTakenAt(asset) ?? (origin === 'camera' ? Date.now() : null);
      yield { ...(await fitImage(asset.uri, LONG_EDGE_PX, JPEG)), takenAt };
    }
  } finally {
    for (const { uri } of assets) discardTemporaryFile(uri);
  }
}
