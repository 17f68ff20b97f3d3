import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LonLat } from '@core/model/geometry';
import type { TileLayer } from '@core/tiles/tileLayer';
import { useLocationStore } from '@state/locationStore';
import type { MapGround } from '@state/mapBase';
import { useCameraOrder } from '@state/mapCamera';
import { useMapViewStore } from '@state/mapViewStore';
import { useSceneStore } from '@state/sceneStore';

import { MapCanvas } from './MapCanvas';

interface Props {
  ground: MapGround;
  overlays: readonly TileLayer[];
  onTap: (position: LonLat) => void;
}

/** Reads what changes often, the scene and the user's position, so that the controls need not. */
export function LiveMap({ ground, overlays, onTap }: Props): ReactElement | null {
  const { t } = useTranslation('map');
  const scene = useSceneStore((state) => state.scene);
  const camera = useCameraOrder((order) => order.camera);
  const fix = useLocationStore((location) => location.fix);
  const reportViewport = useMapViewStore((view) => view.reportViewport);
  const tileLayers = useMemo(() => [...ground.tileLayers, ...overlays], [ground, overlays]);
  return (
    camera && (
      <MapCanvas
        label={t('label', { count: scene.featureCount })}
        scene={scene}
        platformMap={ground.platformMap}
        tileLayers={tileLayers}
        camera={camera}
        userPosition={fix}
        onViewportChange={reportViewport}
        onTap={onTap}
      />
    )
  );
}
