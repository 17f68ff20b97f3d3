import { useCallback, useRef, useState } from 'react';

import type { FeatureListing } from '@core/model/feature';
import { listFeatures } from '@data/library/featureQueries';
import type { Library, LibraryEvent } from '@data/library/libraryHandle';

import { useStoredQuery, type StoredQuery } from './useStoredQuery';

const PAGE_ROWS = 200;

type Row = FeatureListing & { key: number };

/** A file's features from the first down to where the user has scrolled. */
export function useFeatureList(fileId: string): StoredQuery<Row[]> & { loadMore: () => void } {
  const [wantedRows, setWantedRows] = useState(PAGE_ROWS);
  // What has been read since the file last changed, so that a further page reads only itself.
  const kept = useRef<{ rows: Row[] }>({ rows: [] });

  const read = useCallback(
    async (library: Library) => {
      const shelf = kept.current;
      const { rows } = shelf;
      const after = rows.at(-1)?.key ?? 0;
      shelf.rows = rows.concat(
        await listFeatures(library, fileId, after, wantedRows - rows.length),
      );
      return shelf.rows;
    },
    [fileId, wantedRows],
  );
  const concerns = useCallback(
    (event: LibraryEvent) => {
      const changed = 'fileId' in event && event.fileId === fileId;
      if (changed) kept.current = { rows: [] };
      return changed;
    },
    [fileId],
  );

  const query = useStoredQuery(read, concerns);
  const loadMore = (): void => {
    if (query.value?.length === wantedRows) setWantedRows(wantedRows + PAGE_ROWS);
  };
  return { ...query, loadMore };
}
