import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DRAFT_COLOR, HANDLE_FILL } from '@core/drawing/draftSketch';
import { radius } from '@ui/theme';

export type DotLook = 'midpoint' | 'vertex' | 'active';

/** Map tiles are the same in light and dark mode, so a handle is too. */
export function HandleDot({ look }: { look: DotLook }): ReactElement {
  return <View style={[styles.dot, styles[look]]} />;
}

const styles = StyleSheet.create({
  dot: {
    borderRadius: radius.pill,
    borderColor: DRAFT_COLOR,
    backgroundColor: HANDLE_FILL,
    pointerEvents: 'none',
  },
  midpoint: { width: 12, height: 12, borderWidth: 1.5, opacity: 0.85 },
  vertex: { width: 18, height: 18, borderWidth: 3 },
  active: {
    width: 26,
    height: 26,
    borderWidth: 4,
    borderColor: HANDLE_FILL,
    backgroundColor: DRAFT_COLOR,
    boxShadow: `0 0 0 2px ${DRAFT_COLOR}`,
  },
});
