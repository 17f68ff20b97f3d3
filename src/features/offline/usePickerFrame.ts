import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitFrame, type PickerFrame } from '@core/offline/pickerFrame';
import { useMapViewStore } from '@state/mapViewStore';
import { useRegionPicker } from '@state/offline/regionPickerStore';
import { spacing, TOUCH_TARGET_DP } from '@ui/theme';

const MARGIN_DP = spacing.xl;
const RAIL_DP = TOUCH_TARGET_DP + spacing.md;
const SCALE_AND_CREDITS_DP = 44;

/** The rectangle as it is shown: always where its corners can be reached. */
export function usePickerFrame(): PickerFrame {
  const insets = useSafeAreaInsets();
  const width = useMapViewStore((view) => view.settledViewport?.width ?? 0);
  const height = useMapViewStore((view) => view.settledViewport?.height ?? 0);
  const dragged = useRegionPicker((picker) => picker.dragged);
  const cardHeightDp = useRegionPicker((picker) => picker.cardHeightDp);
  const room = {
    left: insets.left + MARGIN_DP,
    top: insets.top + MARGIN_DP,
    right: width - insets.right - RAIL_DP - MARGIN_DP,
    bottom: height - cardHeightDp - SCALE_AND_CREDITS_DP - MARGIN_DP,
  };
  // Starts clear of the screen's edge, where a drag would be Android's back gesture.
  const first = { ...room, left: room.left + spacing.lg };
  return fitFrame(dragged ?? first, room);
}
