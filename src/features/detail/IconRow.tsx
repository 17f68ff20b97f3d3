import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { BUILTIN_ICON_NAMES } from '@core/kml/builtinIcons';
import type { Feature, IconId } from '@core/model/feature';
import { FeatureGlyph } from '@features/library/FeatureGlyph';
import { changeLook } from '@state/detailActions';
import { useLibrary } from '@state/libraryContents';
import { attempt } from '@state/noticeStore';
import { selectExtendedOn, usePreferences } from '@state/preferencesStore';
import { BottomSheet, ListRow, SectionHeading } from '@ui/kit';
import { radius, spacing, useAppTheme } from '@ui/theme';

interface IconChoice {
  iconId: IconId | null;
  label: string;
}

export function IconRow({ feature }: { feature: Feature }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const extended = usePreferences(selectExtendedOn);
  const icons = useLibrary((library) => library.icons);
  const [open, setOpen] = useState(false);

  const builtIn: IconChoice[] = [
    { iconId: null, label: t('detail:icon.none') },
    ...BUILTIN_ICON_NAMES.map((name) => ({
      iconId: `builtin:${name}` as const,
      label: t(`detail:icons.${name}`),
    })),
  ];
  const own = icons.map(({ blob, name }): IconChoice => ({ iconId: `image:${blob}`, label: name }));
  const current = [...builtIn, ...own].find(({ iconId }) => iconId === feature.iconId);

  function renderChoice({ iconId, label }: IconChoice): ReactElement {
    const chosen = iconId === feature.iconId;
    return (
      <TouchableRipple
        key={iconId ?? ''}
        borderless
        role="radio"
        aria-checked={chosen}
        aria-label={label}
        onPress={() => {
          setOpen(false);
          void attempt(() => changeLook(feature, { iconId }));
        }}
        style={[styles.cell, chosen && { backgroundColor: colors.primaryContainer }]}
      >
        <View style={styles.choice}>
          <FeatureGlyph feature={{ ...feature, iconId }} sizeDp={40} />
          <Text variant="bodySmall" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
        </View>
      </TouchableRipple>
    );
  }

  return (
    <>
      <ListRow
        icon="shape-outline"
        label={t('detail:icon.label')}
        description={current?.label ?? t('detail:icon.fromFile')}
        endIcon="chevron-right"
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomSheet title={t('detail:icon.label')} onDismiss={() => setOpen(false)}>
          <View style={styles.grid}>{builtIn.map(renderChoice)}</View>
          {extended && (
            <>
              <SectionHeading title={t('detail:icon.own')} />
              <View style={styles.grid}>{own.map(renderChoice)}</View>
              <ListRow
                icon="image-plus"
                label={t('detail:icon.manage')}
                endIcon="chevron-right"
                onPress={() => router.push('/icons')}
              />
            </>
          )}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  cell: { width: '25%', borderRadius: radius.md },
  choice: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  label: { textAlign: 'center' },
});
