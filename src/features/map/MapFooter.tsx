import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { chooseScaleBar } from '@core/scene/scaleBar';
import { useMapViewStore } from '@state/mapViewStore';
import { usePreferences } from '@state/preferencesStore';
import { KeepClear } from '@ui/kit';
import { radius, spacing, useAppTheme } from '@ui/theme';

import { MapCredits } from './MapCredits';

const MAX_BAR_DP = 72;
/** The phone's map draws its maker's logo in the bottom left corner. */
const LOGO_DP = Platform.OS === 'web' ? spacing.xs : 100;

function DistanceScale(): ReactElement | null {
  const { t } = useTranslation('map');
  const { colors } = useAppTheme();
  const viewport = useMapViewStore((view) => view.settledViewport);
  const units = usePreferences((preferences) => preferences.units);
  if (!viewport) return null;
  const { text, widthDp } = chooseScaleBar(viewport, units, MAX_BAR_DP);
  return (
    <View
      role="img"
      aria-label={t('scale', { distance: text })}
      style={[styles.scale, { backgroundColor: colors.surface }]}
    >
      <Text variant="labelSmall" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
      <View style={[styles.bar, { width: widthDp, borderColor: colors.onSurface }]} />
    </View>
  );
}

/** Stands on whatever card is open, so the credits are never covered. */
export function MapFooter({ credits }: { credits: readonly string[] }): ReactElement {
  return (
    <KeepClear style={styles.footer}>
      <DistanceScale />
      <MapCredits credits={credits} />
    </KeepClear>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'flex-end',
    gap: 2,
    padding: spacing.xs,
    paddingLeft: LOGO_DP,
    pointerEvents: 'none',
  },
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radius.sm,
    opacity: 0.9,
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
