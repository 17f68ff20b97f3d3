import { ImageManipulator, type SaveOptions } from 'expo-image-manipulator';

import { AppError } from '@core/model/appError';

import type { EncodedImage } from './pickerTypes';
import { openTemporaryFile } from './temporaryFile';

/** Encodes an image anew, without its EXIF data, shrunk until its long edge fits. */
export async function fitImage(
  uri: string,
  longEdgePx: number,
  options: SaveOptions,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Measured after decoding, which turns the picture upright.
    let image = await context.renderAsync().catch(() => {
      throw new AppError('library:unreadableImage', 'The picture could not be read');
    });
    if (Math.max(image.width, image.height) > longEdgePx) {
      const size = image.width >= image.height ? { width: longEdgePx } : { height: longEdgePx };
      image.release();
      image = await context.resize(size).renderAsync();
    }
    const saved = await image.saveAsync(options);
    image.release();
    const { source, discard } = await openTemporaryFile(saved.uri);
    const bytes = await source.read(0, source.size).finally(discard);
    return { bytes, width: saved.width, height: saved.height };
  } finally {
    context.release();
  }
}
