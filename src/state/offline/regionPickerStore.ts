import { create } from 'zustand';

import type { PickerFrame } from '@core/offline/pickerFrame';
import { extentInView } from '@core/scene/viewport';

import { useMapViewStore } from '../mapViewStore';
import { showNotice } from '../noticeStore';

const TOOL_ID = 'region';

interface RegionPickerState {
  /** Null until the user drags a corner. */
  dragged: PickerFrame | null;
  /** How much of the map's bottom the picker's card covers. */
  cardHeightDp: number;
  minZoom: number;
  maxZoom: number;
}

/** Coarse levels cost a few tiles and let the user zoom out. At 15, paths and houses show. */
export const useRegionPicker = create<RegionPickerState>(() => ({
  dragged: null,
  cardHeightDp: 0,
  minZoom: 6,
  maxZoom: 15,
}));

export function useIsPickingRegion(): boolean {
  return useMapViewStore((view) => view.tool?.id === TOOL_ID);
}

/** Takes the map from no other tool: that would strand a half-drawn shape. */
export function openRegionPicker(): void {
  const { tool, viewport, takeOver, fitExtent } = useMapViewStore.getState();
  if (tool && tool.id !== TOOL_ID) return showNotice('offline:picker.finishDrawing');
  useRegionPicker.setState({ dragged: null });
  // The card covers part of the map, so all that was in view moves into the frame.
  if (viewport && !tool) fitExtent(extentInView(viewport));
  takeOver({ id: TOOL_ID });
}

export function closeRegionPicker(): void {
  useMapViewStore.getState().release(TOOL_ID);
}
