import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectExtendedOn, setPreferences, usePreferences } from '@state/preferencesStore';
import { ConfirmDialog, ListRow, RowGroup, SectionHeading, SwitchRow } from '@ui/kit';

const SCREENS = [
  { name: 'offline', icon: 'download-outline' },
  { name: 'wms', icon: 'layers-outline' },
  { name: 'icons', icon: 'map-marker-star-outline' },
] as const;

export function ExtendedSection(): ReactElement {
  const { t } = useTranslation('settings');
  const unlocked = usePreferences((preferences) => preferences.extendedUnlocked);
  const on = usePreferences(selectExtendedOn);
  const [unlocking, setUnlocking] = useState(false);
  return (
    <>
      <SectionHeading title={t('extended.title')} />
      <RowGroup>
        {unlocked ? (
          <SwitchRow
            icon="toolbox-outline"
            label={t('extended.use')}
            description={t('extended.useHint')}
            value={on}
            onChange={(extendedEnabled) => setPreferences({ extendedEnabled })}
          />
        ) : (
          <ListRow
            icon="lock-open-outline"
            label={t('extended.unlock')}
            description={t('extended.unlockHint')}
            endIcon="chevron-right"
            onPress={() => setUnlocking(true)}
          />
        )}
        {on &&
          SCREENS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              label={t(`extended.${name}`)}
              endIcon="chevron-right"
              onPress={() => router.push(`/${name}`)}
            />
          ))}
      </RowGroup>
      {unlocking && (
        <ConfirmDialog
          title={t('extended.unlock')}
          message={t('extended.honour')}
          confirmLabel={t('extended.confirm')}
          onConfirm={() => {
            setUnlocking(false);
            void setPreferences({ extendedUnlocked: true });
          }}
          onDismiss={() => setUnlocking(false)}
        />
      )}
    </>
  );
}
