import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { spacing, useAppTheme } from '../theme';
import { useKeyboardTop } from './keyboardTop';
import { ScreenFocusContext } from './screenFocus';
import { useAndroidBack } from './useAndroidBack';

/** The open dialogs and sheets, with the uppermost last. */
export const useOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

interface Props {
  placement: 'center' | 'flex-end';
  onDismiss: () => void;
  /** False where a stray tap would lose typed text or stop a job. */
  dismissOnBackdrop: boolean;
  children: ReactNode;
}

/**
 * A plain View in a portal, mounted only while it shows. Paper's Modal waits for an animation that
 * some Androids never finish, and iOS cannot open a picker while a native Modal is closing.
 */
export function Overlay(props: Props): ReactElement | null {
  return useContext(ScreenFocusContext) ? <OpenOverlay {...props} /> : null;
}

function OpenOverlay({ placement, onDismiss, dismissOnBackdrop, children }: Props): ReactElement {
  const id = useId();
  const { colors } = useAppTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  const keyboardTop = useKeyboardTop();
  const covered = useOverlays(({ ids }) => ids.slice(0, -1).includes(id));
  useAndroidBack(onDismiss);
  useEffect(() => {
    useOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOverlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  const dismissOnEscape = useEffectEvent(({ key }: KeyboardEvent) => {
    if (key === 'Escape' && !covered) onDismiss();
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    // Text fields keep their key-down events to themselves.
    document.addEventListener('keyup', dismissOnEscape);
    return () => document.removeEventListener('keyup', dismissOnEscape);
  }, []);

  const height = Number.isFinite(keyboardTop) ? keyboardTop : '100%';
  return (
    <Portal>
      <View
        aria-hidden={covered}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          testID="backdrop"
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={dismissOnBackdrop ? onDismiss : undefined}
        />
        <View style={[styles.stage, { justifyContent: placement, height, paddingTop }]}>
          {children}
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ stage: { alignItems: 'center', pointerEvents: 'box-none' } });
