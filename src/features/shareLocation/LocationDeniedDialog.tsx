import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Text } from 'react-native-paper';

import { attempt } from '@state/noticeStore';
import { closeDenialExplanation, useShareLocationStore } from '@state/shareLocationStore';
import { ActionButton, DialogFrame } from '@ui/kit';

function Explanation(): ReactElement {
  const { t } = useTranslation();
  const [showsBrowserSteps, setShowsBrowserSteps] = useState(false);

  function openSettings(): void {
    if (Platform.OS === 'web') return setShowsBrowserSteps(true);
    closeDenialExplanation();
    void attempt(() => Linking.openSettings());
  }

  return (
    <DialogFrame
      title={t('location:denied.title')}
      message={t('location:denied.body')}
      onDismiss={closeDenialExplanation}
      actions={
        <>
          <ActionButton label={t('close')} onPress={closeDenialExplanation} />
          {!showsBrowserSteps && (
            <ActionButton mode="contained" label={t('openSettings')} onPress={openSettings} />
          )}
        </>
      }
    >
      {showsBrowserSteps && (
        <Text variant="bodyLarge" role="alert">
          {t('location:denied.browserSteps')}
        </Text>
      )}
    </DialogFrame>
  );
}

export function LocationDeniedDialog(): ReactElement | null {
  return useShareLocationStore((state) => state.explainingDenial) ? <Explanation /> : null;
}
