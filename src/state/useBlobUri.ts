import { useEffect, useState } from 'react';

import type { BlobHash } from '@core/model/feature';
import { openAppLibrary } from '@data/library/appLibrary';

import { attempt } from './noticeStore';

/** The address of a stored image, for an image view. Null until it is known. */
export function useBlobUri(hash: BlobHash | null): string | null {
  const [found, setFound] = useState<{ hash: BlobHash; uri: string }>();
  useEffect(() => {
    if (hash === null) return;
    let wanted = true;
    void attempt(async () => {
      const uri = await (await openAppLibrary()).blobs.uriOf(hash);
      if (wanted) setFound({ hash, uri });
    });
    return () => void (wanted = false);
  }, [hash]);
  return found?.hash === hash ? found.uri : null;
}
