import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, useAppTheme } from '../theme';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  message?: string;
  /** Buttons, with the main one last. */
  actions: ReactNode;
  /** Puts the buttons one above another, the main one first: for three or more. */
  stacked?: boolean;
  onDismiss: () => void;
  /**
   * A form's state belongs in a component inside the dialog, or in uncontrolled fields: props
   * cross the portal a render late, which moves the caret.
   */
  children?: ReactNode;
}

/** A modal dialog that stays above the keyboard, shown for as long as it is mounted. */
export function DialogFrame({
  title,
  message,
  actions,
  stacked,
  onDismiss,
  children,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const marginBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Overlay placement="center" onDismiss={onDismiss} dismissOnBackdrop={!children}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { backgroundColor: colors.surface, marginBottom }]}
      >
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Text variant="titleLarge" role="heading">
            {title}
          </Text>
          {message ? (
            <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
              {message}
            </Text>
          ) : null}
          {children}
        </ScrollView>
        <View style={[styles.actions, !stacked && styles.inRow]}>{actions}</View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '90%', maxWidth: 440, flexShrink: 1, borderRadius: radius.lg },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: { gap: spacing.sm, paddingVertical: spacing.lg, paddingHorizontal: spacing.xl },
  inRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
