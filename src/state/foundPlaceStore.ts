import { create } from 'zustand';

import { DRAFT_COLOR } from '@core/drawing/draftSketch';
import { centreOfShape } from '@core/geometry/centreOfShape';
import type { FeatureRef } from '@core/model/feature';
import { partFromTuples, type LonLat } from '@core/model/geometry';
import { PLACE_ZOOM } from '@core/scene/extent';
import { openAppLibrary } from '@data/library/appLibrary';
import { readFeature } from '@data/library/featureQueries';
import { showFile } from '@data/library/fileActions';
import { noLongerThere } from '@data/library/fileRows';

import { saveWaypointAt } from './drawStore';
import { useMapViewStore } from './mapViewStore';
import type { NameMatch } from './searchStore';

/** The search result that the map shows. */
export interface FoundPlace {
  place: LonLat;
  /** Empty for typed coordinates. */
  name: string;
  detail: string;
  feature?: FeatureRef;
}

const SKETCH_OWNER = 'search';
/** An address may be a whole town. */
const ADDRESS_ZOOM = 14;

export const useFoundPlace = create<{ found: FoundPlace | null }>(() => ({ found: null }));

export function dismissFoundPlace(): void {
  const map = useMapViewStore.getState();
  if (useFoundPlace.getState().found?.feature) map.select(null);
  useFoundPlace.setState({ found: null });
  map.setSketches(SKETCH_OWNER, []);
}

export function showFoundPlace({ lon, lat }: LonLat, name = '', detail = ''): void {
  dismissFoundPlace();
  useFoundPlace.setState({ found: { place: { lon, lat }, name, detail } });
  const map = useMapViewStore.getState();
  const geometry = [partFromTuples('point', [[lon, lat]])];
  map.setSketches(SKETCH_OWNER, [
    { key: 'found', geometry, color: `${DRAFT_COLOR}FF`, iconId: 'builtin:crosshairs' },
  ]);
  map.centreOn({ lon, lat }, name ? ADDRESS_ZOOM : PLACE_ZOOM);
}

/** Makes its file visible if it is hidden. */
export async function showFoundFeature({ fileId, id, fileName }: NameMatch): Promise<void> {
  const library = await openAppLibrary();
  const feature = { fileId, id };
  const stored = await readFeature(library, feature);
  if (!stored) throw noLongerThere();
  await showFile(library, fileId, true);
  dismissFoundPlace();
  const place = centreOfShape(stored.geometry);
  useFoundPlace.setState({ found: { place, name: stored.name, detail: fileName, feature } });
  useMapViewStore.getState().fitFeature(feature);
}

export function saveFoundPlace({ place, name }: FoundPlace): Promise<void> {
  dismissFoundPlace();
  return saveWaypointAt(place, name);
}
