import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconAction } from '@ui/kit';
import { radius, spacing, useAppTheme } from '@ui/theme';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function ZoomStepper({ label, value, min, max, onChange }: Props): ReactElement {
  const { t } = useTranslation('offline');
  const { colors } = useAppTheme();
  return (
    <View style={styles.field}>
      <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
        {label}
      </Text>
      <View style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
        <IconAction
          icon="minus"
          label={t('picker.lower', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="titleMedium" aria-live="polite">
          {value}
        </Text>
        <IconAction
          icon="plus"
          label={t('picker.raise', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: spacing.xs },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.md,
  },
});
