import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FeatureListing } from '@core/model/feature';
import type { LonLat } from '@core/model/geometry';
import type { ViewInsets } from '@core/scene/extent';
import { DrawingCard } from '@features/drawing/DrawingCard';
import { DrawingOverlay } from '@features/drawing/DrawingOverlay';
import { RegionPickerCard } from '@features/offline/RegionPickerCard';
import { RegionPickerOverlay } from '@features/offline/RegionPickerOverlay';
import { useStoredTileLayers } from '@features/offline/useStoredTiles';
import { RecorderCard } from '@features/recording/RecorderCard';
import { FoundPlaceCard } from '@features/search/FoundPlaceCard';
import { LocationDeniedDialog } from '@features/shareLocation/LocationDeniedDialog';
import { useWmsLayers } from '@features/wms/useWmsLayers';
import { useMapGround } from '@state/mapBase';
import { travel, zoomIntoCluster } from '@state/mapCamera';
import { useMapViewStore } from '@state/mapViewStore';
import { judgeTap } from '@state/sceneStore';
import { spacing, TOUCH_TARGET_DP, useAppTheme } from '@ui/theme';

import { FeatureChooser, openFeature } from './FeatureChooser';
import { LiveMap } from './LiveMap';
import { MapFooter } from './MapFooter';
import { MapRail } from './MapRail';
import { MapStatus } from './MapStatus';
import { useMapLife } from './useMapLife';
import { WelcomeCard } from './WelcomeCard';

/** Room for a marker and its name beyond the outermost position. */
const FIT_MARGIN_DP = 44;

export function MainMapScreen(): ReactElement {
  const { colors } = useAppTheme();
  const safe = useSafeAreaInsets();
  const foot = useRef<View>(null);
  const [choices, setChoices] = useState<FeatureListing[] | null>(null);
  const restingCamera = useMapViewStore((view) => view.settledViewport);
  const ground = useMapGround(restingCamera, useStoredTileLayers());
  const overlays = useWmsLayers();

  const top = safe.top + spacing.md;
  const right = safe.right + spacing.md;
  // Measured when needed: a card often opens in the same moment as the move that must avoid it.
  const withInsets = (move: (insets: ViewInsets) => void) =>
    foot.current?.measure((_x, _y, _width, footHeight) =>
      move({
        top: safe.top + FIT_MARGIN_DP,
        right: right + TOUCH_TARGET_DP + FIT_MARGIN_DP / 2,
        bottom: footHeight + FIT_MARGIN_DP,
        left: safe.left + FIT_MARGIN_DP,
      }),
    );
  useMapLife(() => withInsets(travel));

  const tapMap = (position: LonLat) => {
    const { tool, select } = useMapViewStore.getState();
    if (tool) return tool.onTap?.(position);
    const outcome = judgeTap(position);
    if (outcome?.kind === 'zoom')
      return withInsets((insets) => zoomIntoCluster(outcome.extent, insets));
    const [first, ...others] = outcome?.features ?? [];
    if (!first) select(null);
    else if (others.length === 0) openFeature(first);
    else setChoices([first, ...others]);
  };

  return (
    <View style={styles.screen}>
      <LiveMap ground={ground} overlays={overlays} onTap={tapMap} />
      <DrawingOverlay />
      <RegionPickerOverlay />
      <View style={[styles.scrim, { height: safe.top, backgroundColor: colors.surface }]} />
      <View
        style={[
          styles.status,
          { top, left: safe.left + spacing.md, right: right + TOUCH_TARGET_DP + spacing.md },
        ]}
      >
        <MapStatus blank={ground.blank} />
      </View>
      <View style={styles.foot} ref={foot} collapsable={false}>
        <MapFooter credits={ground.credits} />
        <WelcomeCard />
        <RecorderCard />
        <FoundPlaceCard />
        <DrawingCard />
        <RegionPickerCard />
      </View>
      <MapRail top={top} right={right} />
      <LocationDeniedDialog />
      {choices && <FeatureChooser features={choices} onDismiss={() => setChoices(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  // Keeps the system's clock and icons legible on any tiles, light or dark.
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.7, pointerEvents: 'none' },
  status: {
    position: 'absolute',
    gap: spacing.sm,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  foot: { flexShrink: 1, pointerEvents: 'box-none' },
});
