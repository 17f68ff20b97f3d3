import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing, useAppTheme } from '@ui/theme';

export function MapCredits({ credits }: { credits: readonly string[] }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      variant="labelSmall"
      maxFontSizeMultiplier={1.3}
      style={[styles.credits, { backgroundColor: colors.surface, color: colors.onSurfaceVariant }]}
    >
      {credits.join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  credits: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radius.sm,
    overflow: 'hidden',
    opacity: 0.9,
    pointerEvents: 'none',
  },
});
