import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SavedRegion } from '@core/offline/savedRegion';
import { findTileUrlProblem } from '@core/offline/tileServerUrl';
import { returnToMap } from '@features/library/goToMap';
import { useMapViewStore } from '@state/mapViewStore';
import { openRegionPicker } from '@state/offline/regionPickerStore';
import { useRegionStore } from '@state/offline/regionStore';
import { usePreferences } from '@state/preferencesStore';
import { ActionButton, EmptyState, ListRow, LoadingState, RowGroup, ScreenFrame } from '@ui/kit';
import { spacing } from '@ui/theme';

import { RegionRow } from './RegionRow';
import { TileServerDialog } from './TileServerDialog';

function pickArea(): void {
  openRegionPicker();
  returnToMap();
}

function showRegion({ bbox }: SavedRegion): void {
  useMapViewStore.getState().fitExtent(bbox);
  returnToMap();
}

export function OfflineScreen(): ReactElement {
  const { t } = useTranslation('offline');
  const regions = useRegionStore((state) => state.regions);
  const urlTemplate = usePreferences((preferences) => preferences.offlineTileUrl);
  const [serverDialog, setServerDialog] = useState<'edit' | 'thenPick' | null>(null);
  // The host alone: the rest of the address may hold a key.
  const host = findTileUrlProblem(urlTemplate) ? null : new URL(urlTemplate).host;

  return (
    <ScreenFrame
      scroll
      title={t('title')}
      footer={
        <ActionButton
          mode="contained"
          icon="download"
          label={t('pickArea')}
          onPress={host ? pickArea : () => setServerDialog('thenPick')}
        />
      }
    >
      <View style={styles.groups}>
        <RowGroup>
          <ListRow
            icon="server-outline"
            label={t('server.title')}
            description={host ?? t('server.notSet')}
            endIcon="pencil-outline"
            onPress={() => setServerDialog('edit')}
          />
        </RowGroup>
        {regions?.map((region) => (
          <RowGroup key={region.id}>
            <RegionRow region={region} onShow={() => showRegion(region)} />
          </RowGroup>
        ))}
      </View>
      {!regions && <LoadingState />}
      {regions?.length === 0 && (
        <EmptyState icon="map-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
      {serverDialog && (
        <TileServerDialog
          onSaved={serverDialog === 'thenPick' ? pickArea : undefined}
          onDismiss={() => setServerDialog(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ groups: { gap: spacing.md } });
