import type { UnitSystem } from '../units/unitText';
import { metresPerDp, type MapCamera } from './viewport';

const UNITS: Record<UnitSystem, [symbol: string, metres: number][]> = {
  metric: [
    ['km', 1000],
    ['m', 1],
  ],
  imperial: [
    ['mi', 1609.344],
    ['ft', 0.3048],
  ],
};

/** The longest round distance that fits in `maxWidthDp` at the centre of the map. */
export function chooseScaleBar(
  camera: MapCamera,
  units: UnitSystem,
  maxWidthDp: number,
): { text: string; widthDp: number } {
  const maxM = maxWidthDp * metresPerDp(camera);
  const [symbol, unitM] = UNITS[units].find(([, metres]) => metres <= maxM) ?? UNITS[units][1]!;
  const power = 10 ** Math.max(0, Math.floor(Math.log10(maxM / unitM)));
  const amount = power * ([5, 2].find((digit) => digit * power * unitM <= maxM) ?? 1);
  return { text: `${amount} ${symbol}`, widthDp: (maxWidthDp * amount * unitM) / maxM };
}
