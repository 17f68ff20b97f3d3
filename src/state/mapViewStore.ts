import { create } from 'zustand';

import type { FeatureRef } from '@core/model/feature';
import type { Extent, LonLat } from '@core/model/geometry';
import type { Sketch } from '@core/scene/sceneTypes';
import type { Viewport } from '@core/scene/viewport';

/** While a tool is set, taps go to it and open no feature, and the rail's "+" is hidden. */
export interface MapTool {
  id: string;
  onTap?: (position: LonLat) => void;
  /** Left out of the scene, because the tool draws it itself. */
  hiddenFeature?: FeatureRef | null;
}

/** Where the camera should go, as soon as the map is on screen and has loaded what it needs. */
export type MapDestination =
  | { kind: 'position'; position: LonLat; zoom?: number }
  | { kind: 'extent'; extent: Extent }
  | { kind: 'files'; fileIds: readonly string[] }
  | { kind: 'feature'; feature: FeatureRef };

interface MapViewState {
  /** Follows every frame of a pan, so read it only in small components. Null until laid out. */
  viewport: Viewport | null;
  /** The viewport when the map last came to rest. */
  settledViewport: Viewport | null;
  destination: MapDestination | null;
  selected: FeatureRef | null;
  tool: MapTool | null;
  sketches: Record<string, readonly Sketch[]>;

  /** Without a zoom, the map zooms in to street level unless it is closer already. */
  centreOn: (position: LonLat, zoom?: number) => void;
  fitExtent: (extent: Extent) => void;
  /** The file must be visible, or about to be. */
  fitFile: (fileId: string) => void;
  /** Also selects the feature. */
  fitFeature: (feature: FeatureRef) => void;
  select: (feature: FeatureRef | null) => void;
  takeOver: (tool: MapTool) => void;
  /** Does nothing if another tool has taken over since. */
  release: (toolId: string) => void;
  /** Replaces the owner's temporary shapes and markers, which draw above all features. */
  setSketches: (owner: string, sketches: readonly Sketch[]) => void;
  reportViewport: (viewport: Viewport, settled: boolean) => void;
}

export const useMapViewStore = create<MapViewState>()((set) => ({
  viewport: null,
  settledViewport: null,
  destination: null,
  selected: null,
  tool: null,
  sketches: {},

  centreOn: (position, zoom) => set({ destination: { kind: 'position', position, zoom } }),
  fitExtent: (extent) => set({ destination: { kind: 'extent', extent } }),
  fitFile: (fileId) => set({ destination: { kind: 'files', fileIds: [fileId] } }),
  fitFeature: (feature) => set({ destination: { kind: 'feature', feature }, selected: feature }),
  select: (selected) => set({ selected }),
  takeOver: (tool) => set({ tool, selected: null }),
  release: (toolId) => set((state) => (state.tool?.id === toolId ? { tool: null } : state)),
  setSketches: (owner, sketches) =>
    set((state) => ({ sketches: { ...state.sketches, [owner]: sketches } })),
  reportViewport: (viewport, settled) =>
    set(settled ? { viewport, settledViewport: viewport } : { viewport }),
}));
