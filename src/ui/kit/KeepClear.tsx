import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

import { ScreenFocusContext } from './screenFocus';

/** The top edge of the highest control that a notice must not cover, or Infinity. */
export const useControlsTop = create<number>(() => Infinity);

const topEdges = new Map<View, number>();
const publish = (): void => useControlsTop.setState(Math.min(...topEdges.values()));

/** Measures them all, since one that grows moves the others without their knowing. */
export function measureControls(): void {
  for (const view of topEdges.keys()) {
    view.measureInWindow((_x, y, _width, height) => {
      if (topEdges.has(view)) topEdges.set(view, height > 0 ? y : Infinity);
      publish();
    });
  }
  publish();
}

/** A View for controls at the bottom of a screen. Notices appear above it, never over it. */
export function KeepClear({ onLayout, ...props }: ViewProps): ReactElement {
  const ref = useRef<View>(null);
  const inView = useContext(ScreenFocusContext);

  useEffect(() => {
    const view = ref.current;
    if (!view || !inView) return;
    topEdges.set(view, Infinity);
    measureControls();
    return () => {
      topEdges.delete(view);
      measureControls();
    };
  }, [inView]);

  return (
    <View
      {...props}
      ref={ref}
      collapsable={false}
      onLayout={(event) => {
        measureControls();
        onLayout?.(event);
      }}
    />
  );
}
