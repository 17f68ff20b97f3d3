import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { radius, spacing, TOUCH_TARGET_DP, useAppTheme } from '@ui/theme';

interface Props {
  label: string;
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a sheet of options. */
export function ChoiceField({ label, value, placeholder, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  const muted = colors.onSurfaceVariant;
  return (
    <View style={styles.field}>
      <Text variant="labelLarge" aria-hidden style={{ color: muted }}>
        {label}
      </Text>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label}: ${value || placeholder}`}
        onPress={onPress}
        style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <View style={styles.row}>
          <Text variant="bodyLarge" style={[styles.value, !value && { color: muted }]}>
            {value || placeholder}
          </Text>
          <Icon source="menu-down" size={24} color={muted} />
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: { borderWidth: 1, borderRadius: radius.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_DP,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
