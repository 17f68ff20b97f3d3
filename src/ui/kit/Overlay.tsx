import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { spacing, useAppTheme } from '../theme';
import { ScreenFocusContext } from './screenFocus';
import { useAndroidBack } from './useAndroidBack';

/** How many dialogs and sheets are open. */
export const useOverlayCount = create<number>(() => 0);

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
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  useAndroidBack(onDismiss);
  useEffect(() => {
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
      >
        <Pressable
          testID="backdrop"
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={dismissOnBackdrop ? onDismiss : undefined}
        />
        <View
          style={[styles.stage, { justifyContent: placement, marginTop: insets.top + spacing.lg }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
