import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { geometryOfTrack } from '@core/recording/trackLine';
import type { TrackSession } from '@core/recording/trackSession';
import { useMapViewStore } from '@state/mapViewStore';
import { attempt } from '@state/noticeStore';
import { selectExtendedOn, usePreferences } from '@state/preferencesStore';
import {
  answerBackgroundAsk,
  pauseRecorder,
  TRACK_COLOR,
  useTrackStore,
} from '@state/recording/trackStore';
import { ActionButton, BottomCard, IconAction, KeepClear } from '@ui/kit';
import { floatingSurface, radius, spacing, useAppTheme } from '@ui/theme';

import { recordingNotice, recordTrack } from './recorderActions';
import { SaveTrackDialog } from './SaveTrackDialog';
import { TrackFigures } from './TrackFigures';

export function RecorderCard(): ReactElement | null {
  const extendedOn = usePreferences(selectExtendedOn);
  const session = useTrackStore((state) => state.session);
  return extendedOn && session ? <OpenRecorder session={session} /> : null;
}

function useTrackOnMap({ pointCount, last }: TrackSession): void {
  const start = pointCount === 1 ? last : null;
  const segments = useTrackStore((state) => state.segments);
  const setSketches = useMapViewStore((view) => view.setSketches);
  useEffect(() => {
    const geometry = geometryOfTrack(segments);
    setSketches('recording', geometry ? [{ key: 'track', geometry, color: TRACK_COLOR }] : []);
  }, [segments, setSketches]);
  useEffect(() => {
    if (start) useMapViewStore.getState().centreOn(start);
  }, [start]);
  useEffect(() => () => setSketches('recording', []), [setSketches]);
}

function OpenRecorder({ session }: { session: TrackSession }): ReactElement | null {
  const { t } = useTranslation('recording');
  const theme = useAppTheme();
  const reach = useTrackStore((state) => state.reach);
  const toolOpen = useMapViewStore((view) => view.tool !== null);
  const [stopping, setStopping] = useState(false);
  const running = session.state === 'recording';
  useTrackOnMap(session);

  async function stop(): Promise<void> {
    await attempt(pauseRecorder);
    setStopping(true);
  }

  // Drawing and picking an area need the room. The recording goes on.
  if (toolOpen) return null;
  if (reach === 'asking') return <BackgroundAskCard />;
  return (
    <KeepClear role="group" aria-label={t('panel')} style={[styles.pill, floatingSurface(theme)]}>
      <View style={styles.row}>
        <TrackFigures session={session} />
        <IconAction
          icon={running ? 'pause' : 'play'}
          label={t(running ? 'pause' : 'resume')}
          color={theme.colors.primary}
          onPress={running ? () => attempt(pauseRecorder) : recordTrack}
        />
        <IconAction icon="stop" label={t('stop')} color={theme.colors.error} onPress={stop} />
      </View>
      {running && reach === 'screen' && (
        <Text variant="bodySmall" style={[styles.note, { color: theme.colors.warning }]}>
          {t('screenOnly')}
        </Text>
      )}
      {stopping && <SaveTrackDialog session={session} onDismiss={() => setStopping(false)} />}
    </KeepClear>
  );
}

function BackgroundAskCard(): ReactElement {
  const { t } = useTranslation('recording');
  const answer = (allow: boolean) => attempt(() => answerBackgroundAsk(allow, recordingNotice()));
  return (
    <BottomCard title={t('background.title')} onClose={() => answer(false)}>
      <Text variant="bodyMedium">{t('background.message')}</Text>
      <View style={styles.answers}>
        <ActionButton label={t('background.refuse')} onPress={() => answer(false)} />
        <ActionButton mode="contained" label={t('background.allow')} onPress={() => answer(true)} />
      </View>
    </BottomCard>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    minWidth: 300,
    maxWidth: '93%',
    marginLeft: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  note: { paddingRight: spacing.sm, paddingBottom: spacing.xs },
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
