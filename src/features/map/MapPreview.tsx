import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { composeScene } from '@core/scene/composeScene';
import { cameraForExtent } from '@core/scene/extent';
import { SceneIndex } from '@core/scene/sceneIndex';
import { EMPTY_SCENE, type Sketch } from '@core/scene/sceneTypes';
import type { Viewport, ViewSize } from '@core/scene/viewport';
import { useMapGround } from '@state/mapBase';
import { spacing } from '@ui/theme';

import { MapCanvas } from './MapCanvas';
import { MapCredits } from './MapCredits';

interface Props {
  /** Memoise it: each new list is indexed and fitted again. */
  sketches: readonly Sketch[];
  /** Must give the map a height. */
  style?: StyleProp<ViewStyle>;
}

const OWNER = 'preview';
const INSETS = { top: 32, right: 40, bottom: 48, left: 40 };
const NO_STORED_TILES = [] as const;

/** A map of its own that opens on the given shapes. A ScrollView round it would steal its drags. */
export function MapPreview({ sketches, style }: Props): ReactElement {
  const { t } = useTranslation('map');
  const [size, setSize] = useState<ViewSize | null>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const { platformMap, tileLayers, credits } = useMapGround(null, NO_STORED_TILES);

  const index = useMemo(() => {
    const filled = new SceneIndex();
    sketches.forEach((sketch) => filled.putSketch(OWNER, sketch));
    return filled;
  }, [sketches]);
  const camera = useMemo(
    () => size && cameraForExtent(index.extentOfFile(OWNER) ?? [-180, -60, 180, 70], size, INSETS),
    [index, size],
  );
  const scene = useMemo(() => viewport && composeScene(index, viewport), [index, viewport]);

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize((known) => known ?? layout)
      }
    >
      {camera && (
        <MapCanvas
          label={t('label', { count: scene?.featureCount ?? 0 })}
          scene={scene ?? EMPTY_SCENE}
          platformMap={platformMap}
          tileLayers={tileLayers}
          camera={camera}
          onViewportChange={(next, settled) => settled && setViewport(next)}
        />
      )}
      <MapCredits credits={credits} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
});
