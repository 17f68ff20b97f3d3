import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from 'react-native-paper';

import { floatingSurface, radius, TOUCH_TARGET_DP, useAppTheme } from '../theme';
import type { IconName } from '../theme/ThemeRoot';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  busy?: boolean;
  color?: string;
}

/** A bare icon button, for app bars, rows and cards. */
export function IconAction({ label, busy, color, ...props }: Props): ReactElement {
  return (
    <IconButton
      {...props}
      accessibilityLabel={label}
      loading={busy}
      iconColor={color}
      hitSlop={0}
      style={styles.button}
    />
  );
}

/** A round button that floats above the map. `active` fills it. */
export function RailButton({ active, ...props }: Props & { active?: boolean }): ReactElement {
  const theme = useAppTheme();
  const { primary, onPrimary } = theme.colors;
  return (
    <View style={[styles.button, floatingSurface(theme), active && { backgroundColor: primary }]}>
      <IconAction color={active ? onPrimary : primary} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_DP, height: TOUCH_TARGET_DP, borderRadius: radius.pill, margin: 0 },
});
