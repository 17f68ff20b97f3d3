import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { redeemLink } from '@state/backupAccount';
import { describeError } from '@ui/i18n/describeError';
import { ActionButton, EmptyState, LoadingState, ScreenFrame } from '@ui/kit';

import { useLoaded } from './useLoaded';

function openBackup(): void {
  router.dismissTo('/backup');
}

/** A phone gets the mail's token as a parameter, and a browser in the fragment. */
export function MailLinkScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const params = useLocalSearchParams<{ token?: string; '#'?: string }>();
  const token = params.token ?? new URLSearchParams(params['#']).get('token') ?? '';
  const [outcome] = useLoaded(useCallback(() => redeemLink(token).then(openBackup), [token]));
  return (
    <ScreenFrame title={t('title')}>
      {outcome.status === 'failed' ? (
        <EmptyState
          failed
          icon="link-variant-off"
          title={t('link.failed')}
          message={describeError(outcome.error)}
        >
          <ActionButton mode="contained" label={t('open')} onPress={openBackup} />
        </EmptyState>
      ) : (
        <LoadingState label={t('link.working')} />
      )}
    </ScreenFrame>
  );
}
