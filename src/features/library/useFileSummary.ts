import { useTranslation } from 'react-i18next';

import { traceFolderPath } from '@core/folders/folderViews';
import type { GeoFile } from '@core/model/library';
import { useLibrary } from '@state/libraryContents';

/** Words a file's size and place, such as "3 features · Surveys / 2025". */
export function useFileSummary(): (file: GeoFile) => string {
  const { t } = useTranslation();
  const folders = useLibrary((library) => library.folders);
  return (file) => {
    const count = t('library:featureCount', { count: file.featureCount });
    const path = traceFolderPath(folders, file.folderId).map(({ name }) => name);
    return path.length > 0 ? `${count} · ${path.join(' / ')}` : count;
  };
}
