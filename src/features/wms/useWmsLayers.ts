import { useMemo } from 'react';

import type { TileLayer } from '@core/tiles/tileLayer';
import { selectExtendedOn, usePreferences } from '@state/preferencesStore';
import { useWmsStore } from '@state/wms/wmsStore';

export function useWmsLayers(): TileLayer[] {
  const extendedOn = usePreferences(selectExtendedOn);
  const sources = useWmsStore((state) => (extendedOn ? state.sources : null));
  return useMemo(
    () =>
      (sources ?? []).flatMap(({ id, enabled, urlTemplate, opacity }) =>
        enabled && urlTemplate ? [{ kind: 'wms', key: `wms-${id}`, urlTemplate, opacity }] : [],
      ),
    [sources],
  );
}
