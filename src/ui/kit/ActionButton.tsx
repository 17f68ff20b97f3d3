import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import { radius, TOUCH_TARGET_DP, useAppTheme } from '../theme';
import type { IconName } from '../theme/ThemeRoot';

interface Props {
  label: string;
  onPress: () => void;
  /** One `contained` button to a screen: its main action. */
  mode?: 'text' | 'outlined' | 'contained' | 'contained-tonal';
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  mode = 'text',
  destructive,
  disabled,
  busy,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const warningColors =
    mode === 'contained'
      ? { buttonColor: colors.error, textColor: colors.onError }
      : { textColor: colors.error };
  return (
    <Button
      {...props}
      {...(destructive && warningColors)}
      mode={mode}
      loading={busy}
      disabled={disabled || busy}
      accessibilityLabel={label}
      style={[styles.button, style]}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, maxWidth: '100%' },
  content: { minHeight: TOUCH_TARGET_DP },
});
