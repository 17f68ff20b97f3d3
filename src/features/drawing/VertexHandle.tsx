import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ShapeHandle } from '@core/drawing/handleLayout';
import { isWaypoint } from '@core/drawing/shapeDraft';
import { sameAddress } from '@core/drawing/shapeEdits';
import type { ViewPoint } from '@core/scene/viewport';
import { pressHandle } from '@state/drawActions';
import { useDrawStore } from '@state/drawStore';
import { TOUCH_TARGET_DP } from '@ui/theme';

import { HandleDot, type DotLook } from './HandleDot';
import { createHandleGesture } from './handleGesture';

/** A thumb-sized square around a point, with its child in the middle. */
export function touchAreaAt({ x, y }: ViewPoint): ViewStyle[] {
  return [styles.area, { left: x - TOUCH_TARGET_DP / 2, top: y - TOUCH_TARGET_DP / 2 }];
}

export const VertexHandle = memo(function VertexHandle({
  handle,
}: {
  handle: ShapeHandle;
}): ReactElement {
  const { t } = useTranslation('drawing');
  const isVertex = handle.role === 'vertex';
  const look = useDrawStore(({ draft, drag, selected }): DotLook | null => {
    if (drag && (!isVertex || (drag.before && sameAddress(handle, drag)))) return null;
    const isActive = sameAddress(handle, selected) || (draft && isWaypoint(draft.geometry));
    return isVertex && isActive ? 'active' : handle.role;
  });
  const gesture = useMemo(() => createHandleGesture(handle), [handle]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={
          isVertex
            ? t('vertex', { number: handle.index + 1 })
            : t('midpoint', { number: handle.index })
        }
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => pressHandle(handle)}
        collapsable={false}
        style={touchAreaAt(handle)}
      >
        {look && <HandleDot look={look} />}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    width: TOUCH_TARGET_DP,
    height: TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
