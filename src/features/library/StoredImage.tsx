import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import type { BlobHash } from '@core/model/feature';
import { useBlobUri } from '@state/useBlobUri';

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  hash: BlobHash;
  /** Leave it out where a labelled control holds the picture. */
  label?: string;
}

export function StoredImage({ hash, label = '', ...image }: Props): ReactElement {
  const uri = useBlobUri(hash);
  return (
    <Image
      {...image}
      source={uri ? { uri } : null}
      recyclingKey={hash}
      cachePolicy="memory"
      accessibilityLabel={label}
    />
  );
}
