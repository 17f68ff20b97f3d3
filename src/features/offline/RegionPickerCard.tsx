import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { extentOfFrame } from '@core/offline/pickerFrame';
import {
  guessDownloadBytes,
  MAX_REGION_TILES,
  MAX_REGION_ZOOM,
  tilesOfArea,
} from '@core/offline/regionTiles';
import type { Viewport } from '@core/scene/viewport';
import { NamePrompt } from '@features/library/NamePrompt';
import { useMapViewStore } from '@state/mapViewStore';
import {
  closeRegionPicker,
  useIsPickingRegion,
  useRegionPicker,
} from '@state/offline/regionPickerStore';
import { queueRegion, useRegionStore } from '@state/offline/regionStore';
import { usePreferences } from '@state/preferencesStore';
import { useFormat } from '@ui/i18n/useFormat';
import { ActionButton, BottomCard } from '@ui/kit';
import { spacing, useAppTheme } from '@ui/theme';

import { usePickerFrame } from './usePickerFrame';
import { ZoomStepper } from './ZoomStepper';

export function RegionPickerCard(): ReactElement | null {
  const picking = useIsPickingRegion();
  const viewport = useMapViewStore((view) => (picking ? view.settledViewport : null));
  return viewport && <OpenPicker viewport={viewport} />;
}

function OpenPicker({ viewport }: { viewport: Viewport }): ReactElement {
  const { t } = useTranslation('offline');
  const { colors } = useAppTheme();
  const format = useFormat();
  const { minZoom, maxZoom } = useRegionPicker();
  const urlTemplate = usePreferences((preferences) => preferences.offlineTileUrl);
  const regionCount = useRegionStore(({ regions }) => regions?.length ?? 0);
  const area = { bbox: extentOfFrame(viewport, usePickerFrame()), minZoom, maxZoom };
  // Fixed at the tap: the keyboard may resize the map, and with it the frame.
  const [chosen, setChosen] = useState<typeof area | null>(null);
  const { count } = tilesOfArea(area);
  const tooMany = count > MAX_REGION_TILES;

  return (
    <BottomCard
      title={t('picker.title')}
      subtitle={t('picker.hint')}
      onClose={closeRegionPicker}
      onLayout={({ nativeEvent }) =>
        useRegionPicker.setState({ cardHeightDp: nativeEvent.layout.height })
      }
    >
      <View style={styles.row}>
        <ZoomStepper
          label={t('picker.minZoom')}
          value={minZoom}
          min={0}
          max={maxZoom}
          onChange={(zoom) => useRegionPicker.setState({ minZoom: zoom })}
        />
        <ZoomStepper
          label={t('picker.maxZoom')}
          value={maxZoom}
          min={minZoom}
          max={MAX_REGION_ZOOM}
          onChange={(zoom) => useRegionPicker.setState({ maxZoom: zoom })}
        />
      </View>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.estimate}>
          <Text variant="titleMedium">{t('tiles', { count })}</Text>
          <Text
            variant="bodySmall"
            style={{ color: tooMany ? colors.error : colors.onSurfaceVariant }}
          >
            {tooMany
              ? t('picker.overLimit', { limit: MAX_REGION_TILES })
              : t('picker.about', { size: format.size(guessDownloadBytes(count)) })}
          </Text>
        </View>
        <ActionButton
          mode="contained"
          label={t('picker.download')}
          disabled={tooMany}
          onPress={() => setChosen(area)}
        />
      </View>
      {chosen && (
        <NamePrompt
          title={t('picker.nameTitle')}
          initialValue={t('picker.defaultName', { number: regionCount + 1 })}
          confirmLabel={t('picker.download')}
          onSubmit={async (name) => {
            await queueRegion({ ...chosen, name, urlTemplate });
            closeRegionPicker();
            router.push('/offline');
          }}
          onDismiss={() => setChosen(null)}
        />
      )}
    </BottomCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Tall enough for the warning, so that the frame does not jump when the limit is crossed.
  estimate: { flex: 1, minHeight: 60, justifyContent: 'center' },
});
