import type { GeoFile } from '@core/model/library';
import { writeTargetFileId } from '@data/storedTargetFile';

import { useLibrary } from './libraryContents';
import { attempt } from './noticeStore';

/** Where new features go. Null until the user has chosen, and once that file is gone. */
export function useTargetFile(): GeoFile | null {
  return useLibrary(
    ({ files, targetFileId }) => files.find(({ id }) => id === targetFileId) ?? null,
  );
}

export function chooseTargetFile(targetFileId: string): void {
  useLibrary.setState({ targetFileId });
  void attempt(() => writeTargetFileId(targetFileId));
}
