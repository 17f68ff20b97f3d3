import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount, loadUsage, signOut } from '@state/backupAccount';
import { useBackupStore } from '@state/backupStore';
import { showNotice } from '@state/noticeStore';
import { useFormat } from '@ui/i18n/useFormat';
import { ConfirmDialog, ListRow, RowGroup, SectionHeading } from '@ui/kit';

import { useBusy } from './useBusy';
import { useLoaded } from './useLoaded';

export function AccountSection({ email, server }: { email: string; server: string }): ReactElement {
  const { t } = useTranslation('backup');
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const [busy, run] = useBusy();

  async function confirm(): Promise<void> {
    setAsking(null);
    if (asking === 'signOut') return signOut();
    await deleteAccount();
    showNotice('backup:account.deleted');
  }

  return (
    <>
      <SectionHeading title={t('account.title')} />
      <RowGroup>
        <ListRow icon="account-outline" label={email} description={server} />
        <UsageRow />
        <ListRow icon="logout" label={t('account.signOut')} onPress={() => setAsking('signOut')} />
        <ListRow
          destructive
          icon="delete-forever-outline"
          label={t('account.delete')}
          disabled={busy}
          onPress={() => setAsking('delete')}
        />
      </RowGroup>
      {asking && (
        <ConfirmDialog
          title={t(`account.${asking}Title`)}
          message={t(`account.${asking}Message`, { email })}
          confirmLabel={t(`account.${asking}`)}
          destructive={asking === 'delete'}
          onConfirm={() => run(confirm)}
          onDismiss={() => setAsking(null)}
        />
      )}
    </>
  );
}

function UsageRow(): ReactElement {
  const { t } = useTranslation('backup');
  const { size } = useFormat();
  const [usage, reload] = useLoaded(loadUsage);
  useEffect(
    () =>
      useBackupStore.subscribe((now, before) => {
        if (now.lastBackupAt !== before.lastBackupAt) reload();
      }),
    [reload],
  );
  const description =
    usage.status === 'ready'
      ? t('account.usage.ready', {
          used: size(usage.value.usedBytes),
          quota: size(usage.value.quotaBytes),
        })
      : t(`account.usage.${usage.status}`);
  return <ListRow icon="database-outline" label={t('account.storage')} description={description} />;
}
