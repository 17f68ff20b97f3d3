import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ScreenFocusContext } from './screenFocus';

/** Takes over Android's back button while `active` and while the screen is in view. */
export function useAndroidBack(onBack: () => void, active = true): void {
  const listening = useContext(ScreenFocusContext) && active;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!listening || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [listening]);
}
