import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { radius, spacing, useAppTheme } from '@ui/theme';

interface Props {
  name: string;
  /** The second line in words, for screen readers. */
  hint: string;
  edgeColor: string;
  leading: ReactNode;
  /** The second line. */
  children: ReactNode;
  /** Buttons beside the touch area. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** Set only while files are being selected. */
  checked?: boolean;
  faded?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function EntryCard({ name, checked, ...card }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      testID={`entry ${name}`}
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: checked ? colors.primary : colors.outlineVariant,
        },
        checked && { boxShadow: `0 0 0 1px ${colors.primary}` },
        card.faded && styles.faded,
      ]}
    >
      <View style={{ width: spacing.xs, backgroundColor: card.edgeColor }} />
      <View style={styles.fill}>
        <View style={styles.row}>
          <TouchableRipple
            role={checked === undefined ? 'button' : 'checkbox'}
            aria-checked={checked}
            aria-label={name}
            accessibilityHint={card.hint}
            onPress={card.onPress}
            onLongPress={card.onLongPress}
            style={styles.fill}
          >
            <View style={styles.body}>
              {card.leading}
              <View style={styles.fill}>
                <Text variant="titleSmall" numberOfLines={2} style={styles.name}>
                  {name}
                </Text>
                <View style={styles.facts}>{card.children}</View>
              </View>
              {checked !== undefined && !card.faded && (
                <View style={styles.tick}>
                  <Icon
                    source={checked ? 'check-circle' : 'circle-outline'}
                    size={24}
                    color={checked ? colors.primary : colors.outline}
                  />
                </View>
              )}
            </View>
          </TouchableRipple>
          {card.actions}
        </View>
        {card.footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    overflow: 'hidden',
  },
  faded: { opacity: 0.5 },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  tick: { paddingRight: spacing.md },
  name: { fontSize: 16, lineHeight: 22 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
