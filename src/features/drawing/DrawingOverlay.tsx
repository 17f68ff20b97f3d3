import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toViewPoint, type Viewport } from '@core/scene/viewport';
import { restoreDraft, useDrawStore, useIsDrawing } from '@state/drawStore';
import { useMapViewStore } from '@state/mapViewStore';

import { DragPreview } from './DragPreview';
import { VertexHandle } from './VertexHandle';

/** Phones report a slightly different zoom with every frame of a pan. */
const SAME_ZOOM = 0.02;

/** Carries the handles along with a pan in one transform, and hides them during a zoom. */
function FollowCamera({ from, children }: { from: Viewport; children: ReactNode }): ReactElement {
  const now = useMapViewStore((state) => state.viewport) ?? from;
  const { x, y } = toViewPoint(now, from.center);
  const style = useMemo(
    () => ({
      opacity: Math.abs(now.zoom - from.zoom) < SAME_ZOOM ? 1 : 0,
      transform: [{ translateX: x - from.width / 2 }, { translateY: y - from.height / 2 }],
    }),
    [now.zoom, from, x, y],
  );
  return <View style={[styles.layer, style]}>{children}</View>;
}

/** The handles of the shape being edited, above the map. */
export function DrawingOverlay(): ReactElement | null {
  const isDrawing = useIsDrawing();
  const layout = useDrawStore((state) => state.layout);
  useEffect(() => void restoreDraft(), []);
  if (!isDrawing || !layout) return null;
  const { handles, viewport } = layout;
  return (
    <View style={[styles.layer, styles.clip]}>
      <FollowCamera from={viewport}>
        {handles.map((handle) => (
          <VertexHandle key={`${handle.role} ${handle.part} ${handle.index}`} handle={handle} />
        ))}
        <DragPreview viewport={viewport} />
      </FollowCamera>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  clip: { overflow: 'hidden' },
});
