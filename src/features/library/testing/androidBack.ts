import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Poses as Android. The returned function presses Back, and says whether the app took the press. */
export function mockAndroidBack(): () => boolean {
  const listeners: Parameters<typeof BackHandler.addEventListener>[1][] = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => void listeners.splice(listeners.indexOf(listener), 1) };
  });
  return () => {
    let taken = false;
    act(() => void (taken = listeners.some((listener) => (listener as () => boolean)())));
    return taken;
  };
}
