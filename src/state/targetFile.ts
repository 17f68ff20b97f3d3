import type { GeoFile } from '@core/model/library';
import { writeTargetFileId } from '@data/storedTargetFile';

import { useLibrary } from './libraryContents';
import { attempt } from './noticeStore';

/** Where new features go: the file last chosen, or else the only one that could take them. */
export function useTargetFile(): GeoFile | null {
  return useLibrary(({ files, targetFileId }) => {
    const editable = files.filter((file) => file.editable);
    return editable.find(({ id }) => id === targetFileId || editable.length === 1) ?? null;
  });
}

export function chooseTargetFile(targetFileId: string): void {
  useLibrary.setState({ targetFileId });
  void attempt(() => writeTargetFileId(targetFileId));
}
