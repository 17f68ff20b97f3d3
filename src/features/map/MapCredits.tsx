import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing, useAppTheme } from '@ui/theme';

/** Each credit is a chip of its own, so a narrow screen wraps between them and not inside one. */
export function MapCredits({ credits }: { credits: readonly string[] }): ReactElement {
  const { colors } = useAppTheme();
  const paint = { backgroundColor: colors.surface, color: colors.onSurfaceVariant };
  return (
    <View style={styles.credits}>
      {credits.map((credit) => (
        <Text
          key={credit}
          variant="labelSmall"
          maxFontSizeMultiplier={1.3}
          style={[styles.chip, paint]}
        >
          {credit}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 2,
    opacity: 0.9,
    pointerEvents: 'none',
  },
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
