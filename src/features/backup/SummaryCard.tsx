import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { RowGroup, type IconName } from '@ui/kit';
import { radius, spacing, useAppTheme } from '@ui/theme';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  urgent?: boolean;
  children: ReactNode;
}

/** The card that opens the backup screen, in each of its states. */
export function SummaryCard({ icon, title, subtitle, urgent, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = urgent ? colors.warningContainer : colors.primaryContainer;
  return (
    <RowGroup>
      <View style={styles.card}>
        <View style={styles.header}>
          <View style={[styles.badge, { backgroundColor }]}>
            <Icon source={icon} size={28} color={urgent ? colors.warning : colors.primary} />
          </View>
          <View style={styles.titles}>
            <Text variant="titleMedium" role="heading" aria-live="polite">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </View>
        {children}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  badge: { padding: spacing.md, borderRadius: radius.pill },
  titles: { flex: 1 },
});
