import type { HexColor } from '../model/feature';
import type { FeatureKind } from '../model/geometry';

/** These end up in users' files, so they are the same in every theme. */
export const COLOR_PRESETS = {
  red: '#FF0000',
  orange: '#FF8000',
  yellow: '#FFD500',
  lime: '#8CD600',
  green: '#1E9E46',
  teal: '#00B3B3',
  blue: '#1A73E8',
  purple: '#8040D9',
  pink: '#F050A8',
  brown: '#8C5A2B',
  black: '#000000',
  white: '#FFFFFF',
} as const;

const SOLID = 'FF';
const SEE_THROUGH = '66';

/** Completes `#RRGGBB`. A polygon's fill lets the map show through. */
export function colorForKind(rgb: string, kind: FeatureKind): HexColor {
  return rgb + (kind === 'polygon' ? SEE_THROUGH : SOLID);
}

/** Reads RGB, RRGGBB or RRGGBBAA, with or without `#`. Null for anything else. */
export function readHexColor(typed: string, kind: FeatureKind): HexColor | null {
  const digits = /^#?([\dA-F]{3}|[\dA-F]{6}|[\dA-F]{8})$/.exec(typed.trim().toUpperCase())?.[1];
  if (!digits) return null;
  if (digits.length === 8) return `#${digits}`;
  return colorForKind(`#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`, kind);
}
