import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { recordTrack } from '@features/recording/recorderActions';
import { startDrawing, type DrawingTool } from '@state/drawStore';
import { attempt } from '@state/noticeStore';
import { selectExtendedOn, usePreferences } from '@state/preferencesStore';
import { ListRow, type IconName } from '@ui/kit';
import { floatingSurface, radius, spacing, useAppTheme } from '@ui/theme';

const TOOLS: [DrawingTool, IconName][] = [
  ['waypoint', 'map-marker-plus-outline'],
  ['line', 'vector-polyline'],
  ['polygon', 'vector-polygon'],
  ['measure', 'ruler'],
];

export function AddMenu({ onChosen }: { onChosen: () => void }): ReactElement {
  const { t } = useTranslation('map');
  const theme = useAppTheme();
  const extended = usePreferences(selectExtendedOn);
  const choose = (action: () => unknown) => () => {
    onChosen();
    void attempt(action);
  };
  return (
    <View role="group" aria-label={t('rail.add')} style={[styles.menu, floatingSurface(theme)]}>
      {TOOLS.map(([tool, icon]) => (
        <ListRow
          key={tool}
          icon={icon}
          label={t(`add.${tool}`)}
          onPress={choose(() => startDrawing(tool))}
        />
      ))}
      {extended && (
        <ListRow
          icon="record-circle-outline"
          label={t('add.record')}
          onPress={choose(recordTrack)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    width: 240,
    flexShrink: 1,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
});
