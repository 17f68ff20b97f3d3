import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text } from 'react-native-paper';

import { describeError } from '../i18n/describeError';
import { radius, spacing, useAppTheme } from '../theme';
import type { IconName } from '../theme/ThemeRoot';
import { ActionButton } from './ActionButton';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  failed?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, failed, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = failed ? colors.errorContainer : colors.primaryContainer;
  return (
    <ScrollView contentContainerStyle={styles.stage} keyboardShouldPersistTaps="handled">
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon source={icon} size={40} color={failed ? colors.error : colors.primary} />
      </View>
      <Text variant="titleLarge" role="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="bodyLarge" style={[styles.text, { color: colors.onSurfaceVariant }]}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stage}>
      <ActivityIndicator size={32} aria-label={label ?? t('loading')} />
      {label ? <Text variant="bodyLarge">{label}</Text> : null}
    </View>
  );
}

export function ErrorState({
  error,
  title,
  onRetry,
}: {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      failed
      icon="alert-circle-outline"
      title={title ?? t('failedTitle')}
      message={describeError(error)}
    >
      {onRetry && <ActionButton mode="contained" label={t('retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  badge: { padding: spacing.xl, marginBottom: spacing.sm, borderRadius: radius.pill },
  text: { textAlign: 'center', maxWidth: 360 },
  actions: { width: '100%', maxWidth: 300, gap: spacing.sm, marginTop: spacing.lg },
});
