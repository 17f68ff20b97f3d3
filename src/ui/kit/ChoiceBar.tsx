import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { radius, spacing, TOUCH_TARGET_DP, useAppTheme } from '../theme';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segmented buttons. Unlike Paper's, they are a full touch target and wrap long labels. */
export function ChoiceBar<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="labelLarge"
              style={[styles.label, { color: chosen ? colors.onPrimary : colors.onSurface }]}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: radius.md },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET_DP,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.md,
  },
  label: { textAlign: 'center' },
});
