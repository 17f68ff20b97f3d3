import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';

import { COLOR_PRESETS, colorForKind, readHexColor } from '@core/detail/featureColor';
import type { Feature } from '@core/model/feature';
import { inkOn } from '@core/scene/paint';
import { changeLook } from '@state/detailActions';
import { attempt } from '@state/noticeStore';
import { ListRow, PromptDialog, RowGroup, SectionHeading } from '@ui/kit';
import { radius, spacing, TOUCH_TARGET_DP, useAppTheme } from '@ui/theme';

import { IconRow } from './IconRow';

const PRESET_NAMES = Object.keys(COLOR_PRESETS) as (keyof typeof COLOR_PRESETS)[];
const SWATCH_DP = 36;

/** A choice here is saved at once. */
export function LookSection({ feature }: { feature: Feature }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [typingHex, setTypingHex] = useState(false);
  const { kind } = feature;

  function renderSwatch(name: keyof typeof COLOR_PRESETS): ReactElement {
    const rgb = COLOR_PRESETS[name];
    const chosen = feature.color.startsWith(rgb);
    return (
      <View key={name} style={styles.cell}>
        <TouchableRipple
          borderless
          role="radio"
          aria-checked={chosen}
          aria-label={t(`detail:colors.${name}`)}
          onPress={() => attempt(() => changeLook(feature, { color: colorForKind(rgb, kind) }))}
          style={[styles.target, { borderColor: chosen ? colors.onSurface : colors.surface }]}
        >
          <View style={[styles.swatch, { backgroundColor: rgb, borderColor: colors.outline }]}>
            {chosen && <Icon source="check" size={20} color={inkOn(rgb)} />}
          </View>
        </TouchableRipple>
      </View>
    );
  }

  return (
    <>
      <SectionHeading title={t('detail:look')} />
      <RowGroup>
        <View role="radiogroup" aria-label={t('detail:color.label')} style={styles.swatches}>
          {PRESET_NAMES.map(renderSwatch)}
        </View>
        <ListRow
          icon="pound"
          label={t('detail:color.hex')}
          description={feature.color}
          endIcon="chevron-right"
          onPress={() => setTypingHex(true)}
        />
        {kind === 'point' && <IconRow feature={feature} />}
      </RowGroup>
      {typingHex && (
        <PromptDialog
          title={t('detail:color.label')}
          label={t('detail:color.hex')}
          initialValue={feature.color}
          confirmLabel={t('save')}
          inputProps={{
            hint: t('detail:color.hexHint'),
            autoCapitalize: 'characters',
            autoCorrect: false,
          }}
          validate={(text) => (readHexColor(text, kind) ? undefined : t('detail:color.invalid'))}
          onSubmit={(text) => changeLook(feature, { color: readHexColor(text, kind)! })}
          onDismiss={() => setTypingHex(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    paddingVertical: spacing.sm,
  },
  cell: { width: '16.66%', alignItems: 'center' },
  target: {
    width: TOUCH_TARGET_DP,
    height: TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  swatch: {
    width: SWATCH_DP,
    height: SWATCH_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
