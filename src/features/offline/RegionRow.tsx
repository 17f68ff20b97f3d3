import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SavedRegion } from '@core/offline/savedRegion';
import { attempt } from '@state/noticeStore';
import { eraseRegion, resumeRegion } from '@state/offline/regionStore';
import { useFormat } from '@ui/i18n/useFormat';
import { ActionButton, ConfirmDialog, IconAction, ListRow, NoteBox, ProgressRow } from '@ui/kit';
import { spacing } from '@ui/theme';

interface Props {
  region: SavedRegion;
  onShow: () => void;
}

export function RegionRow({ region, onShow }: Props): ReactElement {
  const { t } = useTranslation(['offline', 'common']);
  const format = useFormat();
  const [deleting, setDeleting] = useState(false);
  const { id, name, state, problem, tileCount, doneCount, absentCount } = region;
  const facts = [
    t('zoomRange', { min: region.minZoom, max: region.maxZoom }),
    t('tiles', { count: tileCount }),
    format.size(region.bytes),
  ];

  return (
    <View role="group" aria-label={name}>
      <ListRow
        label={name}
        description={[...(state === 'ready' ? [t('states.ready')] : []), ...facts].join(' · ')}
        icon={state === 'ready' ? 'map-check-outline' : 'map-clock-outline'}
        onPress={onShow}
        trailing={
          <IconAction
            icon="trash-can-outline"
            label={t('deleteNamed', { name })}
            onPress={() => setDeleting(true)}
          />
        }
      />
      {state !== 'ready' && state !== 'deleted' && (
        <View style={styles.details}>
          <ProgressRow label={t(`states.${state}`)} fraction={doneCount / tileCount} />
          {problem && <NoteBox tone="error" text={t(`problems.${problem}`)} />}
          {state === 'failed' && (
            <ActionButton
              mode="contained-tonal"
              label={t('resume')}
              onPress={() => attempt(() => resumeRegion(id))}
            />
          )}
        </View>
      )}
      {state === 'ready' && absentCount > 0 && (
        <View style={styles.details}>
          <NoteBox tone="warning" text={t('absent', { absent: absentCount })} />
        </View>
      )}
      {deleting && (
        <ConfirmDialog
          destructive
          title={t('deleteTitle', { name })}
          message={t('deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={() => {
            setDeleting(false);
            void attempt(() => eraseRegion(id));
          }}
          onDismiss={() => setDeleting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
