import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { measureDuringDrag } from '@core/drawing/liveMeasure';
import { isWaypoint } from '@core/drawing/shapeDraft';
import { findVertex } from '@core/geometry/vertices';
import type { FeatureKind, Geometry } from '@core/model/geometry';
import { useDrawStore } from '@state/drawStore';
import { useFormatters } from '@state/useFormatters';
import { spacing, useAppTheme } from '@ui/theme';

function Figure({
  label,
  value,
  long,
}: {
  label: string;
  value: string;
  long?: boolean;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
        {label}
      </Text>
      <Text variant={long ? 'titleMedium' : 'headlineSmall'} style={styles.digits}>
        {value}
      </Text>
    </View>
  );
}

/** The only part of the card that redraws with each frame of a drag. */
export function LiveFigures({ geometry }: { geometry: Geometry }): ReactElement | null {
  const { t } = useTranslation('drawing');
  const format = useFormatters();
  const drag = useDrawStore((state) => state.drag);

  if (isWaypoint(geometry)) {
    const place = drag?.after ?? findVertex(geometry[0]!.run, 0, false);
    return place && <Figure long label={t('position')} value={format.coordinates(place)} />;
  }
  const has = (kind: FeatureKind) => geometry.some((part) => part.kind === kind);
  const { lengthM, areaM2, perimeterM } = measureDuringDrag(geometry, drag);
  return (
    <View style={styles.row}>
      {has('polygon') && <Figure label={t('area')} value={format.area(areaM2)} />}
      {has('polygon') && <Figure label={t('perimeter')} value={format.distance(perimeterM)} />}
      {has('line') && <Figure label={t('length')} value={format.distance(lengthM)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  figure: { flexGrow: 1, minWidth: '45%' },
  digits: { fontVariant: ['tabular-nums'] },
});
