import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH_DP, radius, spacing, useAppTheme } from '../theme';
import { Overlay } from './Overlay';
import { PanelHeader } from './PanelHeader';

interface Props {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  /** False when the child is a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** A modal sheet, shown for as long as it is mounted. */
export function BottomSheet({
  title,
  subtitle,
  onDismiss,
  scroll = true,
  children,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  return (
    <Overlay placement="flex-end" onDismiss={onDismiss} dismissOnBackdrop>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom }]}
      >
        <PanelHeader title={title} subtitle={subtitle} onClose={onDismiss} />
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        ) : (
          children
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_DP,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
});
