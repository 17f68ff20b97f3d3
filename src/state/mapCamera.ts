import { create } from 'zustand';

import type { Extent } from '@core/model/geometry';
import { cameraForExtent, PLACE_ZOOM, type ViewInsets } from '@core/scene/extent';
import { CLUSTER_MAX_ZOOM } from '@core/scene/sceneTap';
import { MAX_MERCATOR_LAT, type MapCamera } from '@core/scene/viewport';
import { readStoredCamera, writeStoredCamera } from '@data/storedCamera';

import { useMapViewStore } from './mapViewStore';
import { attempt } from './noticeStore';
import { extentOfDestination, useSceneStore } from './sceneStore';

const WORLD_CAMERA: MapCamera = { center: { lon: 10, lat: 25 }, zoom: 2 };
/** No map opens on the whole world by itself and then shows less than this. */
const CHOSEN_ZOOM = 4;

/** Where the Map tab was last sent. Null until the remembered camera has been read. */
export const useCameraOrder = create<{ camera: MapCamera | null }>(() => ({ camera: null }));

let restoring: Promise<void> | undefined;
let placeChosen = false;

/** Opens the map where it was left, and from then on remembers each place where it rests. */
export function restoreCamera(): Promise<void> {
  return (restoring ??= attempt(readStoredCamera).then((stored) => {
    placeChosen = Boolean(stored);
    useCameraOrder.setState({ camera: stored ?? WORLD_CAMERA });
    useMapViewStore.subscribe(({ settledViewport }, last) => {
      if (!settledViewport || settledViewport === last.settledViewport) return;
      placeChosen ||= settledViewport.zoom >= CHOSEN_ZOOM;
      if (placeChosen) void attempt(() => writeStoredCamera(settledViewport));
    });
  }));
}

function sendCamera(camera: MapCamera): void {
  placeChosen = true;
  useCameraOrder.setState({ camera });
}

/** Goes to the waiting destination if that is possible by now. A new user's map finds their files. */
export function travel(insets: ViewInsets): void {
  const { viewport, destination: waiting, tool } = useMapViewStore.getState();
  const { fileIds } = useSceneStore.getState();
  const destination =
    waiting ?? (placeChosen || tool ? null : ({ kind: 'files', fileIds } as const));
  if (!viewport || !destination) return;
  if (destination.kind === 'position') {
    const { position, zoom = Math.max(viewport.zoom, PLACE_ZOOM) } = destination;
    const lat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, position.lat));
    sendCamera({ center: { lon: position.lon, lat }, zoom });
  } else {
    const extent = extentOfDestination(destination);
    if (extent === undefined) return;
    if (extent) sendCamera(cameraForExtent(extent, viewport, insets));
  }
  if (waiting) useMapViewStore.setState({ destination: null });
}

/** Always comes at least one zoom closer, so that every tap on a cluster gets somewhere. */
export function zoomIntoCluster(extent: Extent, insets: ViewInsets): void {
  const { viewport } = useMapViewStore.getState();
  if (!viewport) return;
  const { center, zoom } = cameraForExtent(extent, viewport, insets, CLUSTER_MAX_ZOOM);
  sendCamera({ center, zoom: Math.min(CLUSTER_MAX_ZOOM, Math.max(zoom, viewport.zoom + 1)) });
}
