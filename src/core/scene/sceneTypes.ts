import type { HexColor, IconId } from '../model/feature';
import type { FeatureKind, Geometry, LonLat } from '../model/geometry';

/** Something temporary that a tool draws. It is culled and simplified like any feature. */
export interface Sketch {
  /** Unique among its owner's sketches, and the same from one update to the next. */
  key: string;
  geometry: Geometry;
  color: HexColor;
  iconId?: IconId | null;
  name?: string;
  dashed?: boolean;
}

export interface SceneMarker {
  key: string;
  position: LonLat;
  /** A line or polygon gets a marker while it is too small to see. */
  kind: FeatureKind;
  color: HexColor;
  iconId: IconId | null;
  name: string;
  /** Whether there is room to write the name under the marker. */
  labelled: boolean;
  selected: boolean;
}

/** Stands for features that are too close together to draw one by one. */
export interface SceneCluster {
  key: string;
  position: LonLat;
  count: number;
  /** The colour that all members share, if they do. */
  color: HexColor | null;
}

/** Longitude and latitude of each vertex in turn. Longitudes run on past ±180 without a jump. */
export type ScenePath = number[];

export interface SceneShape {
  key: string;
  /** A polygon has three vertices or more and open rings, a line two or more. */
  kind: 'line' | 'polygon';
  path: ScenePath;
  holes: ScenePath[];
  strokeColor: HexColor;
  strokeWidthDp: number;
  /** A wider stroke beneath, which keeps a light line visible on pale tiles. */
  casingColor: HexColor | null;
  fillColor: HexColor;
  dashed: boolean;
}

/** Ready to draw, bottom first. An item that has not changed is the same object as before. */
export interface MapScene {
  shapes: SceneShape[];
  markers: SceneMarker[];
  clusters: SceneCluster[];
}

export const EMPTY_SCENE: MapScene = { shapes: [], markers: [], clusters: [] };
