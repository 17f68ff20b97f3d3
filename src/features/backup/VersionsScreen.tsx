import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileVersion } from '@core/sync/backupViews';
import { listVersions, restoreVersion } from '@state/backupActions';
import { useLibraryFile } from '@state/libraryContents';
import { showNotice } from '@state/noticeStore';
import { useFormat } from '@ui/i18n/useFormat';
import { ConfirmDialog, EmptyState, type IconName } from '@ui/kit';

import { AccountPage } from './AccountPage';
import { RestoreList } from './RestoreList';
import { useBusy } from './useBusy';

const MARK_ICONS = {
  deleted: 'delete-outline',
  current: 'check-circle-outline',
  expired: 'clock-remove-outline',
  aside: 'call-split',
} as const satisfies Partial<Record<keyof FileVersion, IconName>>;

const MARKS = Object.keys(MARK_ICONS) as (keyof typeof MARK_ICONS)[];

export function VersionsScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const { dateTime } = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useLibraryFile(id)?.name;
  const load = useCallback(() => listVersions(id), [id]);
  const [asking, setAsking] = useState<{ rev: string; number: number } | null>(null);
  const [restoring, run] = useBusy();

  async function restore({ rev, number }: NonNullable<typeof asking>): Promise<void> {
    setAsking(null);
    await restoreVersion(id, rev);
    showNotice('backup:versions.restored', { values: { number } });
  }

  function describe(version: FileVersion, number: number) {
    const mark = MARKS.find((candidate) => version[candidate]);
    const facts = [
      dateTime(version.updatedAt),
      mark && t(`versions.${mark}`),
      version.name !== name && version.name,
    ];
    return {
      key: version.rev,
      icon: mark ? MARK_ICONS[mark] : ('file-outline' as const),
      label: t('versions.numbered', { number }),
      description: facts.filter(Boolean).join(' · '),
      onRestore: version.restorable ? () => setAsking({ rev: version.rev, number }) : undefined,
    };
  }

  return (
    <AccountPage title={t('versions.title')} subtitle={name} load={load}>
      {(versions, reload) =>
        versions.length === 0 ? (
          <EmptyState
            icon="history"
            title={t('versions.empty')}
            message={t('versions.emptyHint')}
          />
        ) : (
          <>
            <RestoreList
              note={t('versions.note')}
              restoring={restoring}
              rows={versions.map((version, index) => describe(version, versions.length - index))}
            />
            {asking && (
              <ConfirmDialog
                title={t('versions.restoreTitle', { number: asking.number })}
                message={t('versions.restoreMessage')}
                confirmLabel={t('restore.action')}
                onConfirm={() => run(() => restore(asking).then(reload))}
                onDismiss={() => setAsking(null)}
              />
            )}
          </>
        )
      }
    </AccountPage>
  );
}
