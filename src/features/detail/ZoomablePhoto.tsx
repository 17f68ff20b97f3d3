import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { BlobHash } from '@core/model/feature';
import { StoredImage } from '@features/library/StoredImage';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DP = 60;

interface Props {
  hash: BlobHash;
  label: string;
  /** 1 for the next photo, -1 for the one before. */
  onSwipe: (step: number) => void;
}

/** Pinch or double-tap to zoom. A drag pans while zoomed in, and turns the page otherwise. */
export function ZoomablePhoto({ hash, label, onSwipe }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function adjust(scaleBy: number, dx = 0, dy = 0): void {
    const last = view.get();
    const scale = clamp(last.scale * scaleBy, 1, MAX_SCALE);
    const slack = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp(last.x + dx, -slack * width, slack * width),
      y: clamp(last.y + dy, -slack * height, slack * height),
    });
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => adjust(scaleChange));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => adjust(1, changeX, changeY))
    .onEnd(({ translationX }, completed) => {
      const swiped = completed && view.get().scale === 1 && Math.abs(translationX) > SWIPE_DP;
      if (swiped) onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => adjust(view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE));

  const zoom = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView style={styles.window}>
      <GestureDetector gesture={Gesture.Race(pinch, drag, doubleTap)}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, styles.untouchable, zoom]}>
            <StoredImage hash={hash} label={label} contentFit="contain" style={styles.fill} />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
