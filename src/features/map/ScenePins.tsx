import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LonLat } from '@core/model/geometry';
import type { MapScene, SceneCluster, SceneMarker } from '@core/scene/sceneTypes';

import type { PinComponent } from './mapCanvasProps';
import { ClusterFace, FACE_DP, MarkerFace, markerHeightDp, UserFace } from './MarkerFace';

const MarkerPin = memo(function MarkerPin({
  Pin,
  marker,
}: {
  Pin: PinComponent;
  marker: SceneMarker;
}) {
  const { t } = useTranslation('map');
  const heightDp = markerHeightDp(marker);
  return (
    <Pin
      position={marker.position}
      label={marker.name || t(`unnamed.${marker.kind}`)}
      layer={marker.selected ? 3 : 1}
      overhang={{ heightDp, belowDp: heightDp - FACE_DP }}
      renderFace={(onImageShown) => <MarkerFace marker={marker} onImageShown={onImageShown} />}
    />
  );
});

const ClusterPin = memo(function ClusterPin({
  Pin,
  cluster,
}: {
  Pin: PinComponent;
  cluster: SceneCluster;
}) {
  const { t } = useTranslation('map');
  return (
    <Pin
      position={cluster.position}
      label={t('cluster', { count: cluster.count })}
      layer={2}
      renderFace={() => <ClusterFace cluster={cluster} />}
    />
  );
});

interface Props {
  /** How this platform's map stands a view on a position. */
  Pin: PinComponent;
  scene: MapScene;
  userPosition?: LonLat | null;
}

/** Everything on the map that is a view and not a shape, the same on phones and in the browser. */
export function ScenePins({ Pin, scene, userPosition }: Props): ReactElement {
  const { t } = useTranslation('map');
  return (
    <>
      {scene.markers.map((marker) => (
        <MarkerPin key={marker.key} Pin={Pin} marker={marker} />
      ))}
      {scene.clusters.map((cluster) => (
        <ClusterPin key={cluster.key} Pin={Pin} cluster={cluster} />
      ))}
      {userPosition && (
        <Pin
          position={userPosition}
          label={t('yourPosition')}
          layer={0}
          renderFace={() => <UserFace />}
        />
      )}
    </>
  );
}
