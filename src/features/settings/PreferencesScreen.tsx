import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSection } from '@features/backup/BackupSection';
import { appInfo } from '@state/appInfo';
import { ListRow, RowGroup, ScreenFrame, SectionHeading } from '@ui/kit';

import { DisplaySection } from './DisplaySection';
import { ExtendedSection } from './ExtendedSection';
import { LinkRow } from './LinkRow';

export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame tab scroll title={t('tabs.settings')}>
      <BackupSection />
      <DisplaySection />
      <ExtendedSection />
      <SectionHeading title={t('settings:about.title')} />
      <RowGroup>
        {appInfo.donationUrl !== '' && (
          <LinkRow
            icon="heart-outline"
            label={t('settings:about.donate')}
            description={t('settings:about.donateHint')}
            url={appInfo.donationUrl}
          />
        )}
        <ListRow
          icon="shield-check-outline"
          label={t('settings:about.privacy')}
          description={t('settings:about.privacyHint')}
        />
        <ListRow
          icon="information-outline"
          label={t('settings:credits.title')}
          description={t('settings:about.version', { version: appInfo.version })}
          endIcon="chevron-right"
          onPress={() => router.push('/credits')}
        />
      </RowGroup>
    </ScreenFrame>
  );
}
