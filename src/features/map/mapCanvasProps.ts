import type { LonLat } from '@core/model/geometry';
import type { MapScene } from '@core/scene/sceneTypes';
import type { MapCamera, Viewport } from '@core/scene/viewport';
import type { PlatformMapType, TileLayer } from '@core/tiles/tileLayer';

/** Shared by the phone's map and the browser's. The map fills its parent. */
export interface MapCanvasProps {
  scene: MapScene;
  /** Null leaves the ground grey beneath the tile layers. */
  platformMap: PlatformMapType | null;
  /** Bottom first. */
  tileLayers: readonly TileLayer[];
  /** Where the map opens. Each new object moves it there; the user moves it freely in between. */
  camera: MapCamera;
  userPosition?: LonLat | null;
  /** `settled` is false while the map is still moving. */
  onViewportChange: (viewport: Viewport, settled: boolean) => void;
  onTap?: (position: LonLat) => void;
}
