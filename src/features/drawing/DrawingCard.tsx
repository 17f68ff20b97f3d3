import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUnsavedWork, isWaypoint, type ShapeDraft } from '@core/drawing/shapeDraft';
import { kindOfGeometry } from '@core/model/geometry';
import { measureAs } from '@state/drawActions';
import { closeDraft, useDrawStore, useIsDrawing } from '@state/drawStore';
import { BottomCard, ChoiceBar, ConfirmDialog, NoteBox } from '@ui/kit';

import { EditorBar } from './EditorBar';
import { LiveFigures } from './LiveFigures';
import { SaveShapeDialog } from './SaveShapeDialog';
import { useDrawingHint } from './useDrawingHint';
import { WaypointSources } from './WaypointSources';

function OpenCard({ draft }: { draft: ShapeDraft }): ReactElement {
  const { t } = useTranslation(['drawing', 'common']);
  const hint = useDrawingHint(draft);
  const crossing = useDrawStore((state) => state.crossing);
  const isNaming = useDrawStore((state) => state.stage === 'naming');
  const [confirmingDiscard, setConfirmingDiscard] = useState(false);

  const { purpose, geometry } = draft;
  const kind = kindOfGeometry(geometry);
  const isSaved = purpose.mode === 'reshape';
  const title = t(`title.${purpose.mode === 'create' ? kind : purpose.mode}`);

  return (
    <BottomCard
      title={(isSaved && purpose.content.name) || title}
      subtitle={hint}
      onClose={() => (hasUnsavedWork(draft) ? setConfirmingDiscard(true) : closeDraft())}
    >
      {purpose.mode === 'measure' && (
        <ChoiceBar
          label={title}
          value={kind}
          onChange={measureAs}
          options={[
            { value: 'line', label: t('distance') },
            { value: 'polygon', label: t('area') },
          ]}
        />
      )}
      {crossing && <NoteBox tone="warning" text={t('hint.crossing')} />}
      <LiveFigures geometry={geometry} />
      {isWaypoint(geometry) && <WaypointSources />}
      <EditorBar draft={draft} />
      {isNaming && <SaveShapeDialog draft={draft} />}
      {confirmingDiscard && (
        <ConfirmDialog
          destructive
          title={t(isSaved ? 'discard.changesTitle' : 'discard.title')}
          message={t(isSaved ? 'discard.changesBody' : 'discard.body')}
          confirmLabel={t('common:discard')}
          cancelLabel={t('discard.keep')}
          onConfirm={closeDraft}
          onDismiss={() => setConfirmingDiscard(false)}
        />
      )}
    </BottomCard>
  );
}

/** The editor's card, for drawing, reshaping and measuring alike. */
export function DrawingCard(): ReactElement | null {
  const draft = useDrawStore((state) => state.draft);
  return useIsDrawing() && draft ? <OpenCard draft={draft} /> : null;
}
