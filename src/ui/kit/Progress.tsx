import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';

import { radius, spacing, useAppTheme } from '../theme';
import { ActionButton } from './ActionButton';
import { DialogFrame } from './DialogFrame';

interface Props {
  label: string;
  /** From 0 to 1. Leave it out while the size of the job is unknown. */
  fraction?: number;
  onCancel?: () => void;
}

export function ProgressRow({ label, fraction, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);
  return (
    <View style={styles.row}>
      <View style={styles.meter}>
        <View style={styles.row}>
          <Text variant="bodyMedium" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          {percent !== undefined && (
            <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
              {t('percent', { percent })}
            </Text>
          )}
        </View>
        {/* On the web Paper's bar takes its parent's whole height. */}
        <View style={styles.bar}>
          <ProgressBar
            aria-label={label}
            aria-valuenow={percent}
            progress={fraction}
            indeterminate={fraction === undefined}
            style={styles.bar}
          />
        </View>
      </View>
      {onCancel && <ActionButton label={t('cancel')} onPress={onCancel} />}
    </View>
  );
}

/** Holds the screen while a job runs. Android's back button cancels, if the job allows it. */
export function ProgressDialog({
  title,
  onCancel,
  ...progress
}: Props & { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame
      title={title}
      onDismiss={() => onCancel?.()}
      actions={onCancel && <ActionButton label={t('cancel')} onPress={onCancel} />}
    >
      <ProgressRow {...progress} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  meter: { flex: 1, gap: spacing.sm },
  label: { flex: 1 },
  bar: { height: 6, borderRadius: radius.pill },
});
