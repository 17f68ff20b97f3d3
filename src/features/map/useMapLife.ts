import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useLocationStore } from '@state/locationStore';
import { restoreCamera } from '@state/mapCamera';
import { useMapViewStore } from '@state/mapViewStore';
import { attempt } from '@state/noticeStore';
import { startScene, useSceneStore } from '@state/sceneStore';

function useTravel(travel: () => void): void {
  const focused = useIsFocused();
  const destination = useMapViewStore((view) => view.destination);
  const laidOut = useMapViewStore((view) => view.viewport !== null);
  const go = useEffectEvent(travel);
  useEffect(() => {
    if (!focused || !laidOut) return;
    go();
    return useSceneStore.subscribe((feed, last) => feed.loadingIds !== last.loadingIds && go());
  }, [destination, focused, laidOut]);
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

/** Everything that the Map tab keeps running. `travel` is called whenever a move may be due. */
export function useMapLife(travel: () => void): void {
  useEffect(() => {
    void restoreCamera();
    void startScene();
  }, []);
  useTravel(travel);
  useLocationDot();
}
