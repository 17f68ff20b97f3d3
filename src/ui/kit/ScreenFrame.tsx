import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH_DP, spacing, useAppTheme } from '../theme';
import { IconAction } from './IconAction';
import { KeepClear } from './KeepClear';

/** Goes to the map when a link opened this screen and nothing lies behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title: string;
  subtitle?: string;
  /** A tab has no back button, and the tab bar already clears the home bar. */
  tab?: boolean;
  onBack?: () => void;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Icon buttons at the end of the app bar. */
  actions?: ReactNode;
  /** Scrolls the children. Leave it off for a list that scrolls by itself. */
  scroll?: boolean;
  /** Stays below the content and above the keyboard: the place for the main button. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame({
  title,
  subtitle,
  tab,
  onBack = goBack,
  leading,
  actions,
  scroll,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const start =
    leading ?? (!tab && <IconAction icon="arrow-left" label={t('back')} onPress={onBack} />);
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tab ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.column, safeArea]}>
        <View style={styles.bar}>
          {start}
          <View style={[styles.titles, !start && styles.firstInBar]}>
            {title ? (
              <Text variant="titleLarge" role="heading" numberOfLines={1}>
                {title}
              </Text>
            ) : null}
            {subtitle ? (
              <Text
                variant="bodySmall"
                numberOfLines={1}
                style={{ color: colors.onSurfaceVariant }}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        {scroll ? (
          <ScrollView contentContainerStyle={styles.scrolled} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <KeepClear style={styles.footer}>{footer}</KeepClear> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH_DP, alignSelf: 'center' },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: spacing.xs },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  firstInBar: { paddingLeft: spacing.md },
  scrolled: { flexGrow: 1, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
