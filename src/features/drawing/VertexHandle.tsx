import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ShapeHandle } from '@core/drawing/handleLayout';
import { sameAddress } from '@core/drawing/shapeEdits';
import type { ViewPoint } from '@core/scene/viewport';
import { pressHandle } from '@state/drawActions';
import { useDrawStore } from '@state/drawStore';
import { TOUCH_TARGET_DP } from '@ui/theme';

import { HandleDot } from './HandleDot';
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
  const isSelected = useDrawStore((state) => isVertex && sameAddress(handle, state.selected));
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
        <HandleDot look={isSelected ? 'active' : handle.role} />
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
