import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupStore } from '@state/backupStore';
import { ListRow, LoadingState, RowGroup, ScreenFrame, SectionHeading } from '@ui/kit';

import { AccountSection } from './AccountSection';
import { AttentionLists } from './AttentionLists';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { QuestionCard } from './QuestionCard';
import { StatusCard } from './StatusCard';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const access = useBackupStore((state) => state.access);
  const account = useBackupStore((state) => state.account);
  const mailedTo = useBackupStore((state) => state.mailedTo);
  const question = useBackupStore((state) => state.question);

  if (access === 'loading') {
    return (
      <ScreenFrame title={t('title')}>
        <LoadingState />
      </ScreenFrame>
    );
  }
  if (access !== 'signedIn' || !account) {
    return mailedTo ? <CodeStep email={mailedTo} /> : <EmailStep expiredEmail={account?.email} />;
  }
  return (
    <ScreenFrame scroll title={t('title')}>
      {question ? <QuestionCard question={question} /> : <StatusCard />}
      <AttentionLists />
      <SectionHeading title={t('recover.title')} />
      <RowGroup>
        <ListRow
          icon="delete-restore"
          label={t('deleted.title')}
          description={t('deleted.hint')}
          endIcon="chevron-right"
          onPress={() => router.push('/backup/deleted')}
        />
        <ListRow
          icon="history"
          label={t('versions.title')}
          description={t('recover.versionsHint')}
        />
      </RowGroup>
      <AccountSection {...account} />
    </ScreenFrame>
  );
}
