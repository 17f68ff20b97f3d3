import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { dragCorner, type FrameCorner, type PickerFrame } from '@core/offline/pickerFrame';
import { useIsPickingRegion, useRegionPicker } from '@state/offline/regionPickerStore';
import { radius, TOUCH_TARGET_DP, useAppTheme } from '@ui/theme';

import { usePickerFrame } from './usePickerFrame';

const CORNERS = {
  topLeft: ['top', 'left'],
  topRight: ['top', 'right'],
  bottomLeft: ['bottom', 'left'],
  bottomRight: ['bottom', 'right'],
} satisfies Record<string, FrameCorner>;

type CornerName = keyof typeof CORNERS;

export function RegionPickerOverlay(): ReactElement | null {
  return useIsPickingRegion() ? <FrameOnMap /> : null;
}

/** The map pans and zooms beneath the frame; only the corners take touches. */
function FrameOnMap(): ReactElement {
  const { colors } = useAppTheme();
  const frame = usePickerFrame();
  const { left, top, right, bottom } = frame;
  const height = bottom - top;
  const outside = [
    { left: 0, right: 0, top: 0, height: top },
    { left: 0, right: 0, top: bottom, bottom: 0 },
    { left: 0, width: left, top, height },
    { left: right, right: 0, top, height },
  ];
  return (
    <View style={styles.overlay}>
      {outside.map((place, index) => (
        <View key={index} style={[styles.shade, place, { backgroundColor: colors.scrim }]} />
      ))}
      <View
        style={[
          styles.outline,
          { left, top, width: right - left, height, borderColor: colors.primary },
        ]}
      />
      {(Object.keys(CORNERS) as CornerName[]).map((name) => (
        <CornerHandle key={name} name={name} frame={frame} />
      ))}
    </View>
  );
}

function CornerHandle({ name, frame }: { name: CornerName; frame: PickerFrame }): ReactElement {
  const { t } = useTranslation('offline');
  const { colors } = useAppTheme();
  const [grabbed, setGrabbed] = useState<PickerFrame | null>(null);
  const corner = CORNERS[name];
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setGrabbed(frame))
    .onUpdate(({ translationX: x, translationY: y }) =>
      useRegionPicker.setState({ dragged: dragCorner(grabbed ?? frame, corner, { x, y }) }),
    )
    .onFinalize(() => setGrabbed(null));
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={t(`corners.${name}`)}
        collapsable={false}
        style={[styles.handle, { top: frame[corner[0]], left: frame[corner[1]] }]}
      >
        <View
          style={[styles.knob, { backgroundColor: colors.surface, borderColor: colors.primary }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  shade: { position: 'absolute', opacity: 0.3, pointerEvents: 'none' },
  outline: { position: 'absolute', borderWidth: 2, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET_DP,
    height: TOUCH_TARGET_DP,
    margin: -TOUCH_TARGET_DP / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 22, height: 22, borderWidth: 3, borderRadius: radius.pill },
});
