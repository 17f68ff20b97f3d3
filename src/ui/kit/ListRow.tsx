import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { radius, spacing, useAppTheme } from '../theme';
import type { IconName } from '../theme/ThemeRoot';

interface RowContent {
  label: string;
  description?: string;
  icon?: IconName;
  /** Drawn in place of an icon. */
  leading?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
}

interface RowProps extends RowContent {
  onPress?: () => void;
  /** Makes the row one option of several, ticked when true. */
  selected?: boolean;
  /** Says where a press leads, such as `chevron-right`. */
  endIcon?: IconName;
  /** Buttons of their own, beside the row's touch area. */
  trailing?: ReactNode;
}

function RowBody({ children, ...row }: RowContent & { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const tint = row.destructive ? colors.error : undefined;
  const muted = colors.onSurfaceVariant;
  return (
    <View style={styles.body}>
      {row.leading}
      {row.icon && (
        <Icon source={row.icon} size={24} color={row.disabled ? colors.outline : (tint ?? muted)} />
      )}
      <View style={styles.fill}>
        <Text
          variant="bodyLarge"
          style={{ color: row.disabled ? colors.outline : (tint ?? colors.onSurface) }}
        >
          {row.label}
        </Text>
        {row.description ? (
          <Text variant="bodyMedium" style={{ color: muted }}>
            {row.description}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function ListRow({ onPress, selected, endIcon, trailing, ...row }: RowProps): ReactElement {
  const { colors } = useAppTheme();
  const body = (
    <RowBody {...row}>
      {selected && <Icon source="check" size={24} color={colors.primary} />}
      {endIcon && <Icon source={endIcon} size={20} color={colors.outline} />}
    </RowBody>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableRipple
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          aria-label={row.label}
          accessibilityHint={row.description}
          disabled={row.disabled}
          onPress={onPress}
          style={styles.fill}
        >
          {body}
        </TouchableRipple>
      ) : (
        <View style={styles.fill}>{body}</View>
      )}
      {trailing}
    </View>
  );
}

interface SwitchProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the knob is only drawn: a second control would be read twice. */
export function SwitchRow({ value, onChange, ...row }: SwitchProps): ReactElement {
  const { colors } = useAppTheme();
  const track = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    <TouchableRipple
      role="switch"
      aria-checked={value}
      aria-label={row.label}
      accessibilityHint={row.description}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
    >
      <RowBody {...row}>
        <View style={[styles.track, track, row.disabled && styles.faded]}>
          <View
            style={[
              value ? styles.knobOn : styles.knobOff,
              { backgroundColor: value ? colors.onPrimary : colors.outline },
            ]}
          />
        </View>
      </RowBody>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  track: {
    width: 52,
    height: 32,
    borderWidth: 2,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
  knobOn: { width: 24, height: 24, marginLeft: 22, borderRadius: radius.pill },
  knobOff: { width: 16, height: 16, marginLeft: 6, borderRadius: radius.pill },
  faded: { opacity: 0.38 },
});
