import type { ComponentType, ReactElement } from 'react';

import type { LonLat } from '@core/model/geometry';
import type { MapScene } from '@core/scene/sceneTypes';
import type { MapCamera, Viewport } from '@core/scene/viewport';
import type { PlatformMapType, TileLayer } from '@core/tiles/tileLayer';

/** Shared by the phone's map and the browser's. The map fills its parent. */
export interface MapCanvasProps {
  /** What a screen reader says of the map. */
  label: string;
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

export interface PinProps {
  position: LonLat;
  label: string;
  /** Higher layers cover lower ones. */
  layer: number;
  /** For a face with a name under it. Without this, the face is centred on the position. */
  overhang?: { heightDp: number; belowDp: number };
  renderFace: (onChanged?: () => void) => ReactElement;
}

export type PinComponent = ComponentType<PinProps>;

export const CAMERA_MOVE_MS = 350;
