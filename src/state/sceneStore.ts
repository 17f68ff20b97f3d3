import { create } from 'zustand';

import type { Extent, LonLat } from '@core/model/geometry';
import { joinExtents } from '@core/scene/extent';
import type { TapOutcome } from '@core/scene/sceneTap';
import { EMPTY_SCENE } from '@core/scene/sceneTypes';
import { SceneStage, type StagedScene } from '@core/scene/stage';
import { openAppLibrary } from '@data/library/appLibrary';

import { useMapViewStore, type MapDestination } from './mapViewStore';
import { attempt, showError } from './noticeStore';
import { SceneFeed, type FeedStatus } from './sceneFeed';

type FitDestination = Exclude<MapDestination, { kind: 'position' }>;

/** While the map moves or a file loads, the scene follows at this interval. */
const REFRESH_MS = 300;

export const useSceneStore = create<FeedStatus & { scene: StagedScene }>(() => ({
  scene: { ...EMPTY_SCENE, featureCount: 0 },
  current: false,
  progress: null,
  fileIds: [],
  loadingIds: [],
}));

const stage = new SceneStage();
let refreshTimer: ReturnType<typeof setTimeout> | undefined;
let starting: Promise<void> | undefined;

function refreshNow(): void {
  clearTimeout(refreshTimer);
  refreshTimer = undefined;
  const { viewport, selected, tool, sketches } = useMapViewStore.getState();
  if (!viewport) return;
  useSceneStore.setState({
    scene: stage.compose(viewport, { selected, hidden: tool?.hiddenFeature, sketches }),
  });
}

function refreshSoon(): void {
  refreshTimer ??= setTimeout(refreshNow, REFRESH_MS);
}

function takeStatus(status: FeedStatus): void {
  useSceneStore.setState(status);
  if (status.current && status.loadingIds.length === 0) refreshNow();
  else refreshSoon();
}

/** From the first call on, the scene follows the library, the camera and the tools. */
export function startScene(): Promise<void> {
  return (starting ??= attempt(async () => {
    useMapViewStore.subscribe((view, last) => {
      const keys = ['settledViewport', 'selected', 'tool', 'sketches'] as const;
      if (keys.some((key) => view[key] !== last[key])) refreshNow();
      else if (view.viewport !== last.viewport) refreshSoon();
    });
    await new SceneFeed(await openAppLibrary(), stage.features, takeStatus, showError).catchUp();
  }));
}

export function judgeTap(position: LonLat): TapOutcome | null {
  const { viewport } = useMapViewStore.getState();
  return viewport && stage.tap(viewport, position);
}

/** What has loaded of the destination so far. Null if that is nothing to show. */
export function extentOfDestination(destination: FitDestination): Extent | null {
  if (destination.kind === 'extent') return destination.extent;
  return destination.kind === 'files'
    ? joinExtents(destination.fileIds.map((fileId) => stage.features.extentOfFile(fileId)))
    : stage.features.extentOfFeature(destination.feature);
}

export function hasLoaded(destination: FitDestination): boolean {
  if (destination.kind === 'extent') return true;
  const { current, fileIds, loadingIds } = useSceneStore.getState();
  const wanted = destination.kind === 'files' ? destination.fileIds : [destination.feature.fileId];
  return current && wanted.every((id) => fileIds.includes(id) && !loadingIds.includes(id));
}
