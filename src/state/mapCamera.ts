import { create } from 'zustand';

import type { Extent } from '@core/model/geometry';
import { cameraForExtent, PLACE_ZOOM, type ViewInsets } from '@core/scene/extent';
import { CLUSTER_MAX_ZOOM } from '@core/scene/sceneTap';
import { MAX_MERCATOR_LAT, toViewPoint, type MapCamera, type Viewport } from '@core/scene/viewport';
import { readStoredCamera, writeStoredCamera } from '@data/storedCamera';

import { useMapViewStore, type MapDestination } from './mapViewStore';
import { attempt } from './noticeStore';
import { extentOfDestination, hasLoaded, useSceneStore } from './sceneStore';

const WORLD_CAMERA: MapCamera = { center: { lon: 10, lat: 25 }, zoom: 2 };
/** No map opens on the whole world by itself and then shows less than this. */
const CHOSEN_ZOOM = 4;
/** A map comes to rest no further than this from where it was sent. */
const SAME_PLACE_DP = 48;
const SAME_ZOOM = 0.25;

/** Where the Map tab was last sent. Null until the remembered camera has been read. */
export const useCameraOrder = create<{ camera: MapCamera | null }>(() => ({ camera: null }));

let restoring: Promise<void> | undefined;
let placeChosen = false;
let glimpse: { destination: MapDestination; camera: MapCamera; from: Viewport | null } | null =
  null;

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

function isStillAt(viewport: Viewport, { center, zoom }: MapCamera): boolean {
  const { x, y } = toViewPoint(viewport, center);
  const offDp = Math.hypot(x - viewport.width / 2, y - viewport.height / 2);
  return offDp < SAME_PLACE_DP && Math.abs(viewport.zoom - zoom) < SAME_ZOOM;
}

/** Goes to the waiting destination if that is possible by now. A new user's map finds their files. */
export function travel(insets: ViewInsets): void {
  const { fileIds, current } = useSceneStore.getState();
  const view = useMapViewStore.getState();
  const files = { kind: 'files', fileIds } as const;
  if (!placeChosen && !view.destination && !view.tool && current && extentOfDestination(files)) {
    useMapViewStore.setState({ destination: files });
  }
  const { viewport, settledViewport, destination } = useMapViewStore.getState();
  if (!viewport || !destination) return;

  if (destination.kind === 'position') {
    const { position, zoom = Math.max(viewport.zoom, PLACE_ZOOM) } = destination;
    const lat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, position.lat));
    sendCamera({ center: { lon: position.lon, lat }, zoom });
  } else {
    // A big file is fitted on its first page, and again when it is whole unless the user has moved on.
    const loaded = hasLoaded(destination);
    const early = glimpse?.destination === destination ? glimpse : null;
    if (early && !loaded) return;
    const movedOn =
      early &&
      settledViewport !== early.from &&
      viewport === settledViewport &&
      !isStillAt(viewport, early.camera);
    const extent = movedOn ? null : extentOfDestination(destination);
    const camera = extent && cameraForExtent(extent, viewport, insets);
    if (camera) sendCamera(camera);
    if (!loaded) {
      glimpse = camera && { destination, camera, from: settledViewport };
      return;
    }
  }
  useMapViewStore.setState({ destination: null });
}

/** Always comes at least one zoom closer, so that every tap on a cluster gets somewhere. */
export function zoomIntoCluster(extent: Extent, insets: ViewInsets): void {
  const { viewport } = useMapViewStore.getState();
  if (!viewport) return;
  const { center, zoom } = cameraForExtent(extent, viewport, insets, CLUSTER_MAX_ZOOM);
  sendCamera({ center, zoom: Math.min(CLUSTER_MAX_ZOOM, Math.max(zoom, viewport.zoom + 1)) });
}
