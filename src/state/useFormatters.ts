import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { coordinateText } from '@core/coordinates/coordinateText';
import type { LonLat } from '@core/model/geometry';
import { areaText, distanceText } from '@core/units/unitText';

import { usePreferences } from './preferencesStore';

export interface MapFormatters {
  distance: (lengthM: number) => string;
  area: (areaM2: number) => string;
  coordinates: (place: LonLat) => string;
}

/** Lengths, areas and positions in the user's units, coordinate format and language. */
export function useFormatters(): MapFormatters {
  const { language } = useTranslation().i18n;
  const units = usePreferences((preferences) => preferences.units);
  const coordFormat = usePreferences((preferences) => preferences.coordFormat);
  return useMemo(
    () => ({
      distance: (lengthM) => distanceText(lengthM, units, language),
      area: (areaM2) => areaText(areaM2, units, language),
      coordinates: (place) => coordinateText(place, coordFormat),
    }),
    [units, coordFormat, language],
  );
}
