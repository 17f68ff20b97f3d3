import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { nameOfDraft, type ShapeDraft } from '@core/drawing/shapeDraft';
import { kindOfGeometry } from '@core/model/geometry';
import { TargetFileRow } from '@features/library/TargetFileRow';
import { openFeature } from '@features/map/FeatureChooser';
import { nameDraft, resumeEditing, saveDraftTo } from '@state/drawSaving';
import { useTargetFile } from '@state/targetFile';
import { describeError } from '@ui/i18n/describeError';
import { ActionButton, DialogFrame, NoteBox, TextField } from '@ui/kit';

/** Asks for a name and a file. Cancelling goes back to the shape, and keeps the name. */
export function SaveShapeDialog({ draft }: { draft: ShapeDraft }): ReactElement {
  const { t } = useTranslation();
  const file = useTargetFile();
  const { purpose, geometry } = draft;
  const kind = kindOfGeometry(geometry);
  const plainName = t(`drawing:defaultName.${kind}`);
  const [firstName] = useState(() => nameOfDraft(draft) || plainName);
  const [problem, setProblem] = useState<string>();
  const [triedWithoutFile, setTriedWithoutFile] = useState(false);
  const [busy, setBusy] = useState(false);

  async function save(): Promise<void> {
    if (busy) return;
    if (!file) return setTriedWithoutFile(true);
    setBusy(true);
    try {
      await saveDraftTo(file, plainName, openFeature);
    } catch (error) {
      setProblem(describeError(error));
      setBusy(false);
    }
  }

  return (
    <DialogFrame
      title={t(`drawing:save.${kind}`)}
      message={purpose.mode === 'reshape' ? t('drawing:fileGone') : undefined}
      onDismiss={resumeEditing}
      actions={
        <>
          <ActionButton label={t('cancel')} onPress={resumeEditing} />
          <ActionButton mode="contained" label={t('save')} busy={busy} onPress={save} />
        </>
      }
    >
      <TextField
        label={t('name')}
        defaultValue={firstName}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={nameDraft}
      />
      <TargetFileRow />
      {triedWithoutFile && !file && <NoteBox tone="error" text={t('drawing:save.chooseFile')} />}
      {problem && <NoteBox tone="error" text={problem} />}
    </DialogFrame>
  );
}
