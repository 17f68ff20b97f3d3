import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConflictChoice, ConflictView } from '@core/sync/backupViews';
import type { MergePreview } from '@core/sync/conflictSummary';
import { ListRow, NoteBox, RowGroup, SectionHeading, type IconName } from '@ui/kit';
import { spacing } from '@ui/theme';

const NAMED_CLASHES = 3;

/** In the order offered: first the choices that keep every change in the library. */
const CHOICE_ICONS: Record<ConflictChoice, IconName> = {
  mergeBoth: 'call-merge',
  keepBoth: 'file-multiple-outline',
  keepLocal: 'cellphone',
  keepRemote: 'cloud-outline',
};

const CHOICES = Object.keys(CHOICE_ICONS) as ConflictChoice[];

interface Props {
  view: ConflictView;
  choice: ConflictChoice | null;
  disabled: boolean;
  onChoose: (choice: ConflictChoice) => void;
}

export function ConflictChoices({ view, choice, disabled, onChoose }: Props): ReactElement {
  const { t } = useTranslation('backup');

  function outcomeOf(option: ConflictChoice): string {
    if (option === 'keepBoth' || option === 'mergeBoth') return t(`choice.${option}.hint`);
    const [kept, other] =
      option === 'keepLocal' ? [view.local, view.remote] : [view.remote, view.local];
    if (kept.deleted) return t('choice.deletes');
    return other.deleted ? t('choice.revives') : t(`choice.${option}.hint`);
  }

  return (
    <View role="radiogroup" aria-label={t('choice.title')}>
      <SectionHeading title={t('choice.title')} />
      <RowGroup>
        {CHOICES.filter((option) => view.choices.includes(option)).map((option) => (
          <ListRow
            key={option}
            icon={CHOICE_ICONS[option]}
            label={t(`choice.${option}.label`)}
            description={outcomeOf(option)}
            selected={option === choice}
            disabled={disabled}
            onPress={() => onChoose(option)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

export function MergeNote({ merge }: { merge: MergePreview }): ReactElement {
  const { t } = useTranslation('backup');
  const { featureCount, clashCount, clashNames, rescuedCount } = merge;
  const named = clashNames.slice(0, NAMED_CLASHES).map((name) => name || t('side.unnamed'));
  const names = named.join(', ') + (clashCount > named.length ? '…' : '');
  const sentences = [
    t('merge.result', { count: featureCount }),
    clashCount > 0 ? t('merge.clashes', { names }) : t('merge.clean'),
    rescuedCount > 0 && t('merge.rescued', { number: rescuedCount }),
  ];
  return (
    <NoteBox icon="call-merge" text={sentences.filter(Boolean).join(' ')} style={styles.note} />
  );
}

const styles = StyleSheet.create({ note: { marginBottom: spacing.sm } });
