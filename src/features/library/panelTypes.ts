import type { LibraryEntry } from '@core/folders/folderViews';
import type { GeoFile } from '@core/model/library';
import type { Destination } from '@state/exportActions';

/** The sheet or dialog that is open over the Library. */
export type Panel =
  | { kind: 'more' | 'newFolder' | 'newFile' }
  | { kind: 'options' | 'rename' | 'move' | 'delete'; entry: LibraryEntry }
  | { kind: 'export'; file: GeoFile; destination: Destination }
  | { kind: 'merge'; fileIds: readonly string[] };
