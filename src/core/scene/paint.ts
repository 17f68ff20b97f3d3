import type { HexColor } from '../model/feature';
import type { Piece } from './piece';
import type { SceneShape } from './sceneTypes';

type ShapePaint = Omit<SceneShape, 'key' | 'kind' | 'path' | 'holes'>;

/** Files default to opaque fills, which would hide the map, and some lines are fully clear. */
const MAX_FILL_ALPHA = 0x66;
const MIN_LINE_ALPHA = 0x99;
const DARK_CASING = '#1F2937B3';
const LIGHT_CASING = '#FFFFFFFF';
const LIGHT_LUMA = 170;

/** How much wider than its stroke a casing is. */
export const CASING_DP = 2.5;

function channel(color: HexColor, at: number): number {
  return parseInt(color.slice(1 + 2 * at, 3 + 2 * at), 16);
}

function withAlpha(color: HexColor, alpha: number): HexColor {
  return color.slice(0, 7) + alpha.toString(16).toUpperCase().padStart(2, '0');
}

export function solidColor(color: HexColor): HexColor {
  return withAlpha(color, 0xff);
}

/** Whether the colour needs something dark beside or on it to be seen. */
function isLightColor(color: HexColor): boolean {
  return (
    0.299 * channel(color, 0) + 0.587 * channel(color, 1) + 0.114 * channel(color, 2) > LIGHT_LUMA
  );
}

/** White or near black, whichever stands out against the colour. */
export function inkOn(color: HexColor): HexColor {
  return isLightColor(color) ? solidColor(DARK_CASING) : LIGHT_CASING;
}

export function paintShape(
  { kind, subject: { color, dashed = false } }: Piece,
  selected: boolean,
): ShapePaint {
  const alpha = channel(color, 3);
  const isPolygon = kind === 'polygon';
  return {
    strokeColor: withAlpha(color, isPolygon || selected ? 0xff : Math.max(alpha, MIN_LINE_ALPHA)),
    strokeWidthDp: (isPolygon ? 2 : 3) + (selected ? 2 : 0),
    casingColor: isLightColor(color) ? DARK_CASING : selected ? LIGHT_CASING : null,
    fillColor: withAlpha(color, isPolygon ? Math.min(alpha, MAX_FILL_ALPHA) : 0),
    dashed,
  };
}
