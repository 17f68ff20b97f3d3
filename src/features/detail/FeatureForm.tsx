import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { differsFromFeature, readFeatureForm, type FormChanges } from '@core/detail/featureForm';
import { listFieldsFor, valueTextOf, type ValueProblem } from '@core/detail/fieldValues';
import type { Feature } from '@core/model/feature';
import type { MetaField } from '@core/model/library';
import { descriptionFromText, readableText } from '@core/text/readableText';
import { saveFeatureForm } from '@state/detailActions';
import { attempt } from '@state/noticeStore';
import { ActionButton, IconAction, NoteBox, ScreenFrame, TextField } from '@ui/kit';
import { spacing } from '@ui/theme';

import { FieldInput } from './FieldInput';
import { useDiscardGuard } from './useDiscardGuard';

interface Props {
  feature: Feature;
  schema: MetaField[];
  onClose: () => void;
}

export function FeatureForm({ feature, schema, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const fields = useMemo(() => listFieldsFor(schema, feature.meta), [schema, feature.meta]);
  const description = useMemo(() => readableText(feature.description), [feature.description]);
  const formatted = descriptionFromText(description) !== feature.description;
  const typed = useRef<{ name?: string; description?: string; values: Map<string, string> }>({
    values: new Map(),
  });
  const [problems, setProblems] = useState<ReadonlyMap<string, ValueProblem>>(new Map());
  const [saving, setSaving] = useState(false);

  const readChanges = (): FormChanges => readFeatureForm(feature, fields, typed.current);
  const guard = useDiscardGuard(() => differsFromFeature(readChanges()), onClose);

  function typeValue(key: string, text: string): void {
    typed.current.values.set(key, text);
    if (problems.has(key)) setProblems(new Map([...problems].filter(([other]) => other !== key)));
  }

  async function save(): Promise<void> {
    const changes = readChanges();
    setProblems(changes.problems);
    if (changes.problems.size > 0) return;
    setSaving(true);
    await attempt(async () => {
      if (differsFromFeature(changes)) await saveFeatureForm(feature, changes);
      onClose();
    });
    setSaving(false);
  }

  // The field at fault may be scrolled out of view.
  const wrong = fields.filter(({ key }) => problems.has(key)).map(({ label }) => label);
  const footer = (
    <>
      {wrong.length > 0 && (
        <NoteBox tone="error" text={t('detail:form.fix', { fields: wrong.join(', ') })} />
      )}
      <ActionButton mode="contained" label={t('save')} busy={saving} onPress={save} />
    </>
  );

  return (
    <ScreenFrame
      scroll
      title={t('detail:form.title')}
      leading={<IconAction icon="close" label={t('cancel')} onPress={guard.requestClose} />}
      footer={footer}
    >
      <View style={styles.form}>
        <TextField
          label={t('name')}
          defaultValue={feature.name}
          onChangeText={(text) => (typed.current.name = text)}
        />
        <TextField
          multiline
          label={t('detail:description')}
          hint={formatted ? t('detail:form.formatted') : undefined}
          defaultValue={description}
          onChangeText={(text) => (typed.current.description = text)}
          style={styles.description}
        />
        {fields.map((field) => (
          <FieldInput
            key={field.key}
            field={field}
            initialText={valueTextOf(feature.meta, field.key)}
            problem={problems.get(field.key)}
            onChange={(text) => typeValue(field.key, text)}
          />
        ))}
      </View>
      {guard.dialog}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  description: { minHeight: 120, maxHeight: 240 },
});
