import type { Extent } from '../model/geometry';
import { toLonLat, worldDp, type Viewport, type ViewPoint } from '../scene/viewport';

/** A rectangle on the map's view, by where its sides are, in dp. */
export interface PickerFrame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type FrameCorner = [vertical: 'top' | 'bottom', horizontal: 'left' | 'right'];

/** Keeps the corners' touch areas apart. */
const SMALLEST_SIDE_DP = 56;

function fitSides(low: number, high: number, min: number, max: number): [number, number] {
  const fittedLow = Math.max(min, Math.min(low, max - SMALLEST_SIDE_DP));
  return [fittedLow, Math.max(fittedLow + SMALLEST_SIDE_DP, Math.min(high, max))];
}

/** `room` is the part of the map that no control covers. */
export function fitFrame(frame: PickerFrame, room: PickerFrame): PickerFrame {
  const [left, right] = fitSides(frame.left, frame.right, room.left, room.right);
  const [top, bottom] = fitSides(frame.top, frame.bottom, room.top, room.bottom);
  return { left, top, right, bottom };
}

/** A corner stops short of the opposite sides. */
export function dragCorner(
  frame: PickerFrame,
  [vertical, horizontal]: FrameCorner,
  by: ViewPoint,
): PickerFrame {
  const { left, top, right, bottom } = frame;
  const moved = {
    left: Math.min(left + by.x, right - SMALLEST_SIDE_DP),
    right: Math.max(right + by.x, left + SMALLEST_SIDE_DP),
    top: Math.min(top + by.y, bottom - SMALLEST_SIDE_DP),
    bottom: Math.max(bottom + by.y, top + SMALLEST_SIDE_DP),
  };
  return { ...frame, [horizontal]: moved[horizontal], [vertical]: moved[vertical] };
}

export function extentOfFrame(viewport: Viewport, frame: PickerFrame): Extent {
  const { lon: west, lat: north } = toLonLat(viewport, { x: frame.left, y: frame.top });
  const south = toLonLat(viewport, { x: frame.left, y: frame.bottom }).lat;
  const span = Math.min(360, (360 * (frame.right - frame.left)) / worldDp(viewport.zoom));
  return [west, south, west + span, north];
}
