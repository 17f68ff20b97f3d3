import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { coordinateText, placeShareText } from '@core/coordinates/coordinateText';
import { listFieldsFor, localValueText } from '@core/detail/fieldValues';
import { centreOfShape } from '@core/geometry/centreOfShape';
import { measureGeometry } from '@core/geometry/measure';
import { readVertex } from '@core/geometry/vertices';
import type { Feature, MetaValues } from '@core/model/feature';
import type { Geometry } from '@core/model/geometry';
import type { MetaField } from '@core/model/library';
import { shareCoordinates } from '@state/detailActions';
import { attempt } from '@state/noticeStore';
import { usePreferences } from '@state/preferencesStore';
import { useFormatters } from '@state/useFormatters';
import { ListRow, RowGroup, SectionHeading } from '@ui/kit';
import { radius, spacing, useAppTheme } from '@ui/theme';

import { useShortList } from './useShortList';

const FIELDS_SHOWN = 8;

export function MeasuresSection({ geometry }: { geometry: Geometry }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { distance, area } = useFormatters();
  const { lengthM, areaM2, perimeterM } = useMemo(() => measureGeometry(geometry), [geometry]);
  const kinds = new Set(geometry.map(({ kind }) => kind));
  const tiles = [
    kinds.has('polygon') && { label: t('detail:area'), value: area(areaM2) },
    kinds.has('polygon') && { label: t('detail:perimeter'), value: distance(perimeterM) },
    kinds.has('line') && { label: t('detail:length'), value: distance(lengthM) },
  ].filter((tile) => tile !== false);
  if (tiles.length === 0) return null;
  const ink = { color: colors.onPrimaryContainer };
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
        >
          <Text variant="labelLarge" style={ink}>
            {label}
          </Text>
          <Text variant="titleLarge" style={ink}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PositionSection({ feature }: { feature: Feature }): ReactElement {
  const { t } = useTranslation();
  const format = usePreferences((preferences) => preferences.coordFormat);
  const { kind, geometry } = feature;
  const place = useMemo(() => {
    const line = kind === 'line' && geometry.find((part) => part.kind === kind);
    return line ? readVertex(line.run, 0) : centreOfShape(geometry);
  }, [kind, geometry]);
  const share = (): Promise<void> => shareCoordinates(placeShareText(feature.name, place, format));
  return (
    <>
      <SectionHeading title={t(`detail:position.${kind}`)} />
      <RowGroup>
        <Fact
          stacked
          label={t('detail:position.decimal')}
          value={coordinateText(place, 'decimal')}
        />
        <Fact stacked label={t('detail:position.dms')} value={coordinateText(place, 'dms')} />
        <ListRow
          icon="share-variant-outline"
          label={t('detail:position.share')}
          onPress={() => attempt(share)}
        />
      </RowGroup>
    </>
  );
}

export function FieldsSection(props: {
  schema: MetaField[];
  meta: MetaValues;
}): ReactElement | null {
  const { t, i18n } = useTranslation();
  const { shown, moreButton } = useShortList(listFieldsFor(props.schema, props.meta), FIELDS_SHOWN);
  if (shown.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('detail:fields.title')} />
      <RowGroup>
        {shown.map((field) => (
          <Fact
            key={field.key}
            label={field.label}
            value={localValueText(field, props.meta, i18n.language)}
          />
        ))}
        {moreButton}
      </RowGroup>
    </>
  );
}

/** The value sits beside its label, or below it where the two do not fit. */
function Fact(props: { label: string; value: string; stacked?: boolean }): ReactElement {
  const { label, value, stacked } = props;
  const { t } = useTranslation();
  const muted = { color: useAppTheme().colors.onSurfaceVariant };
  return (
    <View accessible testID={`fact ${label}`} style={[styles.fact, !stacked && styles.sideBySide]}>
      <Text variant="bodyMedium" style={[styles.shrink, muted]}>
        {label}
      </Text>
      <Text variant="bodyLarge" selectable style={[styles.shrink, value === '' && muted]}>
        {value === '' ? t('detail:fields.notSet') : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
  },
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
  },
  fact: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  shrink: { flexShrink: 1, maxWidth: '100%' },
});
