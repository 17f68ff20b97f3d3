import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, EmptyState } from '@ui/kit';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="sign-direction" title={t('notFound.title')} message={t('notFound.message')}>
      <ActionButton
        mode="contained"
        label={t('notFound.action')}
        onPress={() => router.dismissTo('/')}
      />
    </EmptyState>
  );
}
