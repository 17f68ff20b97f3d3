import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { syncNow } from '@state/backupActions';
import { useBackupStore } from '@state/backupStore';
import { describeError } from '@ui/i18n/describeError';
import { useFormat } from '@ui/i18n/useFormat';
import { ActionButton, NoteBox, ProgressRow } from '@ui/kit';

import { SummaryCard } from './SummaryCard';
import { useBackupHeadline } from './useBackupHeadline';

export function StatusCard(): ReactElement {
  const { t } = useTranslation('backup');
  const { dateTime } = useFormat();
  const { icon, text, urgent } = useBackupHeadline();
  const running = useBackupStore((state) => state.running);
  const runError = useBackupStore((state) => state.runError);
  const lastBackupAt = useBackupStore((state) => state.lastBackupAt);
  const last = lastBackupAt && t('status.last', { time: dateTime(lastBackupAt) });
  return (
    <SummaryCard icon={icon} title={text} urgent={urgent} subtitle={last || t('status.never')}>
      <TransferProgress />
      {runError !== null && <NoteBox tone="warning" text={describeError(runError)} />}
      <ActionButton
        mode="contained"
        icon="sync"
        label={t('status.syncNow')}
        busy={running}
        onPress={syncNow}
      />
    </SummaryCard>
  );
}

function TransferProgress(): ReactElement | null {
  const { t } = useTranslation('backup');
  const progress = useBackupStore((state) => state.progress);
  if (!progress) return null;
  const { direction, name, done, total, fraction } = progress;
  const label = t(`progress.${direction}`, { name, place: Math.min(done + 1, total), total });
  return <ProgressRow label={label} fraction={Math.min(1, (done + fraction) / total)} />;
}
