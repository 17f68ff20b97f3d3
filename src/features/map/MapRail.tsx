import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useMapViewStore } from '@state/mapViewStore';
import { locateOrExplain, shareMyLocation, useShareLocationStore } from '@state/shareLocationStore';
import { RailButton, useAndroidBack } from '@ui/kit';
import { spacing } from '@ui/theme';

import { AddMenu } from './AddMenu';
import { BaseMapSheet } from './BaseMapSheet';

function LocateButton(): ReactElement {
  const { t } = useTranslation('map');
  const [busy, setBusy] = useState(false);
  const locate = async () => {
    setBusy(true);
    const fix = await locateOrExplain();
    setBusy(false);
    if (fix) useMapViewStore.getState().centreOn(fix);
  };
  return <RailButton icon="crosshairs-gps" label={t('rail.locate')} busy={busy} onPress={locate} />;
}

/** While a tool has the map, only the buttons that help it stay, which leaves room for its card. */
export function MapRail({ top, right }: { top: number; right: number }): ReactElement {
  const { t } = useTranslation('map');
  const [open, setOpen] = useState<'base' | 'add' | null>(null);
  const idle = useMapViewStore((view) => view.tool === null);
  const sharing = useShareLocationStore((share) => share.finding);
  const adding = open === 'add' && idle;
  const close = () => setOpen(null);
  useAndroidBack(close, adding);

  return (
    <>
      {adding && (
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
      )}
      <View style={[styles.row, { top, right }]}>
        {adding && <AddMenu onChosen={close} />}
        <View style={styles.rail}>
          <LocateButton />
          <RailButton
            icon="layers-outline"
            label={t('rail.baseMap')}
            onPress={() => setOpen('base')}
          />
          <RailButton
            icon="magnify"
            label={t('rail.search')}
            onPress={() => router.push('/search')}
          />
          {idle && (
            <>
              <RailButton
                icon="share-variant-outline"
                label={t('rail.share')}
                busy={sharing}
                onPress={shareMyLocation}
              />
              <RailButton
                active
                icon={adding ? 'close' : 'plus'}
                label={adding ? t('rail.closeMenu') : t('rail.add')}
                onPress={() => setOpen(adding ? null : 'add')}
              />
            </>
          )}
        </View>
      </View>
      {open === 'base' && <BaseMapSheet onDismiss={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.md,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  rail: { alignSelf: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
});
