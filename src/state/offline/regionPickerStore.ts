import { create } from 'zustand';

import type { PickerFrame } from '@core/offline/pickerFrame';

import { useMapViewStore } from '../mapViewStore';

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

export function openRegionPicker(): void {
  useRegionPicker.setState({ dragged: null });
  useMapViewStore.getState().takeOver({ id: TOOL_ID });
}

export function closeRegionPicker(): void {
  useMapViewStore.getState().release(TOOL_ID);
}
