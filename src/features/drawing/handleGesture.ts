import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { nearestHandle, type ShapeHandle } from '@core/drawing/handleLayout';
import { dragHandle, endDrag, pressHandle } from '@state/drawActions';
import { useDrawStore } from '@state/drawStore';
import { TOUCH_TARGET_DP } from '@ui/theme';

/** A thumb that rolls less than this has tapped. */
const DRAG_SLOP_DP = 6;
const NO_TIME_LIMIT_MS = 60_000;

interface Touch {
  x: number;
  y: number;
  absoluteX: number;
  absoluteY: number;
}

/** Tap or drag, with no long press. The vertex keeps its offset, so the thumb need not hide it. */
export function createHandleGesture(touched: ShapeHandle): ComposedGesture {
  // An object, since Babel turns these callbacks into worklets, which copy the variables they use.
  const grip: { handle: ShapeHandle; start?: Touch } = { handle: touched };

  const grab = (touch: Touch): void => {
    grip.start = touch;
    grip.handle = nearestHandle(useDrawStore.getState().layout?.handles ?? [touched], {
      x: touched.x + touch.x - TOUCH_TARGET_DP / 2,
      y: touched.y + touch.y - TOUCH_TARGET_DP / 2,
    });
  };
  // The gesture's own translation leaves out the way travelled before it became a drag.
  const follow = ({ absoluteX, absoluteY }: Touch): void => {
    const { handle, start } = grip;
    if (!start) return;
    dragHandle(handle, {
      x: handle.x + absoluteX - start.absoluteX,
      y: handle.y + absoluteY - start.absoluteY,
    });
  };

  const name = `${touched.role} ${touched.part} ${touched.index}`;
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`drag ${name}`)
    .minDistance(DRAG_SLOP_DP)
    .maxPointers(1)
    .onBegin(grab)
    .onStart(follow)
    .onUpdate(follow)
    .onEnd((_touch, completed) => endDrag(grip.handle, completed));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(`tap ${name}`)
    .maxDuration(NO_TIME_LIMIT_MS)
    .onBegin(grab)
    .onStart(() => pressHandle(grip.handle));
  return Gesture.Race(pan, tap);
}
