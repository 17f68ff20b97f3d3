import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing, useAppTheme } from '../theme';
import { IconAction } from './IconAction';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onClose?: () => void;
}

export function PanelHeader({ title, subtitle, actions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="titleMedium" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {onClose && <IconAction icon="close" label={t('close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
