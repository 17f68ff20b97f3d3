import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

/**
 * Where the keyboard begins, or Infinity without one. KeyboardAvoidingView cannot serve what
 * mounts later, because it misses a keyboard that is already open.
 */
export const useKeyboardTop = create<number>(() => Infinity);

const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
// iOS reports 0 when cross-fade transitions are on.
Keyboard.addListener(`keyboard${moment}Show`, ({ endCoordinates }) =>
  useKeyboardTop.setState(endCoordinates.screenY || Infinity),
);
Keyboard.addListener(`keyboard${moment}Hide`, () => useKeyboardTop.setState(Infinity));
