import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { typeQuery, useSearchStore } from '@state/searchStore';
import { goBack, IconAction } from '@ui/kit';
import { radius, spacing, TOUCH_TARGET_DP, useAppTheme } from '@ui/theme';

/** The screen's app bar. It opens on the last query, selected, so that typing replaces it. */
export function SearchField({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts, dark } = useAppTheme();
  const input = useRef<TextInput>(null);
  const [lastQuery] = useState(() => useSearchStore.getState().query);
  const hasQuery = useSearchStore((state) => state.query !== '');

  function clear(): void {
    input.current?.clear();
    input.current?.focus();
    void typeQuery('');
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <IconAction icon="arrow-left" label={t('back')} onPress={goBack} />
      <TextInput
        ref={input}
        aria-label={t('search:field')}
        placeholder={t('search:field')}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        defaultValue={lastQuery}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={typeQuery}
        onSubmitEditing={onSubmit}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            fontFamily: fonts.bodyLarge.fontFamily,
            fontSize: fonts.bodyLarge.fontSize,
          },
        ]}
      />
      {hasQuery && <IconAction icon="close" label={t('search:clear')} onPress={clear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    marginVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_DP,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
