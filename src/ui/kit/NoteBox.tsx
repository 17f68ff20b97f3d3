import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { radius, spacing, useAppTheme } from '../theme';
import type { IconName } from '../theme/ThemeRoot';

interface Props {
  text: string;
  tone?: 'info' | 'warning' | 'error';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A tinted note that stays in place, such as a warning above a Save button. */
export function NoteBox({ text, tone = 'info', icon, style }: Props): ReactElement {
  const { colors } = useAppTheme();
  const [backgroundColor, color, toneIcon] = {
    info: [colors.tertiaryContainer, colors.onTertiaryContainer, 'information-outline'],
    warning: [colors.warningContainer, colors.onWarningContainer, 'alert-outline'],
    error: [colors.errorContainer, colors.onErrorContainer, 'alert-circle-outline'],
  }[tone];
  return (
    <View aria-live="polite" style={[styles.box, { backgroundColor }, style]}>
      <Icon source={icon ?? toneIcon} size={20} color={color} />
      <Text variant="bodyMedium" style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  text: { flexShrink: 1 },
});
