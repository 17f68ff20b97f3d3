import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countFilesWithin, isFile, type LibraryEntry } from '@core/folders/folderViews';
import { deleteEntry } from '@state/libraryActions';
import { useLibrary } from '@state/libraryContents';
import { attempt, showNotice } from '@state/noticeStore';
import { ConfirmDialog } from '@ui/kit';

interface Props {
  entry: LibraryEntry;
  onDismiss: () => void;
}

export function DeleteEntryDialog({ entry, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { name } = entry;
  const count = useLibrary(({ folders, files }) => countFilesWithin(folders, files).get(entry.id));
  const folderMessage = count
    ? t('library:remove.folder', { count })
    : t('library:remove.emptyFolder');

  async function confirm(): Promise<void> {
    onDismiss();
    await deleteEntry(entry, count ?? 0);
    showNotice('library:remove.done', { values: { name } });
  }

  return (
    <ConfirmDialog
      destructive
      title={t('library:remove.title', { name })}
      message={
        isFile(entry) ? t('library:remove.file', { count: entry.featureCount }) : folderMessage
      }
      confirmLabel={t('delete')}
      onConfirm={() => attempt(confirm)}
      onDismiss={onDismiss}
    />
  );
}
