import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useAndroidBack } from '@ui/kit';

/** Asks before typed text is lost to the close button, the back button, a swipe or a link. */
export function useDiscardGuard(
  hasChanges: () => boolean,
  onClose: () => void,
): { requestClose: () => void; dialog: ReactElement | null } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pending, setPending] = useState<{ leave: () => void }>();

  function confirmThen(leave: () => void): void {
    if (hasChanges()) setPending({ leave });
    else leave();
  }

  const requestClose = (): void => confirmThen(onClose);
  useAndroidBack(requestClose);
  usePreventRemove(true, ({ data }) => confirmThen(() => navigation.dispatch(data.action)));

  const dialog = pending && (
    <ConfirmDialog
      destructive
      title={t('detail:form.discardTitle')}
      message={t('detail:form.discardMessage')}
      confirmLabel={t('discard')}
      cancelLabel={t('detail:form.keepEditing')}
      onConfirm={pending.leave}
      onDismiss={() => setPending(undefined)}
    />
  );
  return { requestClose, dialog: dialog ?? null };
}
