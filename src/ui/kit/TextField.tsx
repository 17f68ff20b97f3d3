import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing, TOUCH_TARGET_DP, useAppTheme } from '../theme';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/**
 * The label sits above the field, where a long translation can wrap. Prefer `defaultValue` to
 * `value`: a controlled field on a busy screen scrambles fast typing.
 */
export function TextField({ label, hint, error, style, ...input }: Props): ReactElement {
  const { colors, fonts, dark } = useAppTheme();
  const [focused, setFocused] = useState(false);
  const accent = error ? colors.error : focused ? colors.primary : undefined;
  const note = error || hint;
  return (
    <View style={styles.field}>
      <Text variant="labelLarge" aria-hidden style={{ color: accent ?? colors.onSurfaceVariant }}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        placeholderTextColor={colors.outline}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          {
            fontFamily: fonts.bodyLarge.fontFamily,
            fontSize: fonts.bodyLarge.fontSize,
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: accent ?? colors.outline,
            outlineColor: accent,
            outlineWidth: accent ? 1 : 0,
          },
          style,
        ]}
      />
      {note ? (
        <Text
          variant="bodyMedium"
          role={error ? 'alert' : undefined}
          aria-live="polite"
          style={{ color: error ? colors.error : colors.onSurfaceVariant }}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: TOUCH_TARGET_DP,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.sm,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * TOUCH_TARGET_DP, textAlignVertical: 'top' },
});
