import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BaseMapType } from '@core/tiles/baseMaps';
import { listBaseMaps, useBaseMapType } from '@state/mapBase';
import { selectExtendedOn, setPreferences, usePreferences } from '@state/preferencesStore';
import { ActionSheet, type IconName } from '@ui/kit';

const ICONS: Record<BaseMapType, IconName> = {
  road: 'road-variant',
  satellite: 'satellite-variant',
  hybrid: 'earth',
  osm: 'map-outline',
  topo: 'image-filter-hdr',
  cycle: 'bike',
};

export function BaseMapSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('map');
  const current = useBaseMapType();
  const extended = usePreferences(selectExtendedOn);
  return (
    <ActionSheet
      title={t('rail.baseMap')}
      onDismiss={onDismiss}
      actions={[
        ...listBaseMaps().map(({ type, usable }) => ({
          label: t(`base.${type}`),
          description: usable ? undefined : t('base.noKey'),
          icon: ICONS[type],
          selected: type === current,
          disabled: !usable,
          onPress: () => setPreferences({ baseMap: type }),
        })),
        extended && {
          label: t('base.wms'),
          icon: 'layers-plus',
          onPress: () => router.push('/wms'),
        },
        extended && {
          label: t('base.offline'),
          icon: 'download-outline',
          onPress: () => router.push('/offline'),
        },
      ]}
    />
  );
}
