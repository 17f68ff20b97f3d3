import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupStore } from '@state/backupStore';
import { ActionButton, EmptyState, ErrorState, LoadingState, ScreenFrame } from '@ui/kit';

import { useLoaded } from './useLoaded';

interface Props<Value> {
  title: string;
  subtitle?: string;
  /** Must be memoised. It is called only while signed in. */
  load: () => Promise<Value>;
  children: (value: Value, reload: () => void) => ReactNode;
}

/** A screen that needs the account: it asks for a sign-in, or loads, fails and retries. */
export function AccountPage<Value>({ title, subtitle, ...body }: Props<Value>): ReactElement {
  const { t } = useTranslation('backup');
  const access = useBackupStore((state) => state.access);
  return (
    <ScreenFrame title={title} subtitle={subtitle}>
      {access === 'loading' && <LoadingState />}
      {access === 'signedIn' && <LoadedBody {...body} />}
      {(access === 'signedOut' || access === 'expired') && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('signIn.needed')}
          message={t('signIn.neededHint')}
        >
          <ActionButton
            mode="contained"
            label={t('signIn.submit')}
            onPress={() => router.push('/backup')}
          />
        </EmptyState>
      )}
    </ScreenFrame>
  );
}

function LoadedBody<Value>({ load, children }: Pick<Props<Value>, 'load' | 'children'>): ReactNode {
  const [loaded, reload] = useLoaded(load);
  if (loaded.status === 'loading') return <LoadingState />;
  if (loaded.status === 'failed') return <ErrorState error={loaded.error} onRetry={reload} />;
  return children(loaded.value, reload);
}
