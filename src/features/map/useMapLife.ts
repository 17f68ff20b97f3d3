import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { ViewInsets } from '@core/scene/extent';
import { useLocationStore } from '@state/locationStore';
import { restoreCamera, travel } from '@state/mapCamera';
import { useMapViewStore } from '@state/mapViewStore';
import { attempt } from '@state/noticeStore';
import { startScene, useSceneStore } from '@state/sceneStore';

/** Long enough for a card that opens with a destination to be measured, so the fit avoids it. */
const LAYOUT_WAIT_MS = 60;

function useTravel(insets: ViewInsets): void {
  const focused = useIsFocused();
  const destination = useMapViewStore((view) => view.destination);
  const laidOut = useMapViewStore((view) => view.viewport !== null);
  const loadedFiles = useSceneStore((scene) => (scene.settled ? scene.fileIds : null));
  const go = useEffectEvent(() => travel(insets));
  useEffect(() => {
    if (!focused || !laidOut) return;
    const timer = setTimeout(go, LAYOUT_WAIT_MS);
    return () => clearTimeout(timer);
  }, [destination, focused, laidOut, loadedFiles]);
}

/** Never prompts. The receiver runs only while the map is in view. */
function useLocationDot(): void {
  const granted = useLocationStore((location) => location.granted);
  useEffect(() => {
    const refresh = () => void attempt(useLocationStore.getState().refreshAccess);
    refresh();
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refresh(),
    );
    return () => listener.remove();
  }, []);
  useFocusEffect(
    useCallback(() => {
      if (!granted) return;
      const following = attempt(useLocationStore.getState().follow);
      return () => void following.then((stop) => stop?.());
    }, [granted]),
  );
}

/** Everything that the Map tab keeps running. `insets` are the edges that its controls cover. */
export function useMapLife(insets: ViewInsets): void {
  useEffect(() => {
    void restoreCamera();
    void startScene();
  }, []);
  useTravel(insets);
  useLocationDot();
}
