import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  fieldFromDraft,
  findMisfits,
  totalOf,
  type DraftProblem,
  type FieldDraft,
  type ValueTally,
} from '@core/fields/fieldDraft';
import { MAX_NAME_LENGTH, type GeoFile, type MetaField } from '@core/model/library';
import { loadFieldValues, saveField } from '@state/fieldEditing';
import { attempt } from '@state/noticeStore';
import { ActionButton, ChoiceBar, DialogFrame, NoteBox, TextField } from '@ui/kit';

const TYPES = ['text', 'number', 'date', 'choice'] as const;
const EXAMPLE_LENGTH = 40;

interface Props {
  file: GeoFile;
  /** Left out to add a field. */
  field?: MetaField;
  onDismiss: () => void;
}

export function FieldDialog({ file, field, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<FieldDraft>({
    label: field?.label ?? '',
    type: field?.type ?? 'text',
    options: field?.options.join('\n') ?? '',
  });
  const [problem, setProblem] = useState<DraftProblem>();
  const [misfits, setMisfits] = useState<ValueTally[]>([]);
  const [busy, setBusy] = useState(false);
  const [example] = misfits;

  function change(part: Partial<FieldDraft>): void {
    setDraft((current) => ({ ...current, ...part }));
    setProblem(undefined);
    setMisfits([]);
  }

  async function save(): Promise<void> {
    const result = fieldFromDraft(draft, file.metadataSchema, field?.key);
    if ('problem' in result) return setProblem(result.problem);
    if (!example) {
      const found = findMisfits(result.field, await loadFieldValues(file.id, result.field.key));
      if (found.length > 0) return setMisfits(found);
    }
    await saveField(file.id, result.field);
    onDismiss();
  }

  const problemText = problem && t(`fields:problems.${problem}`);
  return (
    <DialogFrame
      title={t(field ? 'fields:edit' : 'fields:add')}
      onDismiss={onDismiss}
      actions={
        <>
          {example && (
            <NoteBox
              tone="warning"
              text={t('fields:misfits', {
                count: totalOf(misfits),
                example: String(example.value).slice(0, EXAMPLE_LENGTH),
              })}
              style={styles.warning}
            />
          )}
          <ActionButton label={t('cancel')} onPress={onDismiss} />
          <ActionButton
            mode="contained"
            label={t(example ? 'fields:saveAnyway' : 'save')}
            busy={busy}
            onPress={async () => {
              setBusy(true);
              await attempt(save);
              setBusy(false);
            }}
          />
        </>
      }
    >
      <TextField
        label={t('name')}
        autoFocus={!field}
        defaultValue={field?.label}
        maxLength={MAX_NAME_LENGTH}
        error={problem === 'noOptions' ? undefined : problemText}
        onChangeText={(label) => change({ label })}
      />
      <ChoiceBar
        label={t('fields:type')}
        options={TYPES.map((value) => ({ value, label: t(`fields:types.${value}`) }))}
        value={draft.type}
        onChange={(type) => change({ type })}
      />
      {/* Hidden rather than removed, so that typed options survive a look at another type. */}
      <View style={draft.type !== 'choice' && styles.hidden}>
        <TextField
          multiline
          label={t('fields:options')}
          hint={t('fields:optionsHint')}
          defaultValue={field?.options.join('\n')}
          error={problem === 'noOptions' ? problemText : undefined}
          onChangeText={(options) => change({ options })}
        />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' }, warning: { width: '100%' } });
