import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupStore } from '@state/backupStore';
import { describeError } from '@ui/i18n/describeError';
import { ListRow, RowGroup, SectionHeading } from '@ui/kit';

/** A full quota fails every file at once, and this screen does not virtualise its rows. */
const MAX_ROWS = 20;

/** The files in conflict, and those that the last run could not transfer. */
export function AttentionLists(): ReactElement {
  const { t } = useTranslation('backup');
  const conflicts = useBackupStore((state) => state.conflicts);
  const failures = useBackupStore((state) => state.failures);
  return (
    <>
      <CappedRows title={t('attention.conflicts')} count={conflicts.length}>
        {conflicts.slice(0, MAX_ROWS).map(({ id, name, deletedOn }) => (
          <ListRow
            key={id}
            icon="call-split"
            label={name}
            description={t(`attention.${deletedOn ?? 'both'}`)}
            endIcon="chevron-right"
            onPress={() => router.push(`/backup/conflict/${id}`)}
          />
        ))}
      </CappedRows>
      <CappedRows title={t('attention.failures')} count={failures.length}>
        {failures.slice(0, MAX_ROWS).map(({ id, name, error }) => (
          <ListRow
            key={id}
            icon="alert-circle-outline"
            label={name}
            description={describeError(error)}
          />
        ))}
      </CappedRows>
    </>
  );
}

interface CappedProps {
  title: string;
  count: number;
  children: ReactElement[];
}

function CappedRows({ title, count, children }: CappedProps): ReactElement | null {
  const { t } = useTranslation('backup');
  if (count === 0) return null;
  const hidden = count - children.length;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {children}
        {hidden > 0 && <ListRow icon="dots-horizontal" label={t('more', { number: hidden })} />}
      </RowGroup>
    </>
  );
}
