import { useMemo } from 'react';

import { layerOfLevel, listShelfLevels, type ShelfLevel } from '@core/offline/storedLayers';
import type { TileLayer } from '@core/tiles/tileLayer';
import { openTileShelf, useRegionStore } from '@state/offline/regionStore';
import { selectExtendedOn, usePreferences } from '@state/preferencesStore';

export function useStoredTileLayers(): TileLayer[] {
  const extendedOn = usePreferences(selectExtendedOn);
  // Compared as text, so that a download's progress does not redraw the map.
  const levels = useRegionStore(({ regions }) =>
    JSON.stringify(listShelfLevels((extendedOn && regions) || [])),
  );
  return useMemo(
    () =>
      JSON.parse(levels).map((level: ShelfLevel) =>
        layerOfLevel(level, openTileShelf(level.shelfId)),
      ),
    [levels],
  );
}
