import { useCallback, useContext, useEffect, useId, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

import { ScreenFocusContext } from './screenFocus';

const useTopEdges = create<Record<string, number>>(() => ({}));

/** How far down the window a notice may reach without covering a control. */
export function useClearHeight(): number {
  return useTopEdges((edges) => Math.min(...Object.values(edges)));
}

/** A View for controls at the bottom of a screen. Notices appear above it, never over it. */
export function KeepClear({ onLayout, ...props }: ViewProps): ReactElement {
  const id = useId();
  const view = useRef<View>(null);
  const inView = useContext(ScreenFocusContext);
  const windowHeight = useWindowDimensions().height;

  const measure = useCallback(() => {
    if (!inView) return;
    view.current?.measureInWindow((_x, y, _width, height) => {
      if (view.current) useTopEdges.setState({ [id]: height > 0 ? y : Infinity });
    });
  }, [id, inView]);

  useEffect(() => {
    measure();
    return () => useTopEdges.setState(({ [id]: _gone, ...others }) => others, true);
  }, [id, measure, windowHeight]);

  return (
    <View
      {...props}
      ref={view}
      collapsable={false}
      onLayout={(event) => {
        measure();
        onLayout?.(event);
      }}
    />
  );
}
