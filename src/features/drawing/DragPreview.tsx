import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DRAFT_COLOR } from '@core/drawing/draftSketch';
import { viewPointBeside } from '@core/drawing/handleLayout';
import { neighboursOf } from '@core/drawing/shapeEdits';
import { toViewPoint, type ViewPoint, type Viewport } from '@core/scene/viewport';
import { useDrawStore } from '@state/drawStore';

import { HandleDot } from './HandleDot';
import { touchAreaAt } from './VertexHandle';

const BAND_DP = 3;

/** `reachDp` cuts a band off beyond the screen: its far end may be a million dp away. */
function Band({
  from,
  to,
  reachDp,
}: {
  from: ViewPoint;
  to: ViewPoint;
  reachDp: number;
}): ReactElement {
  const width = Math.min(reachDp, Math.hypot(to.x - from.x, to.y - from.y));
  const rotate = `${Math.atan2(to.y - from.y, to.x - from.x)}rad`;
  const place = { left: from.x, top: from.y - BAND_DP / 2, width, transform: [{ rotate }] };
  return <View style={[styles.band, place]} />;
}

/** The dragged vertex and its two edges. The map draws the rest of the shape. */
export function DragPreview({ viewport }: { viewport: Viewport }): ReactElement | null {
  const drag = useDrawStore((state) => state.drag);
  const geometry = useDrawStore((state) => state.draft?.geometry);
  if (!drag?.after || !geometry) return null;
  const at = toViewPoint(viewport, drag.after);
  const reachDp = viewport.width + viewport.height;
  return (
    <View style={styles.layer}>
      {neighboursOf(geometry, drag).map(
        (neighbour, side) =>
          neighbour && (
            <Band
              key={side}
              from={at}
              to={viewPointBeside(viewport, at, neighbour)}
              reachDp={reachDp}
            />
          ),
      )}
      <View style={touchAreaAt(at)}>
        <HandleDot look="active" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  band: {
    position: 'absolute',
    height: BAND_DP,
    backgroundColor: DRAFT_COLOR,
    transformOrigin: 'left',
  },
});
