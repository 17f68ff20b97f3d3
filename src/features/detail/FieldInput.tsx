import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { calendarDayOf, type ValueProblem } from '@core/detail/fieldValues';
import type { MetaField } from '@core/model/library';
import { ChoiceField } from '@features/library/ChoiceField';
import { ActionButton, ActionSheet, TextField } from '@ui/kit';
import { spacing } from '@ui/theme';

/** The decimal pad of iOS has no minus sign. */
const DIGITS_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
} as const);

interface Props {
  field: MetaField;
  initialText: string;
  problem?: ValueProblem;
  onChange: (text: string) => void;
}

export function FieldInput(props: Props): ReactElement {
  const { field, initialText, problem, onChange } = props;
  const { t } = useTranslation();
  const error = problem && t(`detail:fields.${problem}`);
  if (field.type === 'choice') return <ChoiceInput {...props} />;
  if (field.type === 'date') return <DateInput {...props} error={error} />;
  return (
    <TextField
      label={field.label}
      defaultValue={initialText}
      multiline={initialText.includes('\n')}
      keyboardType={field.type === 'number' ? DIGITS_KEYBOARD : 'default'}
      error={error}
      onChangeText={onChange}
    />
  );
}

function DateInput({
  field,
  initialText,
  error,
  onChange,
}: Props & { error?: string }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [today] = useState(() => calendarDayOf(new Date()));
  function change(typed: string): void {
    setText(typed);
    onChange(typed);
  }
  return (
    <View style={styles.dateRow}>
      <View style={styles.fill}>
        <TextField
          label={field.label}
          value={text}
          keyboardType={DIGITS_KEYBOARD}
          hint={t('detail:fields.dateHint', { example: today })}
          error={error}
          onChangeText={change}
        />
      </View>
      <ActionButton
        mode="contained-tonal"
        label={t('detail:fields.today')}
        onPress={() => change(today)}
        style={styles.today}
      />
    </View>
  );
}

function ChoiceInput({ field, initialText, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(initialText);
  const [open, setOpen] = useState(false);
  const notSet = t('detail:fields.notSet');
  // A value from the file that is no option stays on offer, so that a wrong tap can be taken back.
  const options = [...new Set(['', ...field.options, initialText])];
  return (
    <>
      <ChoiceField
        label={field.label}
        value={chosen}
        placeholder={notSet}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ActionSheet
          title={field.label}
          onDismiss={() => setOpen(false)}
          actions={options.map((option) => ({
            label: option || notSet,
            selected: option === chosen,
            onPress: () => {
              setChosen(option);
              onChange(option);
            },
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
  today: { marginTop: spacing.xl },
});
