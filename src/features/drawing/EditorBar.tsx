import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  canRemoveVertex,
  countMissingVertices,
  isWaypoint,
  type ShapeDraft,
} from '@core/drawing/shapeDraft';
import { clearMeasurement, deleteSelectedVertex, redoStep, undoStep } from '@state/drawActions';
import { finishDrawing } from '@state/drawSaving';
import { useDrawStore } from '@state/drawStore';
import { ActionButton, IconAction } from '@ui/kit';
import { spacing } from '@ui/theme';

export function EditorBar({ draft }: { draft: ShapeDraft }): ReactElement {
  const { t } = useTranslation('drawing');
  const canDelete = useDrawStore(({ selected }) => !!selected && canRemoveVertex(draft, selected));
  const isSaving = useDrawStore((state) => state.stage === 'saving');
  const isUntouched = draft.done.length === 0;
  return (
    <View style={styles.bar}>
      <View style={styles.tools}>
        <IconAction icon="undo" label={t('undo')} disabled={isUntouched} onPress={undoStep} />
        <IconAction
          icon="redo"
          label={t('redo')}
          disabled={draft.undone.length === 0}
          onPress={redoStep}
        />
        {!isWaypoint(draft.geometry) && (
          <IconAction
            icon="trash-can-outline"
            label={t('deleteVertex')}
            disabled={!canDelete}
            onPress={deleteSelectedVertex}
          />
        )}
      </View>
      {draft.purpose.mode === 'measure' ? (
        <ActionButton
          mode="contained-tonal"
          label={t('clear')}
          disabled={isUntouched}
          onPress={clearMeasurement}
        />
      ) : (
        <ActionButton
          mode="contained"
          icon="check"
          label={t('finish')}
          disabled={countMissingVertices(draft) > 0}
          busy={isSaving}
          onPress={finishDrawing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tools: { flexDirection: 'row', marginLeft: -spacing.md },
});
