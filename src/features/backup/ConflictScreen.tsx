import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { loadConflict } from '@state/backupActions';
import { useBackupStore } from '@state/backupStore';
import { ActionButton, EmptyState, goBack } from '@ui/kit';

import { AccountPage } from './AccountPage';
import { ConflictReview } from './ConflictReview';

export function ConflictScreen(): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useBackupStore(({ conflicts }) => conflicts.find((file) => file.id === id)?.name);
  const load = useCallback(() => loadConflict(id), [id]);
  return (
    <AccountPage title={t('conflict.title')} subtitle={name} load={load}>
      {(view, reload) =>
        view ? (
          <ConflictReview view={view} onOutdated={reload} />
        ) : (
          <EmptyState icon="check" title={t('conflict.none')} message={t('conflict.noneHint')}>
            <ActionButton mode="contained" label={t('common:done')} onPress={goBack} />
          </EmptyState>
        )
      }
    </AccountPage>
  );
}
