import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing, useAppTheme } from '@ui/theme';

export function Footnote({ text }: { text: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodyMedium" style={[styles.text, { color: colors.onSurfaceVariant }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
