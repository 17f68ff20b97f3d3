import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { stopwatchText } from '@core/recording/stopwatchText';
import { lacksSignal, recordedMs, type TrackSession } from '@core/recording/trackSession';
import { useFormatters } from '@state/useFormatters';
import { spacing, useAppTheme } from '@ui/theme';

/** Holds the ticking clock, so that nothing around it redraws every second. */
export function TrackFigures({ session }: { session: TrackSession }): ReactElement {
  const { t } = useTranslation('recording');
  const { colors } = useAppTheme();
  const { distance } = useFormatters();
  const [now, setNow] = useState(Date.now);
  const paused = session.state === 'paused';

  useEffect(() => {
    if (paused) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [paused]);

  const status = paused ? 'paused' : lacksSignal(session, now) ? 'noSignal' : 'running';
  const [icon, color] = {
    paused: ['pause-circle', colors.onSurfaceVariant],
    noSignal: ['crosshairs-question', colors.warning],
    running: ['record-circle', colors.error],
  }[status];

  return (
    <View style={styles.figures}>
      <View style={styles.headline}>
        <Icon source={icon} size={18} color={color} />
        <Text variant="titleMedium" style={styles.digits}>
          {stopwatchText(recordedMs(session, now))}
        </Text>
        <Text variant="titleMedium" style={styles.digits}>
          {distance(session.distanceM)}
        </Text>
      </View>
      <Text variant="bodySmall" style={[styles.digits, { color: colors.onSurfaceVariant }]}>
        {t(status)} · {t('points', { count: session.pointCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.sm },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  digits: { fontVariant: ['tabular-nums'] },
});
