import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import type { LibraryFolder } from '@core/model/library';
import { radius, spacing, TOUCH_TARGET_DP, useAppTheme } from '@ui/theme';

interface Props {
  path: readonly LibraryFolder[];
  onOpen: (folderId: string | null) => void;
}

export function Breadcrumb({ path, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const strip = useRef<ScrollView>(null);
  const steps = [{ id: null, name: t('library:title') }, ...path];
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="navigation"
      aria-label={t('library:path')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.steps}
    >
      {steps.map(({ id, name }, index) => (
        <Fragment key={id ?? ''}>
          {index > 0 && <Icon source="chevron-right" size={18} color={colors.outline} />}
          <TouchableRipple
            borderless
            role="button"
            aria-label={name}
            onPress={() => onOpen(id)}
            style={styles.step}
          >
            <Text
              variant="labelLarge"
              numberOfLines={1}
              style={{ color: index === path.length ? colors.onSurfaceVariant : colors.primary }}
            >
              {name}
            </Text>
          </TouchableRipple>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  steps: { alignItems: 'center', paddingHorizontal: spacing.sm },
  step: {
    minHeight: TOUCH_TARGET_DP,
    minWidth: TOUCH_TARGET_DP,
    maxWidth: 200,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
});
