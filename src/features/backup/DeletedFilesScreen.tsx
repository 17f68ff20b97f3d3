import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletedFile } from '@core/sync/backupViews';
import { listDeletedFiles, restoreDeletedFile } from '@state/backupActions';
import { showNotice } from '@state/noticeStore';
import { useFormat } from '@ui/i18n/useFormat';
import { EmptyState } from '@ui/kit';

import { AccountPage } from './AccountPage';
import { RestoreList } from './RestoreList';
import { useBusy } from './useBusy';

export function DeletedFilesScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const { dateTime } = useFormat();
  const [restoring, run] = useBusy();

  async function restore({ id, name }: DeletedFile): Promise<void> {
    await restoreDeletedFile(id);
    showNotice('backup:deleted.restored', { values: { name } });
  }

  return (
    <AccountPage title={t('deleted.title')} load={listDeletedFiles}>
      {(files, reload) =>
        files.length === 0 ? (
          <EmptyState
            icon="delete-restore"
            title={t('deleted.empty')}
            message={t('deleted.note')}
          />
        ) : (
          <RestoreList
            note={t('deleted.note')}
            restoring={restoring}
            rows={files.map((file) => ({
              key: file.id,
              icon: 'file-outline',
              label: file.name,
              description: `${file.format.toUpperCase()} · ${dateTime(file.deletedAt)}`,
              onRestore: () => run(() => restore(file).then(reload)),
            }))}
          />
        )
      }
    </AccountPage>
  );
}
