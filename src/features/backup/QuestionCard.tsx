import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { BackupQuestion } from '@core/sync/backupViews';
import { answerQuestion } from '@state/backupActions';
import { ActionButton } from '@ui/kit';
import { spacing } from '@ui/theme';

import { SummaryCard } from './SummaryCard';
import { useBusy } from './useBusy';

/** The answer that keeps files is always the filled button. */
export function QuestionCard({ question }: { question: BackupQuestion }): ReactElement {
  const { t } = useTranslation('backup');
  const [busy, run] = useBusy();
  const deleting = question.kind === 'massDeletion';
  const topic = deleting ? question.action : question.kind;
  const previous = deleting
    ? {}
    : { email: question.previousEmail, server: question.previousServer };
  const answer = (yes: boolean) => () => run(() => answerQuestion(question, yes));
  return (
    <SummaryCard
      urgent
      icon={deleting ? 'delete-alert-outline' : 'account-switch-outline'}
      title={t(`question.${topic}.title`, { count: question.fileCount })}
    >
      <Text variant="bodyLarge">{t(`question.${topic}.message`, previous)}</Text>
      <View style={styles.answers}>
        <ActionButton
          mode="contained"
          label={t(`question.${topic}.keep`)}
          disabled={busy}
          onPress={answer(!deleting)}
        />
        <ActionButton
          mode="outlined"
          label={deleting ? t('question.delete') : t('account.signOut')}
          destructive={deleting}
          disabled={busy}
          onPress={answer(deleting)}
        />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ answers: { gap: spacing.sm } });
